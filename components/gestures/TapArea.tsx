import { type ReactNode, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

const LONG_PRESS_MS = 400;
const MAX_TAP_DISTANCE = 32;

/** A gesture without a handler is disabled. */
export interface TapAreaProps extends ViewProps {
  isTextSelectable: boolean;
  /** A single tap waits this long for a second one. */
  doubleTapMaxDelayMs: number;
  onTap?: () => void;
  onDoubleTap?: () => void;
  onLongPress?: () => void;
}

export function TapArea({
  isTextSelectable,
  doubleTapMaxDelayMs,
  onTap,
  onDoubleTap,
  onLongPress,
  ...viewProps
}: TapAreaProps): ReactNode {
  const handleTap = useLatestCallback(() => onTap?.());
  const handleDoubleTap = useLatestCallback(() => onDoubleTap?.());
  const handleLongPress = useLatestCallback(() => onLongPress?.());
  const hasTap = Boolean(onTap);
  const hasDoubleTap = Boolean(onDoubleTap);
  const hasLongPress = Boolean(onLongPress);

  const gesture = useMemo(() => {
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .enabled(hasLongPress)
      .minDuration(LONG_PRESS_MS)
      .onStart(() => handleLongPress());
    const tap = Gesture.Tap()
      .runOnJS(true)
      .enabled(hasTap)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => handleTap());
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .enabled(hasDoubleTap)
      .numberOfTaps(2)
      .maxDelay(doubleTapMaxDelayMs)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => handleDoubleTap());
    return Gesture.Race(longPress, Gesture.Exclusive(doubleTap, tap));
  }, [hasTap, hasDoubleTap, hasLongPress, doubleTapMaxDelayMs, handleTap, handleDoubleTap, handleLongPress]);

  return (
    <GestureDetector
      gesture={gesture}
      userSelect={isTextSelectable ? 'text' : 'none'}
      touchAction="pan-y"
      enableContextMenu
    >
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
