import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Panel } from '@/components/ui';
import { radii, spacing } from '@/theme';

interface JumpButtonProps {
  direction: 'up' | 'down';
  label: string;
  onPress: () => void;
}

/** Floats over the end of the list to which it scrolls. */
export function JumpButton({ direction, label, onPress }: JumpButtonProps): ReactNode {
  return (
    <Panel radius={radii.pill} padding={0} style={[styles.panel, styles[direction]]}>
      <Button label={label} icon={`arrow-${direction}`} variant="text" onPress={onPress} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', alignSelf: 'center' },
  up: { top: spacing.xs },
  down: { bottom: spacing.xs },
});
