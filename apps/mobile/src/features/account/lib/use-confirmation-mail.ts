import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { playFailureFeedback, playSuccessFeedback } from '@/shared/lib/haptics';

import { resendConfirmation } from '../services/account-api';

export function useConfirmationMail(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: resendConfirmation,
    onSuccess: playSuccessFeedback,
    onError: playFailureFeedback,
  });
}
