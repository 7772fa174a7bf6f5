// Hermes may lack Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferences } from '@/shared/preferences/preferences-store';

import { en } from './locales/en-resources';
import { fr } from './locales/fr-resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export type Namespace = keyof typeof en;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: usePreferences.getState().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text. Escaping would show `&amp;` in merchant names.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
