import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/shared/api/use-error-toast';
import { getTimeZoneName, US_TIME_ZONES } from '@/shared/format/time-zone-name';
import { getDeviceTimeZone, type Language, type Locale } from '@/shared/i18n/locale';
import { type ThemePreference, usePreferences } from '@/shared/preferences/preferences-store';
import { useUpdateProfile } from '@/shared/profile/profile-queries';
import type { PickerOption } from '@/shared/ui/picker-sheet';
import { useIsOnline } from '@/shared/ui/use-is-online';

import { PickerRow } from './picker-row';

const THEME_PREFERENCES: readonly ThemePreference[] = ['system', 'light', 'dark'];

/** Each language has its own name, so that a user can find theirs from any other. */
const LANGUAGE_OPTIONS: readonly PickerOption<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'fr', label: 'Français' },
];

export function ThemeRow(): ReactElement {
  const { t } = useTranslation('settings');
  const themePreference = usePreferences((state) => state.themePreference);
  const setThemePreference = usePreferences((state) => state.setThemePreference);
  return (
    <PickerRow
      icon="contrast"
      title={t('theme.title')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={themePreference}
      onChange={setThemePreference}
    />
  );
}

type LocaleSetting<Value> = {
  value: Value;
  onChange(value: Value): void;
  isSaving: boolean;
  disabled: boolean;
};

/** The server stores the locale, since it writes the pushes and computes the limit periods. */
function useLocaleSetting<Name extends keyof Locale>(name: Name): LocaleSetting<Locale[Name]> {
  const update = useUpdateProfile();
  const showErrorToast = useErrorToast();
  return {
    value: usePreferences((state: Locale) => state[name]),
    isSaving: update.isPending,
    disabled: !useIsOnline(),
    onChange: (value) => update.mutate({ [name]: value }, { onError: showErrorToast }),
  };
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const setting = useLocaleSetting('language');
  return (
    <PickerRow icon="language" title={t('language')} options={LANGUAGE_OPTIONS} {...setting} />
  );
}

/** Offers the US time zones, the current one, and the phone's for a cardholder abroad. */
export function TimeZoneRow(): ReactElement {
  const { t } = useTranslation('settings');
  const setting = useLocaleSetting('timeZone');
  const deviceTimeZone = getDeviceTimeZone();
  const options = [...new Set([deviceTimeZone, setting.value, ...US_TIME_ZONES])].map((value) => ({
    value,
    label: getTimeZoneName(value),
    subtitle: value === deviceTimeZone ? t('timeZone.device') : undefined,
  }));
  return <PickerRow icon="time" title={t('timeZone.title')} options={options} {...setting} />;
}
