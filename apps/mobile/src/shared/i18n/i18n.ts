// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { translations } from './translations';

export type Language = keyof typeof translations;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translations.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: translations.en }, ru: { translation: translations.ru } },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React renders values as text, and members' text must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export function getDeviceLanguage(): Language {
  const supported = getLocales().find(
    ({ languageCode }) => languageCode === 'ru' || languageCode === 'en',
  );
  return supported?.languageCode === 'ru' ? 'ru' : 'en';
}

export function getLanguage(): Language {
  return i18n.language === 'ru' ? 'ru' : 'en';
}
