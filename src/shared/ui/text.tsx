import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type fontFamilies, type Tone } from '@/shared/theme/tokens';

type TextSize = keyof typeof typeScale;
export type TextTone = Tone | 'onAccent' | 'onDestructive';
type Weight = keyof typeof fontFamilies;

// Tailwind finds class names by scanning the source, so each one is written in full.
const SIZE_CLASSES: Record<TextSize, string> = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl tracking-[-0.6px]',
  '3xl': 'text-3xl tracking-[-0.8px]',
  '4xl': 'text-4xl tracking-[-1px]',
};

const WEIGHT_CLASSES: Record<Weight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES: Record<TextTone, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  frozen: 'text-frozen',
  warning: 'text-warning',
  danger: 'text-danger',
  onAccent: 'text-on-accent',
  onDestructive: 'text-on-destructive',
};

const VARIANTS = {
  caption: { size: 'xs', weight: 'medium', tone: 'muted' },
  overline: { size: 'xs', weight: 'semibold', tone: 'muted' },
  footnote: { size: 'sm', weight: 'regular', tone: 'muted' },
  label: { size: 'sm', weight: 'semibold', tone: 'foreground' },
  body: { size: 'base', weight: 'regular', tone: 'foreground' },
  headline: { size: 'base', weight: 'semibold', tone: 'foreground' },
  title: { size: 'lg', weight: 'semibold', tone: 'foreground' },
  heading: { size: 'xl', weight: 'bold', tone: 'foreground' },
  largeTitle: { size: '2xl', weight: 'bold', tone: 'foreground' },
  display: { size: '3xl', weight: 'bold', tone: 'foreground' },
  hero: { size: '4xl', weight: 'bold', tone: 'foreground' },
} as const satisfies Record<string, { size: TextSize; weight: Weight; tone: TextTone }>;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: Weight;
  /** Uses digits of equal width, so that columns of figures align. */
  tabular?: boolean;
}

/** Size, weight and color come from the props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  tone = VARIANTS[variant].tone,
  weight = VARIANTS[variant].weight,
  tabular = false,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const { size } = VARIANTS[variant];
  const caseClass = variant === 'overline' ? 'uppercase tracking-[0.9px]' : '';
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[size].maxScale}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${caseClass} ${className}`}
      style={tabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    />
  );
}
