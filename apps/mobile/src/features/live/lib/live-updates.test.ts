import { focusManager } from '@tanstack/react-query';
import { buildPlot } from '@test/fixtures';
import { mockJson } from '@test/mock-server';
import { MockSocket } from '@test/mock-socket';
import { renderApp, renderSignedInApp, waitForSavedCache } from '@test/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/shared/api/query-client';

const NEW_DEBT = '9,000.00 ₽';

const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
const raiseDebt = () => mockJson('get', '/plots', { items: [buildPlot({ debtKop: 900000 })] });

async function openHome() {
  await renderSignedInApp();
  await screen.findByText('2,450.00 ₽');
  await waitUntilIdle();
}

it('shows a new accrual in the debt by itself', async () => {
  await openHome();
  raiseDebt();

  MockSocket.getLatest().emit({ type: 'accrual.created', id: 'accrual-2' });

  expect(await screen.findByText(NEW_DEBT)).toBeOnTheScreen();
});

it('refetches once for a burst of events', async () => {
  await openHome();
  const requests = raiseDebt();

  for (let index = 0; index < 50; index += 1)
    MockSocket.getLatest().emit({ type: 'resource.changed', resource: 'payments' });

  await screen.findByText(NEW_DEBT);
  await waitUntilIdle();
  expect(requests).toHaveLength(1);
});

it('refetches after a reconnect', async () => {
  await openHome();
  raiseDebt();

  MockSocket.getLatest().closeFromServer(1012);

  expect(await screen.findByText(NEW_DEBT)).toBeOnTheScreen();
});

it('refetches on return to the foreground, even if the socket stays down', async () => {
  await openHome();
  focusManager.setFocused(false);
  MockSocket.isAnswering = false;
  raiseDebt();

  focusManager.setFocused(true);

  expect(await screen.findByText(NEW_DEBT)).toBeOnTheScreen();
});

it('refreshes on a pull while the socket is down', async () => {
  await openHome();
  MockSocket.isAnswering = false;
  MockSocket.getLatest().closeFromServer(1006);
  raiseDebt();

  await act(async () => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());

  expect(await screen.findByText(NEW_DEBT)).toBeOnTheScreen();
});

it('requests the debt once on a cold start with a cache', async () => {
  await openHome();
  await waitForSavedCache('debtKop');
  await screen.unmountAsync();
  const requests = raiseDebt();

  await renderApp();

  await screen.findByText(NEW_DEBT);
  await waitUntilIdle();
  expect(requests).toHaveLength(1);
});

it('returns to Sign in when the server revokes the session', async () => {
  await openHome();

  await act(async () => MockSocket.getLatest().closeFromServer(4401));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
