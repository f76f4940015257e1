import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** A value that runs from 0 to 1 when its component appears, and jumps there under reduced motion. */
export function useEntrance(duration = 180) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const motion = Animated.timing(progress, {
      toValue: 1,
      duration,
      useNativeDriver: Platform.OS !== 'web',
    });
    AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      reduced ? progress.setValue(1) : motion.start(),
    );
    return () => motion.stop();
  }, [progress, duration]);
  return progress;
}
