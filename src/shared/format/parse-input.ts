import type { Language } from '@/shared/i18n/locale';
import type common from '@/shared/i18n/locales/en/common';

import type { CalendarMonth } from './calendar-date';

/** A key of `common:validation`. */
export type InputError = keyof typeof common.validation;

export type ParseResult<Value> = { value: Value; error?: never } | { error: InputError };

export interface CardExpiry {
  expiryMonth: number;
  expiryYear: number;
}

export const ONE_TIME_CODE_LENGTH = 6;

const MAX_AMOUNT_LENGTH = 20;
const UNGROUPED_AMOUNT = /^(?=.*\d)(?<dollars>\d*)(?:[.,](?<cents>\d*))?$/;
/** Groups of three digits with one separator, then cents after a different separator. */
const GROUPED_AMOUNT =
  /^(?<dollars>[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<cents>\d*))?$/;
/** One `,` or `.` before exactly three digits is either a group or a decimal separator. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses dollars in English or French notation into cents. */
export function parseAmount(text: string, language: Language): ParseResult<number> {
  const amount = text
    .trim()
    .replace(/^\$|\$$/, '')
    .trim()
    .replace(/\s+/g, ' ');
  if (amount === '') return { error: 'amountRequired' };
  if (amount.length > MAX_AMOUNT_LENGTH) return { error: 'amountInvalid' };

  const isEnglishGrouping = language === 'en' && amount.includes(',');
  if (AMBIGUOUS_AMOUNT.test(amount) && !isEnglishGrouping) return { error: 'amountAmbiguous' };

  const groups = (GROUPED_AMOUNT.exec(amount) ?? UNGROUPED_AMOUNT.exec(amount))?.groups;
  if (!groups) return { error: 'amountInvalid' };

  const { dollars = '', cents = '' } = groups;
  if (cents.length > 2) return { error: 'amountTooPrecise' };
  return { value: Number(dollars.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0')) };
}

/** Removes whitespace and dashes, including the Unicode hyphens of pasted text. */
export function stripSeparators(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '');
}

function hasValidLuhnChecksum(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (product > 9 ? product - 9 : product);
  }, 0);
  return sum % 10 === 0;
}

export function parseCardNumber(text: string): ParseResult<string> {
  const digits = stripSeparators(text);
  if (digits === '') return { error: 'cardNumberRequired' };
  if (!/^\d+$/.test(digits)) return { error: 'cardNumberNotNumeric' };
  if (digits.length < 13 || digits.length > 19) return { error: 'cardNumberLength' };
  return hasValidLuhnChecksum(digits) ? { value: digits } : { error: 'cardNumberChecksum' };
}

const EXPIRY = /^(\d{1,2})\s*[/. -]?\s*(?:20)?(\d\d)$/;

/** Parses `08/29`, `8/29`, `0829` or `08/2029`. A card is valid through its expiry month. */
export function parseExpiry(text: string, currentMonth: CalendarMonth): ParseResult<CardExpiry> {
  const [, month, year] = EXPIRY.exec(text.trim().replace(/\s+/g, ' ')) ?? [];
  if (!month || !year) return { error: 'expiryInvalid' };
  if (Number(month) < 1 || Number(month) > 12) return { error: 'expiryMonth' };
  if (`20${year}-${month.padStart(2, '0')}` < currentMonth) return { error: 'expiryPast' };
  return { value: { expiryMonth: Number(month), expiryYear: Number(`20${year}`) } };
}

export function parseCvv(text: string): ParseResult<string> {
  const digits = stripSeparators(text);
  return /^\d{3,4}$/.test(digits) ? { value: digits } : { error: 'cvvInvalid' };
}

export function parseOneTimeCode(text: string): ParseResult<string> {
  const digits = stripSeparators(text);
  const isValid = /^\d+$/.test(digits) && digits.length === ONE_TIME_CODE_LENGTH;
  return isValid ? { value: digits } : { error: 'codeInvalid' };
}
