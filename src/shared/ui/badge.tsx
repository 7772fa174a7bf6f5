import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import type { IconName } from '@/shared/theme/icon-name';
import { TINT_OPACITY, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Sets the badge apart from a tinted background. */
  outlined?: boolean;
}

export function Badge({ label, icon, tone = 'muted', outlined = false }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    // The opaque base keeps the text contrast constant on gradients and artwork.
    <View
      className="max-w-full self-start overflow-hidden rounded-control bg-card"
      style={outlined && { borderWidth: 1, borderColor: applyOpacity(colors[tone], 0.3) }}
    >
      <View
        className="flex-row items-center gap-1 px-2.5 py-1"
        style={{ backgroundColor: applyOpacity(colors[tone], TINT_OPACITY) }}
      >
        {icon ? <Icon inline name={icon} size={13} tone={tone} /> : null}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
