// Merchants write these fields themselves, so only well-formed values become actions.
const PHONE_SEPARATORS = /[\s().-]/g;
const DIALABLE_NUMBER = /^\+?\d{7,15}$/;
const HTTP_URL = /^https?:\/\/(?:www\.)?([^\s/?#@\\:]+)(?::\d+)?(?:[/?#]\S*)?$/i;

export function parsePhoneNumber(phone: string | null): string | undefined {
  const digits = phone?.replace(PHONE_SEPARATORS, '') ?? '';
  return DIALABLE_NUMBER.test(digits) ? digits : undefined;
}

export function parseWebsite(website: string | null): { url: string; host: string } | undefined {
  const [url, host] = HTTP_URL.exec(website ?? '') ?? [];
  return url && host ? { url, host: host.toLowerCase() } : undefined;
}
