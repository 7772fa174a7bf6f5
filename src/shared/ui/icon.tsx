import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/shared/theme/icon-name';
import { useTheme } from '@/shared/theme/use-theme';

import type { TextTone } from './text';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme color that overrides `tone`, such as a category's. */
  color?: string;
}

/** A decorative glyph, hidden from screen readers: the adjacent text carries the meaning. */
export function Icon({ name, size = 20, tone = 'foreground', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={{ flexShrink: 0 }}
    />
  );
}
