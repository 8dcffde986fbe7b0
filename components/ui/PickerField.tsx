import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  /** The current value as the user reads it. */
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  isOpen: boolean;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** An underlined field that opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  isOpen,
  disabled,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const displayedText = valueText ?? placeholder ?? t('ui.select');
  return (
    <Field {...fieldProps} isFocused={isOpen}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${fieldProps.label}: ${displayedText}`}
          aria-expanded={isOpen}
          disabled={disabled}
          onPress={onPress}
          style={styles.trigger}
        >
          <Text color={valueText ? 'text' : 'mutedText'} numberOfLines={1} style={styles.value}>
            {displayedText}
          </Text>
          <Icon name={icon} size={18} color="mutedText" />
        </Touchable>
        {onClear && valueText !== undefined && (
          <IconButton icon="close-circle" label={t('ui.clear')} variant="plain" onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  trigger: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  value: { flex: 1, fontSize: 16 },
});
