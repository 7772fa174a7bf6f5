import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/shared/theme/use-theme';
import { GradientTile } from '@/shared/ui/gradient-tile';
import { Icon } from '@/shared/ui/icon';

const CARD_WIDTH = 196;
const CARD_HEIGHT = 124;
const RING_RADII = [26, 46, 66, 86, 106];
const DIGIT_GROUP_COUNT = 4;

function getCardStyle(translateX: number, translateY: number, degrees: number): ViewStyle {
  return {
    position: 'absolute',
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    transform: [{ translateX }, { translateY }, { rotate: `${degrees}deg` }],
  };
}

/** An active card in front of a frozen one. */
export function CardIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-48 items-center justify-center">
      <View style={getCardStyle(36, -14, 9)}>
        <GradientTile tone="frozen" className="flex-1 items-end p-4">
          <Icon name="snow" size={30} tone="frozen" />
        </GradientTile>
      </View>
      <View style={getCardStyle(-32, 14, -7)}>
        <GradientTile className="flex-1 justify-between p-4">
          <Svg width={CARD_WIDTH} height={CARD_HEIGHT} style={{ position: 'absolute', inset: 0 }}>
            {RING_RADII.map((radius) => (
              <Circle
                key={radius}
                cx={CARD_WIDTH - 28}
                cy={28}
                r={radius}
                fill="none"
                stroke={colors.accent}
                strokeOpacity={0.16}
              />
            ))}
          </Svg>
          <View className="flex-row items-center justify-between">
            <View className="h-6 w-8 rounded-md border border-accent/50 bg-accent/20" />
            <Icon name="shield-checkmark" size={24} tone="accent" />
          </View>
          <View className="flex-row gap-2">
            {Array.from({ length: DIGIT_GROUP_COUNT }, (_, index) => (
              <View key={index} className="h-1.5 w-7 rounded-full bg-foreground/25" />
            ))}
          </View>
        </GradientTile>
      </View>
    </View>
  );
}
