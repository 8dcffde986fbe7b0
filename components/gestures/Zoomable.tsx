import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/theme';

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 6;
const MIN_SWIPE_DISTANCE = 80;

export interface ZoomableProps {
  /** Called for a horizontal swipe while not zoomed, with 1 for "next" and -1 for "previous". */
  onSwipe?: (step: number) => void;
  children: ReactNode;
}

/** Zooms by pinch, double-tap or button, and pans while zoomed. */
export function Zoomable({ onSwipe, children }: ZoomableProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
    offset.set(withTiming({ x: 0, y: 0 }));
  };

  const moveContent = (deltaX: number, deltaY: number): void => {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    offset.set({
      x: clamp(offset.get().x + deltaX, -width * overflowRatio, width * overflowRatio),
      y: clamp(offset.get().y + deltaY, -height * overflowRatio, height * overflowRatio),
    });
  };

  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(spacing.lg).onStart(toggleZoom);
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveContent(0, 0);
  });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY))
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={Gesture.Simultaneous(doubleTap, pinch, pan)}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="search-outline"
        label={t('files.zoom')}
        onPress={() => toggleZoom()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  button: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
