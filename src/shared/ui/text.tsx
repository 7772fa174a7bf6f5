import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typeScale, type fontFamilies, type Tone } from '@/shared/theme/tokens';
import { useFontSize } from '@/shared/theme/use-font-size';

type TextSize = keyof typeof typeScale;
export type TextTone = Tone | 'onAccent' | 'onDestructive';
type Weight = keyof typeof fontFamilies;

// Tailwind finds class names by scanning the source, so each one is written in full.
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
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const { fontSize, lineHeight, letterSpacing, ...scale } = typeScale[VARIANTS[variant].size];
  const maxScale = props.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? scale.maxScale);
  const scaleSize = useFontSize(maxScale);

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={`${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={[
        { fontSize: scaleSize(fontSize), lineHeight: scaleSize(lineHeight), letterSpacing },
        variant === 'overline' && { textTransform: 'uppercase', letterSpacing: 0.9 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
