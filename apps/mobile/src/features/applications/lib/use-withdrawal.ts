import type { Application } from '@kalitka/api-types';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { withdrawApplication } from '../services/applications-api';
import { findLatestJoinApplication } from './current-applications';
import { applicationsQuery } from './queries';

/** Withdraws a pending application. An applicant is left at the search. */
export function useWithdrawal({
  id: applicationId,
  kind,
}: Application): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const { queryKey } = applicationsQuery;
  return useMutation({
    mutationFn: () => withdrawApplication(applicationId),
    onSuccess: () => {
      const remaining = queryClient.setQueryData(queryKey, (applications = []) =>
        applications.filter(({ id }) => id !== applicationId),
      );
      // The start screen shows an earlier rejection instead of the search.
      if (kind === 'join' && findLatestJoinApplication(remaining)?.status === 'rejected') {
        router.navigate('/find-association');
      }
    },
    // After a refusal, this loads the board's decision.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
