import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durations, spacing } from '@/shared/theme/tokens';

import { ROW_CLASS } from './list-row';
import { RowGroup } from './surface';

/** Pulses the skeletons in it together, and reads as one "Loading" element. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.55, { duration: durations.slow }), -1, true));
  }, [isMotionReduced, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View accessible aria-busy role="progressbar" accessibilityLabel={t('loading')}>
      <Animated.View style={[{ gap: spacing.gap }, animatedStyle]}>{children}</Animated.View>
    </View>
  );
}

/** A placeholder block. `className` sets its size and radius: `h-3 w-24 rounded-full`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-border ${className}`} />;
}

const TITLE_WIDTH_CLASSES = ['w-3/5', 'w-2/5', 'w-1/2'];

/** Placeholders in the shape of a `RowGroup` of `ListRow`s. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className={ROW_CLASS}>
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton
              className={`h-3 rounded-full ${TITLE_WIDTH_CLASSES[index % TITLE_WIDTH_CLASSES.length]}`}
            />
            <Skeleton className="h-2.5 w-1/3 rounded-full" />
          </View>
          <Skeleton className="h-3 w-12 rounded-full" />
        </View>
      ))}
    </RowGroup>
  );
}
