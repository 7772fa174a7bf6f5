import { usePreferences } from '@/shared/preferences/preferences-store';

import { i18n, type Namespace } from './i18n';
import { en } from './locales/en-resources';
import { fr } from './locales/fr-resources';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

describe.each(Object.keys(en) as Namespace[])('namespace %s', (namespace) => {
  test('has the same keys and placeholders in English and French', () => {
    expect(getPlaceholdersByKey(fr[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
  });

  test('has no empty message', () => {
    const messages = flattenMessages({ en: en[namespace], fr: fr[namespace] });
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('translation', () => {
  afterEach(() => usePreferences.getState().setLocale({ language: 'en' }));

  test('follows the language preference', () => {
    usePreferences.getState().setLocale({ language: 'fr' });
    expect(i18n.t('actions.retry')).toBe('Réessayer');
  });

  test('does not escape interpolated text', () => {
    expect(i18n.t('actions.remove', { name: 'A&W <Café>' })).toBe('Remove A&W <Café>');
  });

  test('does not evaluate placeholders or nesting in interpolated text', () => {
    const name = '{{name}} $t(appName)';
    expect(i18n.t('actions.remove', { name })).toBe(`Remove ${name}`);
  });
});
