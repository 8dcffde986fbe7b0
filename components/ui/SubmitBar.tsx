import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { radii, sizes, spacing, useTheme } from '@/theme';
import { GrowingInput } from './GrowingInput';
import { IconButton } from './IconButton';
import { Panel } from './Panel';

export interface SubmitBarProps {
  /** The placeholder and accessible name of the input. */
  label: string;
  submitLabel: string;
  value: string;
  maxLength: number;
  autoFocus?: boolean;
  /** Blocks submission but not typing. */
  disabled: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A growing input with a send button, for a screen's footer. */
export function SubmitBar({
  label,
  submitLabel,
  disabled,
  onSubmit,
  ...inputProps
}: SubmitBarProps): ReactNode {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const canSubmit = !disabled && inputProps.value.trim() !== '';

  function handleCommandKey(key: string): boolean {
    if (key !== 'Enter') return false;
    if (canSubmit) onSubmit();
    return true;
  }

  return (
    <View style={styles.row}>
      <Panel
        radius={radii.card}
        padding={0}
        style={[styles.field, isFocused && { borderColor: colors.accent }]}
      >
        <GrowingInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          placeholder={label}
          onCommandKey={handleCommandKey}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Panel>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={submitLabel}
        disabled={!canSubmit}
        onPress={onSubmit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, padding: spacing.md },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
  },
  button: { marginBottom: 2 },
});
