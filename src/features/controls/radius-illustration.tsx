import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { applyOpacity } from '@/shared/theme/color';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/icon';
import { useAnimatedProgress } from '@/shared/ui/use-animated-progress';

import { MAX_RADIUS_KM } from './control-change';

/** The diameters of the smallest radius and of the fixed rings, as fractions of `size`. */
const MIN_SCALE = 0.36;
const RING_SCALES = [0.98, 0.76, 0.54];

interface RadiusIllustrationProps {
  radiusKm: number;
  size: number;
}

/** A phone in a circle that grows with `radiusKm`. Decorative, and not to scale. */
export function RadiusIllustration({ radiusKm, size }: RadiusIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const scale = useAnimatedProgress(
    MIN_SCALE + (1 - MIN_SCALE) * Math.sqrt(radiusKm / MAX_RADIUS_KM),
  );
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const center = size / 2;

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={{ position: 'absolute' }}>
        {RING_SCALES.map((ringScale) => (
          <Circle
            key={ringScale}
            cx={center}
            cy={center}
            r={center * ringScale}
            fill="none"
            stroke={colors.border}
          />
        ))}
      </Svg>
      <Animated.View
        style={[
          {
            position: 'absolute',
            width: size,
            height: size,
            borderRadius: center,
            borderWidth: 1.5,
            borderColor: colors.accent,
            backgroundColor: applyOpacity(colors.accent, 0.12),
          },
          animatedStyle,
        ]}
      />
      <Icon name="phone-portrait" size={size / 5} tone="accent" />
    </View>
  );
}
