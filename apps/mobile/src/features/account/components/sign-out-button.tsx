import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { Button } from '@/shared/components/ui/button';
import { Sheet } from '@/shared/components/ui/sheet';
import { useLocale } from '@/shared/i18n/use-locale';

import { signOut } from '../lib/sign-out';

export function SignOutButton(): ReactNode {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <>
      <Button
        label={t('account.signOut.action')}
        icon={LogOut}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isVisible={isConfirming}
        title={t('account.signOut.title')}
        text={t('account.signOut.text')}
        action={{ label: t('account.signOut.confirm'), variant: 'danger', onPress: confirmSignOut }}
        closeLabel={t('account.signOut.cancel')}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
