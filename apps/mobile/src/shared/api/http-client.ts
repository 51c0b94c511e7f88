import type { Error as ErrorBody } from '@kalitka/api-types';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, create, isAxiosError } from 'axios';

import { getLanguage } from '@/shared/i18n/i18n';
import { expireSession, sessionStore } from '@/shared/session/session';

import { RequestError } from './request-error';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every failure rejects with a RequestError. The base URL is set at startup. */
export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

httpClient.interceptors.request.use((config) => {
  // Failing at once, rather than queueing, means that a write is never sent later by itself.
  if (!onlineManager.isOnline()) throw new RequestError('connection');
  config.headers.set('Accept-Language', getLanguage());
  if (!config.headers.has('Authorization')) config.headers.set('Authorization', getAuthorization());
  return config;
});

httpClient.interceptors.response.use(
  (response) => {
    // A captive portal or an unpaid mobile plan answers 200 with a page of its own.
    if (typeof response.data === 'string' && response.data) throw new RequestError('connection');
    return response;
  },
  async (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (!error.response) {
      throw new RequestError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'connection');
    }
    const requestError = convertResponse(error.response);
    // A late answer to an earlier session must not end the current one.
    const isCurrentSession = error.config?.headers.get('Authorization') === getAuthorization();
    if (requestError.body?.code === 'unauthenticated' && isCurrentSession) await expireSession();
    throw requestError;
  },
);

function getAuthorization(): string | undefined {
  const session = sessionStore.get();
  return session ? `Bearer ${session.token}` : undefined;
}

function convertResponse({ status, data }: AxiosResponse<ErrorBody | undefined>): RequestError {
  return status < 500 && data?.code
    ? new RequestError('refused', status, data)
    : new RequestError('server', status);
}

export async function getJson<Body>(path: string, params?: object): Promise<Body> {
  return (await httpClient.get<Body>(path, { params })).data;
}

export async function postJson<Body = void>(path: string, request?: object): Promise<Body> {
  return (await httpClient.post<Body>(path, request)).data;
}
