import AsyncStorage from '@react-native-async-storage/async-storage';
import { mockJson, mockNetworkError } from '@test/mock-server';
import { renderApp, renderSignedInApp, testSession, waitForSavedCache } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';

import { CACHE_VERSION } from './cache-persistence';
import { endSession, expireSession, getAccountKey, startSession } from './session';

const cacheKey = getAccountKey(testSession, 'cache');
const draftKey = getAccountKey(testSession, 'draft');

async function loadHomeAndQuit() {
  await renderSignedInApp();
  await waitForSavedCache('debtKop');
  await screen.unmountAsync();
}

it('opens Home from the cache when the server does not answer', async () => {
  await loadHomeAndQuit();
  mockNetworkError('get', '/*');

  await renderApp();

  expect(await screen.findByText(/^Could not update · saved at/)).toBeOnTheScreen();
  expect(screen.getByText('2,450.00 ₽')).toBeOnTheScreen();
});

it('keeps the saved data after a failed refresh', async () => {
  await loadHomeAndQuit();
  mockNetworkError('get', '/*');

  await renderApp();

  await waitForSavedCache('"errorUpdateCount":1');
  expect(await AsyncStorage.getItem(cacheKey)).toContain('debtKop');
});

it('clears the token and the cache on a 401, and returns to Sign in', async () => {
  await loadHomeAndQuit();
  mockJson('get', '/*', { code: 'unauthenticated', message: '' }, 401);

  await renderApp();

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['account:owner']));
});

it.each([
  ['corrupt', '{"timestamp":1,'],
  [
    'malformed',
    JSON.stringify({
      timestamp: Date.now(),
      buster: CACHE_VERSION,
      clientState: { queries: [null] },
    }),
  ],
  [
    'outdated',
    JSON.stringify({
      timestamp: Date.now(),
      buster: 'old',
      clientState: {
        queries: [{ queryKey: ['plots'], queryHash: '["plots"]', state: { data: 7 } }],
      },
    }),
  ],
])('drops a cache that is %s', async (_, storedCache) => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await AsyncStorage.multiSet([
    ['session', JSON.stringify(testSession)],
    [cacheKey, storedCache],
  ]);

  await renderApp();

  expect(await screen.findByText('2,450.00 ₽')).toBeOnTheScreen();
});

describe('a draft', () => {
  beforeEach(async () => {
    await startSession(testSession);
    await AsyncStorage.setItem(draftKey, '1534');
  });

  it('outlasts an expired session of the same account', async () => {
    await expireSession();
    await startSession(testSession);

    expect(await AsyncStorage.getItem(draftKey)).toBe('1534');
  });

  it('is deleted when another account signs in', async () => {
    await expireSession();
    await startSession({ ...testSession, email: 'boris@example.com' });

    expect(await AsyncStorage.getItem(draftKey)).toBeNull();
  });

  it('is deleted with everything else on sign-out', async () => {
    await endSession();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
