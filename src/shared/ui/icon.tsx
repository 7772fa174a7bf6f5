import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconName } from '@/shared/theme/icon-name';
import { useTheme } from '@/shared/theme/use-theme';

import type { TextTone } from './text';

const MAX_INLINE_SCALE = 1.7;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme color that overrides `tone`, such as a category's. */
  color?: string;
  /** Grows with the font scale, for an icon within a line of text. */
  inline?: boolean;
}

/** A decorative glyph, hidden from screen readers: the adjacent text carries the meaning. */
export function Icon({
  name,
  size = 20,
  tone = 'foreground',
  color,
  inline = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={inline ? size * Math.min(fontScale, MAX_INLINE_SCALE) : size}
      color={color ?? colors[tone]}
      style={{ flexShrink: 0 }}
    />
  );
}
