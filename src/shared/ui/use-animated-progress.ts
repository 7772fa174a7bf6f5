import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durations } from '@/shared/theme/tokens';

/** Eases from 0 to `target` on mount, then follows it. Under Reduce Motion the value jumps. */
export function useAnimatedProgress(target = 1): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(target, { duration: durations.slow, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress, target]);
  return progress;
}
