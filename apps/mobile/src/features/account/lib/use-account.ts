import type { Account } from '@kalitka/api-types';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getDateAtOffset } from '@/shared/format/dates';
import { useSession } from '@/shared/session/session';

import { fetchAccount } from '../services/account-api';

export const accountQuery = queryOptions({ queryKey: ['me'], queryFn: fetchAccount });

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ ...accountQuery, enabled: useSession() !== null });
}

/** Today in the association's time zone, or in the phone's until the account has loaded. */
export function useToday(): string {
  const association = useAccount().data?.association;
  return getDateAtOffset(association?.utcOffsetMinutes ?? -new Date().getTimezoneOffset());
}
