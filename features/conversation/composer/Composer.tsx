import { memo, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner, GrowingInput, IconButton, Panel, type IconName } from '@/components/ui';
import { useShortcut } from '@/lib/shortcuts';
import { radii, sizes, spacing, useTheme } from '@/theme';
import { ComposerInputContext } from './composer-context';
import { MentionSuggestions } from './MentionSuggestions';
import { useComposer, type ComposerOptions } from './useComposer';
import { useTypingFocus } from './useTypingFocus';

const SubmitButton = memo(IconButton);

export interface ComposerProps extends ComposerOptions {
  /** The accessible name of the input. */
  label: string;
  placeholder: string;
  submitButton: { icon: IconName; label: string };
  /** A round button before the input. */
  leadingButton?: ReactNode;
  /** A plain button at the end of the input. */
  inputButton?: ReactNode;
  onEditLastMessage?: () => void;
}

export function Composer({
  label,
  placeholder,
  submitButton,
  leadingButton,
  inputButton,
  onEditLastMessage,
  ...options
}: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {
    inputProps,
    suggestions,
    activeIndex,
    excessLength,
    canSubmit,
    selectSuggestion,
    insertText,
    submitDraft,
  } = useComposer(options);
  const input = useMemo(() => ({ insertText, focusInput: () => inputRef.current?.focus() }), [insertText]);
  useTypingFocus(inputRef);
  useShortcut('editLastMessage', () => onEditLastMessage?.(), isFocused);

  return (
    <ComposerInputContext value={input}>
      {suggestions.length > 0 && (
        <MentionSuggestions suggestions={suggestions} activeIndex={activeIndex} onSelect={selectSuggestion} />
      )}
      {excessLength > 0 && (
        <Banner
          tone="danger"
          message={t('conversation.tooLong', { count: excessLength })}
          style={styles.error}
        />
      )}
      <View style={styles.row}>
        {leadingButton && <View style={styles.button}>{leadingButton}</View>}
        <Panel
          radius={radii.card}
          padding={0}
          style={[
            styles.field,
            !inputButton && styles.fieldWithoutButton,
            isFocused && { borderColor: colors.accent },
          ]}
        >
          <GrowingInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            placeholder={placeholder}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          {inputButton}
        </Panel>
        <SubmitButton
          {...submitButton}
          variant="primary"
          disabled={!canSubmit}
          onPress={submitDraft}
          style={styles.button}
        />
      </View>
    </ComposerInputContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: 2,
  },
  fieldWithoutButton: { paddingRight: spacing.lg },
  button: { marginBottom: 2 },
  error: { marginBottom: spacing.sm },
});
