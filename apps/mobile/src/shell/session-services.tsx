import type { ReactNode } from 'react';

import { OfflinePrefetch } from '@/features/offline';
import type { Session } from '@/shared/session/session';

/** Work that runs beside the screens while someone is signed in. */
export function SessionServices({ isMember }: { session: Session; isMember: boolean }): ReactNode {
  return isMember && <OfflinePrefetch />;
}
