import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { type FormSubmit, useFormSubmit } from '@/shared/forms/use-form-submit';
import { useLocale } from '@/shared/i18n/use-locale';
import { startSession } from '@/shared/session/session';

import { signIn, signUp } from '../services/auth-api';
import { createEmailSchema, createPasswordSchema } from './credentials-schema';

type Credentials = { email: string; password: string };

export type CredentialsForm = FormSubmit & { form: UseFormReturn<Credentials> };

export function useCredentialsForm(mode: 'signIn' | 'signUp'): CredentialsForm {
  const { t } = useLocale();
  const schema = z.object({
    email: createEmailSchema(t),
    password: createPasswordSchema(t, mode === 'signUp'),
  });
  const form = useForm<Credentials>({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const formSubmit = useFormSubmit(form, async (credentials) => {
    const session = await (mode === 'signUp' ? signUp(credentials) : signIn(credentials));
    await startSession({ ...session, email: credentials.email });
  });
  return { form, ...formSubmit };
}
