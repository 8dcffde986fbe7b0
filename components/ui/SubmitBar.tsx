import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Panel } from './Panel';

export interface SubmitBarProps {
  /** The placeholder and accessible name of the input. */
  label: string;
  submitLabel: string;
  value: string;
  maxLength: number;
  /** Blocks submission but not typing. */
  disabled: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A one-line input with a send button, for a screen's footer. */
export function SubmitBar({
  label,
  submitLabel,
  disabled,
  onSubmit,
  ...inputProps
}: SubmitBarProps): ReactNode {
  const canSubmit = !disabled && inputProps.value.trim() !== '';
  return (
    <View style={styles.row}>
      <Panel radius={radii.pill} padding={0} style={styles.field}>
        <Input
          {...inputProps}
          aria-label={label}
          placeholder={label}
          enterKeyHint="send"
          blurOnSubmit={false}
          onSubmitEditing={canSubmit ? onSubmit : undefined}
          style={styles.input}
        />
      </Panel>
      <IconButton
        icon="arrow-up"
        variant="primary"
        label={submitLabel}
        disabled={!canSubmit}
        onPress={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  field: { flex: 1 },
  input: { minHeight: sizes.header, paddingHorizontal: spacing.lg },
});
