import { getCalendars, getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Locale {
  language: Language;
  /** IANA time zone name. */
  timeZone: string;
}

/** BCP 47 tags passed to `Intl`. */
export const languageTags: Record<Language, string> = { en: 'en-US', fr: 'fr-FR' };

const DEFAULT_TIME_ZONE = 'America/Los_Angeles';

/** Returns the first supported language in the device's preference order, or English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE;
}
