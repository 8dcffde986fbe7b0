import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Anchor } from './Popover';

/** Calls `onMeasure` with the view's rectangle, for a menu that opens beside it. */
export function measureAnchor(viewRef: RefObject<View | null>, onMeasure: (anchor: Anchor) => void): void {
  viewRef.current?.measureInWindow((x, y, width, height) => onMeasure({ x, y, width, height }));
}
