import type { TFunction } from 'i18next';
import { z, type ZodString } from 'zod/v3';

const MIN_PASSWORD_LENGTH = 8;

/** Catches only slips of the finger. The server decides what an address is, Cyrillic domains included. */
export function createEmailSchema(t: TFunction): ZodString {
  return z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^\S+@\S+\.\S+$/, t('auth.emailInvalid'));
}

export function createPasswordSchema(t: TFunction, isNew: boolean): ZodString {
  return isNew
    ? z.string().min(MIN_PASSWORD_LENGTH, t('auth.passwordTooShort'))
    : z.string().min(1, t('auth.passwordRequired'));
}
