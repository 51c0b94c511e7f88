import type { Application } from '@kalitka/api-types';
import { useEffect } from 'react';

import { useAccount } from '@/features/account';

import { findLatestJoinApplication } from './current-applications';

/** Returns the application whose status the applicant sees, or undefined to start at the search. */
export function useShownApplication(
  applications: Application[] | undefined,
): Application | undefined {
  const { data: account, dataUpdatedAt, refetch } = useAccount();
  const application = findLatestJoinApplication(applications);
  const approvedAt = application?.status === 'approved' ? application.decidedAt : undefined;

  // The account's status is what opens Home.
  useEffect(() => {
    if (approvedAt) void refetch();
  }, [approvedAt, refetch]);

  if (!approvedAt) return application;
  // An account that was loaded after the approval and is still an applicant's has left the register.
  const isAccountOutdated = account !== undefined && dataUpdatedAt < Date.parse(approvedAt);
  return isAccountOutdated ? application : undefined;
}
