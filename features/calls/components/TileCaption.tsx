import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { darkColors, radii, spacing } from '@/theme';

/** A label over a video, which is dark in both themes. `children` precede the text. */
export function TileCaption({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        {children}
        <Text variant="caption" weight="semibold" color="onAccent" numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: darkColors.backdrop,
  },
  text: { flexShrink: 1 },
});
