import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { splitMoney, type MoneyOptions } from '@/shared/format/money';
import { usePreferences } from '@/shared/preferences/preferences-store';
import { typeScale, type Tone } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

import { Text, type TextVariant } from './text';

/** Font size of the cents in large amounts. A nested line height would resize the whole line. */
const FRACTION_FONT_SIZES: Partial<Record<TextVariant, number>> = {
  largeTitle: typeScale.lg.fontSize,
  display: typeScale.xl.fontSize,
  hero: typeScale['2xl'].fontSize,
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
  const fontSize = FRACTION_FONT_SIZES[variant];

  return (
    <Text
      tabular
      variant={variant}
      tone={tone}
      className={`${strikethrough ? 'line-through' : ''} ${className}`}
    >
      {integer}
      {fontSize ? (
        <NativeText style={{ fontSize, color: colors[tone ?? 'muted'] }}>{fraction}</NativeText>
      ) : (
        fraction
      )}
    </Text>
  );
}
