import { useMemo } from 'react';

import { usePreferences } from '@/shared/preferences/preferences-store';

import { useCurrentDate } from './current-date';
import { createFormatters, type Formatters } from './formatters';

/** Returns formatters for the language and time zone of the user's profile. */
export function useFormatters(): Formatters {
  const language = usePreferences((state) => state.language);
  const timeZone = usePreferences((state) => state.timeZone);
  // "Today" and "Yesterday" change at midnight, also in a memoized row.
  useCurrentDate();
  return useMemo(() => createFormatters({ language, timeZone }), [language, timeZone]);
}
