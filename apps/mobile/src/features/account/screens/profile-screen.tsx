import { router } from 'expo-router';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StackHeader } from '@/shared/components/screen/header';
import { QueryContent } from '@/shared/components/screen/query-content';
import { ScreenActions, ScrollScreen } from '@/shared/components/screen/scroll-screen';
import { IconTile } from '@/shared/components/ui/icon';
import { Row } from '@/shared/components/ui/row';
import { useLocale } from '@/shared/i18n/use-locale';

import { AccountSummary, AssociationRows } from '../components/account-summary';
import { EmailConfirmationNotice } from '../components/email-confirmation-notice';
import { NotificationsRow } from '../components/notifications-row';
import { PreferenceRows } from '../components/preference-rows';
import { SignOutButton } from '../components/sign-out-button';
import { useAccount } from '../lib/use-account';

/** The phone's own settings and sign-out stay usable when the account cannot load. */
export function ProfileScreen(): ReactNode {
  const { t } = useLocale();
  const account = useAccount();
  return (
    <ScrollScreen header={<StackHeader title={t('account.profile')} />} queries={[account]}>
      <QueryContent query={account} isSection>
        {(data) => <AccountSummary account={data} />}
      </QueryContent>
      <EmailConfirmationNotice />
      <View>
        {account.data?.association && <AssociationRows association={account.data.association} />}
        {account.data && <NotificationsRow account={account.data} />}
        <PreferenceRows />
        <Row
          title={t('account.privacy.title')}
          leading={<IconTile icon={Shield} />}
          hasChevron
          onPress={() => router.navigate('/privacy')}
        />
        <Row
          title={t('account.deletion.title')}
          titleColor="danger"
          leading={<IconTile icon={UserX} tone="danger" />}
          isLast
          onPress={() => router.navigate('/delete-account')}
        />
      </View>
      <ScreenActions>
        <SignOutButton />
      </ScreenActions>
    </ScrollScreen>
  );
}
