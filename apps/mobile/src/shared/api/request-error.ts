import type { Error as ErrorBody } from '@kalitka/api-types';

import { i18n } from '@/shared/i18n/i18n';

/** `refused` is a 4xx, which carries the server's message; `server` is any other bad answer. */
export type RequestErrorKind = 'connection' | 'timeout' | 'refused' | 'server';

export class RequestError extends Error {
  constructor(
    readonly kind: RequestErrorKind,
    readonly status?: number,
    readonly body?: ErrorBody,
  ) {
    super(`Request failed: kind ${kind}, status ${status}, code ${body?.code}`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.body?.code === code;
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof RequestError && (error.kind === 'connection' || error.kind === 'timeout');
}

/** Whether the record is deleted or no longer the member's, so that a cached copy must not show. */
export function isRecordGone(error: unknown): boolean {
  return hasErrorCode(error, 'not_found');
}

/** The text that the member sees for any failure. */
export function describeError(error: unknown): string {
  if (!(error instanceof RequestError)) return i18n.t('common.errors.unexpected');
  if (error.kind === 'refused') return error.body?.message ?? i18n.t('common.errors.unexpected');
  return i18n.t(`common.errors.${error.kind}`);
}
