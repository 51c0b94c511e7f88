import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getLanguage, i18n, type Language } from './i18n';

/** Returns the translator and the language for the formatters, and re-renders when they change. */
export function useLocale(): { t: TFunction; language: Language } {
  const { t } = useTranslation(undefined, { i18n });
  return { t, language: getLanguage() };
}
