import { zodResolver } from '@hookform/resolvers/zod';
import type { PasswordResetRequest } from '@kalitka/api-types';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';

import { requestPasswordReset } from '../services/auth-api';
import { createEmailSchema } from './credentials-schema';

export function useResetRequestForm(
  initialEmail: string,
  onSent: (email: string) => void,
): FormSubmit & { form: UseFormReturn<PasswordResetRequest> } {
  const { t } = useLocale();
  const form = useForm<PasswordResetRequest>({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email: initialEmail },
  });
  const formSubmit = useFormSubmit(form, async (request) => {
    await requestPasswordReset(request);
    onSent(request.email);
  });
  return { form, ...formSubmit };
}
