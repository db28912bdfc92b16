import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../contexts/ThemeContext';

interface AnimationOptions {
  /** The value on mount. Defaults to `targetValue`, so that nothing moves on mount. */
  initialValue?: number;
  durationMs?: number;
  delayMs?: number;
}

/** A value that eases to `targetValue`, or jumps to it when the system reduces motion. */
export function useAnimatedNumber(
  targetValue: number,
  { initialValue = targetValue, durationMs = 180, delayMs = 0 }: AnimationOptions = {},
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      delay: delayMs,
      easing: Easing.out(Easing.cubic),
      // Callers also animate widths and colours; the native driver cannot animate layout.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs, delayMs, isMotionReduced]);

  return value;
}
