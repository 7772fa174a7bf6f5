import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { useAnimatedProgress } from './use-animated-progress';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  ratio: number;
  accessibilityLabel: string;
  tone?: Tone;
  /** A theme color that overrides `tone`. */
  color?: string;
  height?: number;
}

export function ProgressBar({
  ratio,
  accessibilityLabel,
  tone = 'accent',
  color,
  height = 8,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  const progress = useAnimatedProgress(percent);
  const animatedStyle = useAnimatedStyle(() => ({ width: `${progress.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-border"
    >
      <Animated.View
        style={[
          { height, borderRadius: height, backgroundColor: color ?? colors[tone] },
          animatedStyle,
        ]}
      />
    </View>
  );
}
