import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { applyOpacity } from '@/shared/theme/color';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/text';
import { useAnimatedProgress } from '@/shared/ui/use-animated-progress';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const PLOT_HEIGHT = 164;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.68;
const BAR_RADIUS = 6;
const PAST_BAR_OPACITY = 0.42;
const REFERENCE_DASHES = [3, 4];

export interface ChartBar {
  key: string;
  /** A bar of zero or less is drawn as a stub. */
  amount: number;
  /** One letter under the bar. */
  label: string;
  accessibilityLabel: string;
  isCurrent: boolean;
  onPress: () => void;
}

interface BarProps {
  index: number;
  barCount: number;
  height: number;
  color: string;
}

function Bar({ index, barCount, height, color }: BarProps): ReactElement {
  const animatedHeight = useAnimatedProgress(Math.max(height, MIN_BAR_HEIGHT));
  const animatedProps = useAnimatedProps(() => {
    // A late first frame makes the easing undershoot, and SVG refuses a negative height.
    const currentHeight = Math.max(animatedHeight.get(), 0);
    return { y: PLOT_HEIGHT - currentHeight, height: currentHeight };
  });
  const columnPercent = 100 / barCount;
  return (
    <AnimatedRect
      x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
      width={`${BAR_WIDTH_RATIO * columnPercent}%`}
      rx={Math.min(BAR_RADIUS, Math.max(height, MIN_BAR_HEIGHT) / 2)}
      fill={color}
      animatedProps={animatedProps}
    />
  );
}

function ReferenceLine({ y }: { y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Line
      x1={0}
      x2="100%"
      y1={y}
      y2={y}
      stroke={colors.muted}
      strokeWidth={1.5}
      strokeDasharray={REFERENCE_DASHES}
    />
  );
}

/** A sample of the reference line, to stand beside the text that names it. */
export function ReferenceLineKey(): ReactElement {
  return (
    <Svg width={17} height={2}>
      <ReferenceLine y={1} />
    </Svg>
  );
}

interface BarChartProps {
  bars: readonly ChartBar[];
  /** Drawn as a dashed line when positive. */
  referenceAmount: number;
}

/** Each bar's whole column is a button, which a screen reader reads in order. */
export function BarChart({ bars, referenceAmount }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const [pressedKey, setPressedKey] = useState<string>();
  const maxAmount = Math.max(1, ...bars.map(({ amount }) => amount));
  const getHeight = (amount: number): number => (amount / maxAmount) * (PLOT_HEIGHT - 1);

  function getColor({ key, amount, isCurrent }: ChartBar): string {
    if (amount <= 0) return colors.border;
    const isEmphasized = pressedKey === undefined ? isCurrent : key === pressedKey;
    return isEmphasized ? colors.accent : applyOpacity(colors.accent, PAST_BAR_OPACITY);
  }

  return (
    <View>
      <View aria-hidden className="absolute inset-x-0">
        <Svg width="100%" height={PLOT_HEIGHT}>
          {bars.map((bar, index) => (
            <Bar
              key={bar.key}
              index={index}
              barCount={bars.length}
              height={getHeight(bar.amount)}
              color={getColor(bar)}
            />
          ))}
          {referenceAmount > 0 ? (
            <ReferenceLine y={PLOT_HEIGHT - getHeight(referenceAmount)} />
          ) : null}
        </Svg>
      </View>
      <View className="flex-row">
        {bars.map(({ key, label, accessibilityLabel, isCurrent, onPress }) => (
          <Pressable
            key={key}
            role="button"
            accessibilityLabel={accessibilityLabel}
            onPressIn={() => setPressedKey(key)}
            onPressOut={() => setPressedKey(undefined)}
            onPress={() => onPress()}
            className="flex-1 items-center"
            style={{ paddingTop: PLOT_HEIGHT }}
          >
            <Text
              variant="caption"
              tone={isCurrent ? 'foreground' : 'muted'}
              weight={isCurrent ? 'bold' : 'medium'}
              maxFontSizeMultiplier={1.5}
              className="pt-2"
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
