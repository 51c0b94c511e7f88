import type { Account } from '@kalitka/api-types';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { describeError } from '@/shared/api/request-error';
import { IconTile } from '@/shared/components/ui/icon';
import { ErrorNotice } from '@/shared/components/ui/notice';
import { Row } from '@/shared/components/ui/row';
import { useLocale } from '@/shared/i18n/use-locale';
import { playFailureFeedback, playSelectionFeedback } from '@/shared/lib/haptics';

import { useAccountUpdate } from '../lib/use-account-update';

/** The whole row is the switch. It moves at once, and moves back if the server does not save it. */
export function NotificationsRow({ account }: { account: Account }): ReactNode {
  const { t } = useLocale();
  const { mutate, isPending, variables, error } = useAccountUpdate();
  const isEnabled = isPending
    ? variables.notificationsEnabled === true
    : account.notificationsEnabled;

  function toggleNotifications(): void {
    playSelectionFeedback();
    mutate({ notificationsEnabled: !isEnabled }, { onError: playFailureFeedback });
  }

  return (
    <>
      <Pressable
        role="switch"
        aria-checked={isEnabled}
        onPress={toggleNotifications}
        className="active:opacity-60"
      >
        <Row
          title={t('account.notifications.title')}
          subtitle={t('account.notifications.text')}
          leading={<IconTile icon={Bell} />}
          trailing={<SwitchIndicator isOn={isEnabled} />}
        />
      </Pressable>
      {error && (
        <View className="pb-1 pt-3">
          <ErrorNotice
            message={t('account.notifications.failed', { cause: describeError(error) })}
          />
        </View>
      )}
    </>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const trackClassName = isOn
    ? 'items-end border-primary bg-primary'
    : 'items-start border-muted-text bg-muted';
  return (
    <View className={`h-8 w-14 justify-center rounded-full border-2 px-0.5 ${trackClassName}`}>
      <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-muted-text'}`} />
    </View>
  );
}
