import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tone';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'isLoading' | 'disabled' | 'onPress'>;
  secondaryAction?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="small" color="mutedText" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} style={styles.button} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.xs },
  button: { paddingHorizontal: spacing.xl },
});
