// Fades its content in and out continuously, unless the system asks for reduced motion.

import { useEffect } from 'react';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.5;
const FADE_DURATION_MS = 900;
const INFINITE_REPETITIONS = -1;

export default function Pulse({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const fade = withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS });
      opacity.set(withRepeat(fade, INFINITE_REPETITIONS, true));
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
