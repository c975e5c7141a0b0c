import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';
import { tr } from './tr';

/** A device set to English gets English; every other device gets Turkish. */
export function resolveLanguage(languageSetting) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en')
    ? 'en'
    : 'tr';
}

export function createI18n(language) {
  const i18n = createInstance({
    lng: language,
    fallbackLng: 'tr',
    defaultNS: 'common',
    resources: { en, tr },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n;
}
