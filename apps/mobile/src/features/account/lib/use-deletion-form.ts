import { zodResolver } from '@hookform/resolvers/zod';
import type { AccountDeletion } from '@kalitka/api-types';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';
import { createStore } from '@/shared/lib/store';
import { endSession } from '@/shared/session/session';

import { deleteAccount } from '../services/account-api';

/** Carries the result to Sign in, because the deletion closes the screen that asked for it. */
export const isAccountDeletedStore = createStore(false);

export function useDeletionForm(): FormSubmit & { form: UseFormReturn<AccountDeletion> } {
  const { t } = useLocale();
  const form = useForm<AccountDeletion>({
    resolver: zodResolver(z.object({ password: z.string().min(1, t('auth.passwordRequired')) })),
    defaultValues: { password: '' },
    mode: 'onChange',
  });
  const formSubmit = useFormSubmit(form, async (request) => {
    await deleteAccount(request);
    isAccountDeletedStore.set(true);
    await endSession();
  });
  return { form, ...formSubmit };
}
