import type { Account, AccountUpdate } from '@kalitka/api-types';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { updateAccount } from '../services/account-api';
import { accountQuery } from './use-account';

export function useAccountUpdate(): UseMutationResult<Account, Error, AccountUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    // Updates in one scope are sent in order, so the last of several quick changes wins.
    scope: { id: 'me' },
    onSuccess: (updated) => {
      // The response can arrive after a sign-out.
      queryClient.setQueryData(accountQuery.queryKey, (cached) =>
        cached?.id === updated.id ? updated : cached,
      );
    },
  });
}
