/** Constructing an `Intl` formatter is slow on Hermes, so each configuration is built once. */

const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

export function getDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = languageTag + JSON.stringify(options);
  return getOrCreate(dateFormats, key, () => new Intl.DateTimeFormat(languageTag, options));
}

export function getNumberFormat(
  languageTag: string,
  options: Intl.NumberFormatOptions = {},
): Intl.NumberFormat {
  const key = languageTag + JSON.stringify(options);
  return getOrCreate(numberFormats, key, () => new Intl.NumberFormat(languageTag, options));
}
