import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { splitMoney, type MoneyOptions } from '@/shared/format/money';
import { usePreferences } from '@/shared/preferences/preferences-store';
import { typeScale, type Tone } from '@/shared/theme/tokens';
import { useFontSize } from '@/shared/theme/use-font-size';
import { useTheme } from '@/shared/theme/use-theme';

import { Text, type TextVariant } from './text';

/** Font size of the cents in large amounts, and the font scale cap of the whole amount. */
const LARGE_VARIANTS: Partial<Record<TextVariant, { fontSize: number; maxScale: number }>> = {
  largeTitle: { fontSize: typeScale.lg.fontSize, maxScale: typeScale['2xl'].maxScale },
  display: { fontSize: typeScale.xl.fontSize, maxScale: typeScale['3xl'].maxScale },
  hero: { fontSize: typeScale['2xl'].fontSize, maxScale: typeScale['4xl'].maxScale },
};

interface MoneyProps extends MoneyOptions {
  cents: number;
  variant?: TextVariant;
  tone?: Tone;
  /** Marks money that did not move, such as a declined purchase. */
  strikethrough?: boolean;
  className?: string;
}

export function Money({
  cents,
  variant = 'headline',
  tone,
  showPlusSign,
  strikethrough = false,
  className = '',
}: MoneyProps): ReactElement {
  const language = usePreferences((state) => state.language);
  const { integer, fraction } = splitMoney(cents, language, { showPlusSign });
  const { colors } = useTheme();
  const largeVariant = LARGE_VARIANTS[variant];
  const scaleSize = useFontSize(largeVariant?.maxScale ?? 1);

  return (
    <Text
      tabular
      variant={variant}
      tone={tone}
      className={`${strikethrough ? 'line-through' : ''} ${className}`}
    >
      {integer}
      {largeVariant ? (
        // A nested `Text` would set a line height, which applies to the whole line.
        <NativeText
          style={{ fontSize: scaleSize(largeVariant.fontSize), color: colors[tone ?? 'muted'] }}
        >
          {fraction}
        </NativeText>
      ) : (
        fraction
      )}
    </Text>
  );
}
