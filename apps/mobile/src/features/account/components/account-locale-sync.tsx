import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/shared/api/connectivity';
import type { Language } from '@/shared/i18n/i18n';
import { useLocale } from '@/shared/i18n/use-locale';

import { useAccount } from '../lib/use-account';
import { useAccountUpdate } from '../lib/use-account-update';

/** Has the server write its mail in the app's language. Mount it once for each session. */
export function AccountLocaleSync(): null {
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate } = useAccountUpdate();
  // Comparing with the account each time would make two phones in different languages overwrite
  // each other without end.
  const sentLanguageRef = useRef<Language>(undefined);

  // dataUpdatedAt retries a failed update after the next refresh of the account.
  useEffect(() => {
    if (!account || !isOnline) return;
    sentLanguageRef.current ??= account.locale;
    if (sentLanguageRef.current === language) return;
    sentLanguageRef.current = language;
    mutate({ locale: language }, { onError: () => (sentLanguageRef.current = undefined) });
  }, [account, dataUpdatedAt, isOnline, language, mutate]);

  return null;
}
