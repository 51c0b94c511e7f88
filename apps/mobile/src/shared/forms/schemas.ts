import type { TFunction } from 'i18next';
import { z, type ZodString } from 'zod/v3';

/** The API's limits for a subject or a name, and for a message or a comment. */
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;

export function createOptionalTextSchema(t: TFunction, limit: number): ZodString {
  return z.string().trim().max(limit, t('common.errors.tooLong', { limit }));
}

export function createRequiredTextSchema(t: TFunction, limit: number): ZodString {
  return createOptionalTextSchema(t, limit).min(1, t('common.errors.required'));
}
