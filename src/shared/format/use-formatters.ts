import { useMemo } from 'react';

import { usePreferences } from '@/shared/preferences/preferences-store';

import { createFormatters, type Formatters } from './formatters';

/** Returns formatters for the language and time zone of the user's profile. */
export function useFormatters(): Formatters {
  const language = usePreferences((state) => state.language);
  const timeZone = usePreferences((state) => state.timeZone);
  return useMemo(() => createFormatters({ language, timeZone }), [language, timeZone]);
}
