import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage, getDeviceTimeZone, type Locale } from '@/shared/i18n/locale';
import type { ColorScheme } from '@/shared/theme/tokens';

export type ThemePreference = 'system' | ColorScheme;

interface PreferencesState extends Locale {
  themePreference: ThemePreference;
  setThemePreference: (themePreference: ThemePreference) => void;
  /** Mirrors the profile's `language` and `timeZone`. The device's values apply until then. */
  setLocale: (locale: Partial<Locale>) => void;
}

export const usePreferences = create<PreferencesState>()(
  persist(
    (set) => ({
      themePreference: 'system',
      language: getDeviceLanguage(),
      timeZone: getDeviceTimeZone(),
      setThemePreference: (themePreference) => {
        set({ themePreference });
      },
      setLocale: ({ language, timeZone }) => {
        set((state) => ({
          language: language ?? state.language,
          timeZone: timeZone ?? state.timeZone,
        }));
      },
    }),
    { name: 'alder.preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

/** Returns true once the stored preferences are loaded. */
export function usePreferencesHydrated(): boolean {
  return useSyncExternalStore(
    usePreferences.persist.onFinishHydration,
    usePreferences.persist.hasHydrated,
  );
}
