import { useState } from 'react';
import { Linking } from 'react-native';

import { useLocale } from '@/shared/i18n/use-locale';

export type LinkOpener = {
  openLink: (url: string) => void;
  /** Set when no installed app takes the URL, such as `tel:` on a tablet. */
  error: string | undefined;
};

export function useLinkOpener(): LinkOpener {
  const { t } = useLocale();
  const [hasFailed, setHasFailed] = useState(false);
  return {
    openLink: (url) => {
      setHasFailed(false);
      Linking.openURL(url).catch(() => setHasFailed(true));
    },
    error: hasFailed ? t('common.errors.link') : undefined,
  };
}
