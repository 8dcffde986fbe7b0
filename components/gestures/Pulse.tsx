import { type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PULSE_SCALE = 1.18;
const PULSE_TIMING = { duration: 110 };

export interface PulseProps {
  value: number;
  children: ReactNode;
}

/** Briefly enlarges `children` whenever `value` changes. */
export function Pulse({ value, children }: PulseProps): ReactNode {
  const previousValue = useRef(value);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (value === previousValue.current) return;
    previousValue.current = value;
    scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
  }, [value, scale]);

  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}
