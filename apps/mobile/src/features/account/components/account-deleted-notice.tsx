import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect } from 'react';

import { Notice } from '@/shared/components/ui/notice';
import { useLocale } from '@/shared/i18n/use-locale';
import { useStore } from '@/shared/lib/store';

import { isAccountDeletedStore } from '../lib/use-deletion-form';

/** Shows on Sign in after a deletion, until that screen closes. */
export function AccountDeletedNotice(): ReactNode {
  const { t } = useLocale();
  const isAccountDeleted = useStore(isAccountDeletedStore);
  useEffect(() => () => isAccountDeletedStore.set(false), []);
  return (
    isAccountDeleted && (
      <Notice text={t('account.deletion.done')} tone="primary" icon={Check} isAlert />
    )
  );
}
