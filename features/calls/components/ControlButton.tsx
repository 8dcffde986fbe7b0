import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconButtonProps, Text } from '@/components/ui';
import { spacing } from '@/theme';

export type ControlButtonProps = Pick<IconButtonProps, 'icon' | 'label' | 'variant' | 'onPress' | 'style'>;

export function ControlButton(props: ControlButtonProps): ReactNode {
  return (
    <View style={styles.control}>
      <IconButton {...props} size={52} />
      <Text aria-hidden variant="caption" color="mutedText" align="center">
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The height allows for two caption lines, so that a changing caption does not resize the videos.
  control: { flex: 1, alignItems: 'center', gap: spacing.xs, maxWidth: 96, minHeight: 88 },
});
