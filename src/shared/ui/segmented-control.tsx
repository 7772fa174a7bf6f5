import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { playHaptic } from './haptics';
import { Text } from './text';

const INDICATOR_INSET = 4;

export interface Segment<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  /** `tab` switches views; `radio` sets a value. */
  role?: 'radio' | 'tab';
  disabled?: boolean;
}

function Indicator({ x, width, height }: LayoutRectangle): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: durations.fast };
    return {
      left: withTiming(x + INDICATOR_INSET, timing),
      top: INDICATOR_INSET,
      width: withTiming(width - 2 * INDICATOR_INSET, timing),
      height: height - 2 * INDICATOR_INSET,
    };
  });
  const borderRadius = radii.control - INDICATOR_INSET;
  return (
    <Animated.View
      style={[
        { position: 'absolute', borderRadius, backgroundColor: colors.selected },
        animatedStyle,
      ]}
    />
  );
}

function SegmentList<Value extends string>({
  segments,
  value,
  onChange,
  accessibilityLabel,
  role = 'radio',
  disabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const [frames, setFrames] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  // The segments first wrap in a row. Any segment below the first line means they do not fit.
  const isStacked = segments.some((segment) => (frames[segment.value]?.y ?? 0) > 1);
  const selectedFrame = frames[value];

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      accessibilityLabel={accessibilityLabel}
      className={`rounded-control bg-input ${isStacked ? '' : 'flex-row flex-wrap'} ${disabled ? 'opacity-50' : ''}`}
    >
      {selectedFrame && !isStacked ? <Indicator {...selectedFrame} /> : null}
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Pressable
            key={segment.value}
            role={role}
            accessibilityLabel={segment.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            disabled={disabled}
            onLayout={({ nativeEvent: { layout } }) =>
              setFrames((previous) => ({ ...previous, [segment.value]: layout }))
            }
            onPress={() => {
              if (isSelected) return;
              playHaptic('selection');
              onChange(segment.value);
            }}
            className="min-h-[46px] max-w-full grow items-center justify-center px-3 py-2 active:opacity-60"
          >
            {isSelected && isStacked ? (
              <View className="absolute inset-1 rounded-[12px] bg-selected" />
            ) : null}
            <Text
              variant="label"
              tone={isSelected ? 'foreground' : 'muted'}
              className="text-center"
            >
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Segments in a row with a sliding indicator. They stack when their labels do not fit. */
export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  // A new key discards the measurements when any of their inputs changes.
  const layoutKey = [width, fontScale, ...props.segments.map(({ label }) => label)].join();
  return <SegmentList key={layoutKey} {...props} />;
}
