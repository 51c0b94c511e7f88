import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import type { Language } from '@/shared/i18n/i18n';
import { useLocale } from '@/shared/i18n/use-locale';
import { updatePreferences, usePreferences } from '@/shared/lib/preferences';

import { PickerRow } from './picker-row';

/** Never translated, so that a member can find their own language from any other. */
const languageNames: Record<Language, string> = { ru: 'Русский', en: 'English' };
const appearances = ['system', 'light', 'dark'] as const;

export function PreferenceRows(): ReactNode {
  const { t, language } = useLocale();
  const preferences = usePreferences();
  return (
    <>
      <PickerRow
        title={t('account.language.title')}
        icon={Languages}
        options={[
          { value: 'system', label: t('account.language.system') },
          { value: 'ru', label: languageNames.ru },
          { value: 'en', label: languageNames.en },
        ]}
        selectedValue={preferences.language}
        valueLabel={languageNames[language]}
        onSelect={(value) => void updatePreferences({ language: value })}
      />
      <PickerRow
        title={t('account.appearance.title')}
        icon={SunMoon}
        options={appearances.map((value) => ({ value, label: t(`account.appearance.${value}`) }))}
        selectedValue={preferences.appearance}
        valueLabel={t(`account.appearance.${preferences.appearance}`)}
        onSelect={(value) => void updatePreferences({ appearance: value })}
      />
    </>
  );
}
