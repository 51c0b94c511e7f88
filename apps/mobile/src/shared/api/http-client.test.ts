import { API_URL, mockJson, mockRoute } from '@test/mock-server';
import { testSession } from '@test/render-app';
import { delay, HttpResponse } from 'msw';

import { i18n } from '@/shared/i18n/i18n';
import { sessionStore, startSession } from '@/shared/session/session';

import { getJson, httpClient } from './http-client';
import { describeError } from './request-error';

beforeEach(async () => {
  httpClient.defaults.baseURL = API_URL;
  await startSession(testSession);
});

it('sends the token and the language', async () => {
  const requests = mockJson('get', '/me', {});
  await i18n.changeLanguage('ru');

  await getJson('/me');

  expect(Object.fromEntries(requests[0].headers)).toMatchObject({
    authorization: 'Bearer test-token',
    'accept-language': 'ru',
  });
});

it('reports a timeout with "Try again"', async () => {
  mockRoute('get', '/me', () => delay('infinite'));

  const error = await httpClient.get('/me', { timeout: 20 }).catch((failure) => failure);

  expect(describeError(error)).toBe('The server did not answer. Try again');
});

it("treats a captive portal's page as no connection", async () => {
  mockRoute('get', '/me', () => HttpResponse.html('<h1>Top up your balance</h1>'));

  await expect(getJson('/me')).rejects.toMatchObject({ kind: 'connection' });
});

it('keeps the session when a 401 answers an earlier one', async () => {
  mockRoute('get', '/me', async () => {
    await startSession({ ...testSession, token: 'new-token' });
    return HttpResponse.json({ code: 'unauthenticated', message: '' }, { status: 401 });
  });

  await expect(getJson('/me')).rejects.toMatchObject({ status: 401 });

  expect(sessionStore.get()?.token).toBe('new-token');
});
