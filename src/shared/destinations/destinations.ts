import { useCallback } from 'react';

import type { Language } from '@/shared/i18n/locale';
import { usePreferences } from '@/shared/preferences/preferences-store';

// Hermes has no Intl.DisplayNames. `npm run destinations:generate` writes this file.
import destinationNames from './destination-names.json';

const US_STATE_PREFIX = 'US-';

const NAMES_BY_LANGUAGE: Record<Language, Record<string, string | undefined>> = destinationNames;

/** `OR` becomes `US-OR`. */
export function toStateDestination(state: string): string {
  return `${US_STATE_PREFIX}${state}`;
}

export function isStateDestination(destination: string): boolean {
  return destination.startsWith(US_STATE_PREFIX);
}

/** `US-CA` is California and `CA` is Canada. An unknown code is returned as it is. */
export function getDestinationName(destination: string, language: Language): string {
  return NAMES_BY_LANGUAGE[language][destination] ?? destination;
}

/** Every US state and country. A US territory has two codes; only its country code is listed. */
export function listDestinations(): string[] {
  const names = NAMES_BY_LANGUAGE.en;
  return Object.keys(names).filter(
    (code) =>
      !isStateDestination(code) || names[code] !== names[code.slice(US_STATE_PREFIX.length)],
  );
}

/** Returns `getDestinationName` for the user's language. */
export function useDestinationName(): (destination: string) => string {
  const language = usePreferences((state) => state.language);
  return useCallback((destination) => getDestinationName(destination, language), [language]);
}
