import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import type { IconName } from '@/shared/theme/icon-name';
import { TINT_OPACITY, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { Icon } from './icon';

export const CIRCLE_DIAMETERS = { sm: 32, md: 40, lg: 72 } as const;
export type CircleSize = keyof typeof CIRCLE_DIAMETERS;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  /** A theme color that overrides `tone`. */
  color?: string;
  size?: CircleSize;
}

/** An icon on a round tint of its own color. */
export function IconCircle({
  icon,
  tone = 'accent',
  color,
  size = 'md',
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = color ?? colors[tone];
  const diameter = CIRCLE_DIAMETERS[size];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: diameter,
        height: diameter,
        backgroundColor: applyOpacity(iconColor, TINT_OPACITY),
      }}
    >
      <Icon name={icon} size={diameter / 2} color={iconColor} />
    </View>
  );
}
