import { languageTags, type Language } from '@/shared/i18n/locale';

import { getNumberFormat } from './intl-cache';

export interface MoneyOptions {
  /** Prefixes a positive amount with `+`, as for a refund. */
  showPlusSign?: boolean;
}

export interface MoneyParts {
  /** Sign and whole dollars: `$1,284` or `1 284`. */
  integer: string;
  /** Decimal separator and cents: `.36` or `,36 $`. */
  fraction: string;
}

const NO_BREAK_SPACE = '\u00A0';

const notations: Record<Language, { prefix: string; decimalSeparator: string; suffix: string }> = {
  en: { prefix: '$', decimalSeparator: '.', suffix: '' },
  fr: { prefix: '', decimalSeparator: ',', suffix: `${NO_BREAK_SPACE}$` },
};

function getSign(cents: number, showPlusSign: boolean): string {
  if (cents < 0) return '−';
  return showPlusSign && cents > 0 ? '+' : '';
}

/** Formats US cents in two parts. Hermes on iOS has no `formatToParts` or `signDisplay`. */
export function splitMoney(
  cents: number,
  language: Language,
  { showPlusSign = false }: MoneyOptions = {},
): MoneyParts {
  const { prefix, decimalSeparator, suffix } = notations[language];
  const magnitude = Math.abs(Math.round(cents));
  const dollars = getNumberFormat(languageTags[language]).format(Math.floor(magnitude / 100));
  return {
    integer: getSign(cents, showPlusSign) + prefix + dollars,
    fraction: decimalSeparator + String(magnitude % 100).padStart(2, '0') + suffix,
  };
}

export function formatMoney(cents: number, language: Language, options?: MoneyOptions): string {
  const { integer, fraction } = splitMoney(cents, language, options);
  return integer + fraction;
}

/** Formats `cents` as the initial text of an amount field: `1234.56` or `1234,56`. */
export function formatAmountInput(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace('.', notations[language].decimalSeparator);
}

/** Formats an amount in the minor units of the ISO 4217 `currency`, whose exponent varies. */
export function formatForeignMoney(
  minorUnits: number,
  currency: string,
  language: Language,
): string {
  const format = getNumberFormat(languageTags[language], { style: 'currency', currency });
  const exponent = format.resolvedOptions().maximumFractionDigits ?? 2;
  return format.format(minorUnits / 10 ** exponent);
}
