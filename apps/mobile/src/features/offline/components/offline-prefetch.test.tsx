import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Accrual } from '@kalitka/api-types';
import { buildAccrual } from '@test/fixtures';
import { mockMeter } from '@test/meter-fixtures';
import { mockJson, mockNetworkError, mockRoute } from '@test/mock-server';
import { MockSocket } from '@test/mock-socket';
import {
  pressButton,
  renderApp,
  renderSignedInApp,
  testSession,
  waitForSavedCache,
} from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { getAccountKey } from '@/shared/session/session';

import { MAX_CONCURRENT_REQUESTS } from '../lib/prefetch-queue';

const WINTER_MS = 180 * 24 * 60 * 60_000;
const cacheKey = getAccountKey(testSession, 'cache');

function mockAccruals(accruals: Accrual[], beforeResponse?: () => Promise<unknown>) {
  mockJson('get', '/accruals', { items: accruals });
  return mockRoute('get', '/accruals/:id/breakdown', async ({ url }) => {
    await beforeResponse?.();
    const accrual = accruals.find(({ id }) => url.pathname === `/accruals/${id}/breakdown`);
    return HttpResponse.json({ accrual, penalties: [], allocations: [], outstandingKop: 245000 });
  });
}

function buildAccruals(count: number) {
  return Array.from({ length: count }, (_, index) => buildAccrual({ id: `accrual-${index}` }));
}

/** Breakdowns are the last in the queue. */
async function prefetchAndQuit() {
  mockMeter();
  await renderSignedInApp();
  await waitForSavedCache('"breakdown"');
  await waitForSavedCache('"1420"');
  await screen.unmountAsync();
}

async function startOfflineMonthsLater(url: string) {
  const savedCache = (await AsyncStorage.getItem(cacheKey)) ?? '';
  const agedCache = savedCache.replace(/(?<="(timestamp|dataUpdatedAt)":)\d+/g, (time) =>
    String(Number(time) - WINTER_MS),
  );
  await AsyncStorage.setItem(cacheKey, agedCache);
  jest.mocked(NetInfo.addEventListener).mockImplementationOnce((listener) => {
    listener({ isConnected: false } as NetInfoState);
    return () => undefined;
  });
  mockNetworkError('get', '/*');
  await renderApp(url);
}

it('opens Home under the banner and draws the code, months later and without a network', async () => {
  await prefetchAndQuit();

  await startOfflineMonthsLater('/');

  expect(await screen.findByText(/^Offline · saved at \d\d:\d\d, \d+ \w+/)).toBeOnTheScreen();
  await pressButton('Pay');
  expect(await screen.findByRole('img', { name: /Payment QR code/ })).toBeOnTheScreen();
});

it.each([
  ['/accruals/accrual-1', 'Fixed sum for a plot'],
  ['/accruals?plotId=plot-12', 'Road repair'],
  ['/meters/meter-1', '1,420 kWh'],
])('opens %s offline although it was never visited', async (url, expectedText) => {
  await prefetchAndQuit();

  await startOfflineMonthsLater(url);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the debt on a cold start before any answer, and asks in one parallel round', async () => {
  await prefetchAndQuit();
  const requests = mockRoute('get', '/*', () => new Promise(() => undefined));

  await renderApp();

  expect(await screen.findByText('2,450.00 ₽')).toBeOnTheScreen();
  await waitFor(() =>
    expect(requests.map(({ url }) => url.pathname)).toEqual(
      expect.arrayContaining(['/me', '/plots', '/accruals', '/meters', '/votes']),
    ),
  );
});

it('bounds the number of breakdowns in flight', async () => {
  const inFlightCounts: number[] = [];
  let inFlightCount = 0;
  mockAccruals(buildAccruals(8), async () => {
    inFlightCounts.push(++inFlightCount);
    await new Promise((resolve) => setTimeout(resolve, 20));
    inFlightCount--;
  });

  await renderSignedInApp();

  await waitFor(() => expect(inFlightCounts).toHaveLength(8));
  expect(Math.max(...inFlightCounts)).toBeLessThanOrEqual(MAX_CONCURRENT_REQUESTS);
});

it('refetches only the breakdown whose accrual has changed', async () => {
  const unchanged = buildAccrual({ id: 'unchanged' });
  mockAccruals([unchanged, buildAccrual({ id: 'changed' })]);
  await renderSignedInApp();
  await waitForSavedCache('"breakdown","unchanged"');
  await waitForSavedCache('"breakdown","changed"');
  const requests = mockAccruals([unchanged, buildAccrual({ id: 'changed', paidKop: 100 })]);

  MockSocket.getLatest()?.emit({ type: 'resource.changed', resource: 'accruals' });

  await waitFor(() => expect(requests).not.toHaveLength(0));
  expect(requests.map(({ url }) => url.pathname)).toEqual(['/accruals/changed/breakdown']);
});

it('resumes a queue that a lost link has interrupted', async () => {
  const failedRequests = mockNetworkError('get', '/accruals/:id/breakdown');
  await renderSignedInApp();
  await waitFor(() => expect(failedRequests.length).toBeGreaterThanOrEqual(2));
  mockAccruals([buildAccrual()]);

  MockSocket.getLatest()?.emit({ type: 'resource.changed', resource: 'me' });

  await waitForSavedCache('"breakdown"');
});
