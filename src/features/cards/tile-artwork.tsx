import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { durations } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { TileGradient } from '@/shared/ui/gradient-tile';

const ARTWORK_SIZE = 340;
const VIEW_BOX = [-ARTWORK_SIZE / 2, -ARTWORK_SIZE / 2, ARTWORK_SIZE, ARTWORK_SIZE].join(' ');

const RING_RADII = [12, 25, 36, 52, 63, 80, 99, 111, 131, 153];
const RING_POINT_COUNT = 72;

/** A circle whose radius varies with the angle, like a growth ring of a tree. */
function createRingPath(radius: number, ringIndex: number): string {
  const points = Array.from({ length: RING_POINT_COUNT }, (_, index) => {
    const angle = (index / RING_POINT_COUNT) * 2 * Math.PI;
    const deviation =
      0.04 * Math.sin(3 * angle + 1) + 0.014 * Math.sin(5 * angle + ringIndex * 0.5);
    const distance = radius * (1 + deviation);
    return `${(distance * Math.cos(angle)).toFixed(1)} ${(distance * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const RING_PATHS = RING_RADII.map(createRingPath);

/** One arm of a snowflake: a side of the central hexagon, a stem and four pairs of branches. */
const SNOWFLAKE_ARM_PATH =
  'M0 -22L19 -11 M0 0V-128 M-17 -50L0 -40L17 -50 M-27 -80L0 -64L27 -80 M-19 -99L0 -88L19 -99 M-10 -115L0 -109L10 -115';
const SNOWFLAKE_ARM_ANGLES = [0, 60, 120, 180, 240, 300];

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    top: -122,
    right: -136,
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
  },
});

function GrowthRings(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg viewBox={VIEW_BOX} width={ARTWORK_SIZE} height={ARTWORK_SIZE}>
      {RING_PATHS.map((path, index) => (
        <Path
          key={index}
          d={path}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.24 - index * 0.02}
        />
      ))}
    </Svg>
  );
}

function Snowflake(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg viewBox={VIEW_BOX} width={ARTWORK_SIZE} height={ARTWORK_SIZE}>
      <G
        opacity={0.15}
        fill="none"
        stroke={colors.frozen}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {SNOWFLAKE_ARM_ANGLES.map((angle) => (
          <Path key={angle} d={SNOWFLAKE_ARM_PATH} transform={`rotate(${angle})`} />
        ))}
      </G>
    </Svg>
  );
}

/** The background of an open card's tile: growth rings, which frost covers while `isFrozen`. */
export function TileArtwork({ isFrozen }: { isFrozen: boolean }): ReactElement {
  const frostStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFrozen ? 1 : 0, { duration: durations.slow }),
  }));
  const snowflakeStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isFrozen ? 0.8 : 0.4, { duration: durations.slow }) },
      { rotate: withTiming(isFrozen ? '12deg' : '-18deg', { duration: durations.slow }) },
    ],
  }));

  return (
    <View aria-hidden className="absolute inset-0">
      <TileGradient tone="accent" />
      <View style={styles.artwork}>
        <GrowthRings />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, frostStyle]}>
        <TileGradient tone="frozen" />
        <Animated.View style={[styles.artwork, snowflakeStyle]}>
          <Snowflake />
        </Animated.View>
      </Animated.View>
    </View>
  );
}
