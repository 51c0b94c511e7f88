import type { Locale } from '@kalitka/api-types';
import { QueryClientProvider } from '@tanstack/react-query';
import { buildAccount } from '@test/fixtures';
import { API_URL, mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import { setOnline, testSession } from '@test/render-app';
import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { httpClient } from '@/shared/api/http-client';
import { queryClient } from '@/shared/api/query-client';
import { i18n } from '@/shared/i18n/i18n';
import { startSession } from '@/shared/session/session';

import { AccountLocaleSync } from './account-locale-sync';

function mockAccountUpdate() {
  return mockRoute('patch', '/me', ({ body }) => HttpResponse.json(buildAccount(body)));
}

function waitUntilIdle() {
  return waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

async function renderWithServerLocale(locale: Locale) {
  mockJson('get', '/me', buildAccount({ locale }));
  httpClient.defaults.baseURL = API_URL;
  await startSession(testSession);
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <AccountLocaleSync />
    </QueryClientProvider>,
  );
  await refreshAccount(locale);
}

async function refreshAccount(locale: Locale) {
  mockJson('get', '/me', buildAccount({ locale }));
  await queryClient.invalidateQueries();
  await waitUntilIdle();
}

it("sends the app's language after signing in to an account in another", async () => {
  const requests = mockAccountUpdate();

  await renderWithServerLocale('ru');

  await waitFor(() => expect(requests).toMatchObject([{ body: { locale: 'en' } }]));
});

it('sends a change made offline once the network returns', async () => {
  const requests = mockAccountUpdate();
  await renderWithServerLocale('en');
  setOnline(false);
  await act(() => i18n.changeLanguage('ru'));

  setOnline(true);

  await waitFor(() => expect(requests).toMatchObject([{ body: { locale: 'ru' } }]));
});

it('retries a failed update after the next refresh', async () => {
  const failedRequests = mockNetworkError('patch', '/me');
  await renderWithServerLocale('ru');
  await waitFor(() => expect(failedRequests).not.toHaveLength(0));
  await waitUntilIdle();
  const requests = mockAccountUpdate();

  await refreshAccount('ru');

  await waitFor(() => expect(requests).toMatchObject([{ body: { locale: 'en' } }]));
});

it("does not overwrite another phone's later change", async () => {
  const requests = mockAccountUpdate();
  await renderWithServerLocale('en');

  await refreshAccount('ru');
  await refreshAccount('ru');

  expect(requests).toHaveLength(0);
});
