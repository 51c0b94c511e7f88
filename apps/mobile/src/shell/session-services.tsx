import { type ReactNode, useEffect } from 'react';

import { AccountLocaleSync, useAccount } from '@/features/account';
import { PushBanner, startLiveUpdates } from '@/features/live';
import { MessageRecovery } from '@/features/messages';
import { OfflinePrefetch } from '@/features/offline';
import { useServices } from '@/shared/lib/services';

/** Work that runs beside the screens while someone is signed in. */
export function SessionServices({
  token,
  isMember,
}: {
  token: string;
  isMember: boolean;
}): ReactNode {
  const { apiUrl } = useServices();
  const areNotificationsEnabled = useAccount().data?.notificationsEnabled;

  useEffect(() => startLiveUpdates(apiUrl, token), [apiUrl, token]);

  return (
    <>
      <AccountLocaleSync />
      {isMember && <OfflinePrefetch />}
      {isMember && <MessageRecovery />}
      {isMember && areNotificationsEnabled && <PushBanner token={token} />}
    </>
  );
}
