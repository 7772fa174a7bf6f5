import { stripSeparators } from './parse-input';

/** Groups digits in fours. Other characters stay, so that validation can name them. */
export function maskCardNumber(text: string): string {
  return stripSeparators(text).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Inserts the slash that a number pad lacks: `082` becomes `08/2`, and `82` becomes `8/2`. */
export function maskExpiry(text: string): string {
  return text.replace(/^(0\d|1[0-2]|[2-9])(\d+)$/, '$1/$2');
}
