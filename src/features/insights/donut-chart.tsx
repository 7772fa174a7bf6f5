import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/shared/theme/use-theme';
import { useAnimatedProgress } from '@/shared/ui/use-animated-progress';

import {
  type Arc,
  CIRCUMFERENCE,
  createArcPath,
  divideRing,
  DONUT_SIZE,
  findArcIndex,
  insetArc,
  RING_WIDTH,
} from './donut-geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const DIMMED_OPACITY = 0.3;
const FULL_RING_PATH = createArcPath({ start: 0, end: 1 });

export interface DonutSlice {
  key: string;
  /** Positive. */
  amount: number;
  color: string;
  onPress: () => void;
}

interface SliceArcProps {
  arc: Arc;
  color: string;
  isDimmed: boolean;
  /** How far around the ring the chart has been drawn, in turns. */
  progress: SharedValue<number>;
}

function SliceArc({ arc, color, isDimmed, progress }: SliceArcProps): ReactElement {
  const { start } = arc;
  // One dash as long as the ring: its offset hides all that lies beyond `progress`.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - clamp(progress.get() - start, 0, 1)),
  }));
  return (
    <AnimatedPath
      d={createArcPath(arc)}
      stroke={color}
      strokeOpacity={isDimmed ? DIMMED_OPACITY : 1}
      strokeWidth={RING_WIDTH}
      strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
      animatedProps={animatedProps}
    />
  );
}

interface DonutChartProps {
  slices: readonly DonutSlice[];
  /** A screen reader gets the chart as one image, so list the slices here. */
  accessibilityLabel: string;
}

export function DonutChart({ slices, accessibilityLabel }: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const progress = useAnimatedProgress();
  const arcs = divideRing(slices.map(({ amount }) => amount));
  const [highlightedSlice, setHighlightedSlice] = useState<string>();
  // `onPress` follows `onPressOut`, which has cleared the highlight by then.
  const touchedSlice = useRef<DonutSlice>(undefined);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchedSlice.current = slices[findArcIndex(arcs, nativeEvent.locationX, nativeEvent.locationY)];
    setHighlightedSlice(touchedSlice.current?.key);
  }

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel}>
      <Svg width={DONUT_SIZE} height={DONUT_SIZE} fill="none">
        {slices.length === 0 ? (
          <Path d={FULL_RING_PATH} stroke={colors.border} strokeWidth={RING_WIDTH} />
        ) : null}
        {slices.map(({ key, color }, index) => (
          <SliceArc
            key={key}
            arc={insetArc(arcs[index]!)}
            color={color}
            isDimmed={highlightedSlice !== undefined && highlightedSlice !== key}
            progress={progress}
          />
        ))}
      </Svg>
      <Pressable
        testID="donut-touch-area"
        accessible={false}
        tabIndex={-1}
        onPressIn={handlePressIn}
        onPressOut={() => setHighlightedSlice(undefined)}
        onPress={() => touchedSlice.current?.onPress()}
        className="absolute inset-0"
      />
    </View>
  );
}
