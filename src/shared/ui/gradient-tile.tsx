import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

export type TileTone = 'accent' | 'frozen' | 'muted';

const TILE_STYLES: Record<TileTone, { startColor: ColorName; borderClass: string }> = {
  accent: { startColor: 'accentTile', borderClass: 'border-accent/30' },
  frozen: { startColor: 'frozenTile', borderClass: 'border-frozen/40' },
  muted: { startColor: 'input', borderClass: 'border-border' },
};

/** A diagonal gradient that fills its parent. */
export function TileGradient({ tone }: { tone: TileTone }): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors[TILE_STYLES[tone].startColor], colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface GradientTileProps extends PropsWithChildren {
  tone?: TileTone;
  className?: string;
}

/** The container of a screen's main figure, without padding. */
export function GradientTile({
  tone = 'accent',
  className = '',
  children,
}: GradientTileProps): ReactElement {
  return (
    <View
      className={`overflow-hidden rounded-tile border ${TILE_STYLES[tone].borderClass} ${className}`}
    >
      <TileGradient tone={tone} />
      {children}
    </View>
  );
}
