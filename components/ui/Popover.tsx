import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '@/theme';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { Panel } from './Panel';

const WINDOW_MARGIN = spacing.sm;

/** A rectangle in window coordinates. A pointer position has no size. */
export interface Anchor {
  x: number;
  y: number;
  width?: number;
  height?: number;
}

interface PopoverProps {
  label: string;
  anchor: Anchor;
  onClose: () => void;
  children: ReactNode;
}

/** A panel below `anchor`. It flips upwards or leftwards where it would leave the window. */
export function Popover({ label, anchor, onClose, children }: PopoverProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const anchorBottom = anchor.y + (anchor.height ?? 0) + spacing.xs;
  const fitsRight = anchor.x + size.width <= windowSize.width - WINDOW_MARGIN;
  const fitsBelow = anchorBottom + size.height <= windowSize.height - WINDOW_MARGIN;
  const positionStyle = {
    left: Math.max(WINDOW_MARGIN, fitsRight ? anchor.x : anchor.x + (anchor.width ?? 0) - size.width),
    top: Math.max(WINDOW_MARGIN, fitsBelow ? anchorBottom : anchor.y - spacing.xs - size.height),
    maxHeight: windowSize.height - 2 * WINDOW_MARGIN,
    opacity: size.width === 0 ? 0 : 1,
  };

  return (
    <Overlay label={label} onRequestClose={onClose}>
      <Backdrop isTransparent onPress={onClose} />
      <Panel
        radius={radii.bubble}
        padding={0}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={[styles.popover, positionStyle]}
      >
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Panel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  popover: { position: 'absolute', width: 280, boxShadow: '0 12px 32px rgba(0, 0, 0, 0.25)' },
  content: { padding: 6 },
});
