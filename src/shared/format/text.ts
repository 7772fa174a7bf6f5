/** Lowercases `text` and removes accents and outer whitespace, so `cafe` matches `CAFÉ`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase()
    .trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

/** Joins the non-empty `parts` of a subtitle: `Groceries · Portland`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats an E.164 North American number as `(503) 555-0142`. Others are returned unchanged. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1)\u00A0$2-$3');
}
