import { endSession, sessionStore } from '@/shared/session/session';

import { revokeSession } from '../services/account-api';

/** Never waits for the server. A session that could not be revoked expires there, its token erased here. */
export async function signOut(): Promise<void> {
  const session = sessionStore.get();
  if (session) revokeSession(session.token).catch(() => undefined);
  await endSession();
}
