import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type Insets } from 'react-native';
import { HAS_MOUSE } from '@/lib/pointer';

/** Extends its pressable parent by `hitSlop` on a touch screen. react-native-web ignores that prop. */
export function HitArea({ hitSlop }: { hitSlop: number | Insets }): ReactNode {
  if (Platform.OS !== 'web' || HAS_MOUSE) return null;
  if (typeof hitSlop === 'number') return <View style={[styles.area, { margin: -hitSlop }]} />;

  const { top = 0, right = 0, bottom = 0, left = 0 } = hitSlop;
  return (
    <View
      style={[
        styles.area,
        { marginTop: -top, marginRight: -right, marginBottom: -bottom, marginLeft: -left },
      ]}
    />
  );
}

// The inset covers the parent's border.
const styles = StyleSheet.create({
  area: { position: 'absolute', top: -1, right: -1, bottom: -1, left: -1 },
});
