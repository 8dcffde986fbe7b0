import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, spacing, useTheme } from '@/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A translated message. It replaces the hint. */
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label, underline and message around a form control. */
export function Field({
  label,
  hint,
  error,
  containerStyle,
  isFocused,
  children,
}: FieldProps & { isFocused: boolean; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accent : applyOpacity(colors.mutedText, 0.55);
  return (
    <View style={containerStyle}>
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      {children}
      <View
        style={[
          isFocused ? styles.focusedUnderline : styles.underline,
          { backgroundColor: error ? colors.dangerText : validColor },
        ]}
      />
      {Boolean(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'dangerText' : 'mutedText'}
          style={styles.message}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  underline: { height: 1, marginBottom: 1 },
  focusedUnderline: { height: 2 },
  message: { marginTop: spacing.xs },
});
