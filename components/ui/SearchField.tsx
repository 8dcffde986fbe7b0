import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { HAS_MOUSE } from '@/lib/pointer';
import { radii, sizes, spacing, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

export interface SearchFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The placeholder and accessible name. Defaults to "Search". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.hover, borderColor: isFocused ? colors.accent : colors.divider },
        style,
      ]}
    >
      <Icon name="search" size={18} color="mutedText" />
      <Input
        role="searchbox"
        aria-label={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={!HAS_MOUSE}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('ui.clear')}
          variant="plain"
          tabIndex={HAS_MOUSE ? -1 : undefined}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
