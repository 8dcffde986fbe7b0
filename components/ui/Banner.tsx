import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, useTheme } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColors, type Tone } from './tone';

export interface BannerProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice, such as a form's error or a refused permission. */
export function Banner({
  message,
  icon = 'information-circle-outline',
  tone = 'accent',
  action,
  style,
}: BannerProps): ReactNode {
  const { textColor, ...surfaceStyle } = getToneColors(tone, useTheme().colors);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, surfaceStyle, style]}
    >
      <View style={styles.content}>
        <Icon name={icon} size={18} color={textColor} />
        <Text variant="small" color={textColor} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    // The action moves below the message when both do not fit on one line.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 180, flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, padding: spacing.sm },
  action: { maxWidth: '100%' },
});
