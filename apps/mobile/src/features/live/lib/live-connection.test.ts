import { MockSocket } from '@test/mock-socket';

import { getRetryDelayMs, LiveConnection } from './live-connection';

const timing = {
  firstRetryMs: 1000,
  maxRetryMs: 30_000,
  pingAfterMs: 30_000,
  answerTimeoutMs: 15_000,
};
const handlers = { onReady: jest.fn(), onEvent: jest.fn(), onUnauthorized: jest.fn() };
let connection: LiveConnection;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick'] });
  connection = new LiveConnection({
    url: 'ws://api.test/ws',
    token: 'secret',
    timing,
    ...handlers,
  });
  connection.open();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  connection.close();
  jest.useRealTimers();
});

it('authenticates in its first frame', () => {
  expect(MockSocket.getLatest().sentFrames).toEqual([{ type: 'auth', token: 'secret' }]);
});

it('delivers the events that the server emits on a timer', async () => {
  const events = (
    ['message.created', 'vote.changed', 'accrual.created', 'application.changed'] as const
  ).map((type) => ({ type }));

  void MockSocket.getLatest().emitOnTimer(events, 1000);
  await jest.advanceTimersByTimeAsync(4000);

  expect(handlers.onEvent.mock.calls.flat()).toEqual(events);
});

it('reconnects after the server closes, and reports ready again', async () => {
  MockSocket.getLatest().closeFromServer(1012);
  await jest.advanceTimersByTimeAsync(timing.firstRetryMs);

  expect(handlers.onReady).toHaveBeenCalledTimes(2);
});

it('replaces a socket that does not answer a ping', async () => {
  MockSocket.isAnswering = false;

  await jest.advanceTimersByTimeAsync(
    timing.pingAfterMs + timing.answerTimeoutMs + timing.firstRetryMs,
  );

  expect(MockSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it("does not report a ping's answer as a new connection", async () => {
  await jest.advanceTimersByTimeAsync(10 * timing.pingAfterMs);

  expect(handlers.onReady).toHaveBeenCalledTimes(1);
});

it('stops for good when the token is refused', async () => {
  MockSocket.getLatest().closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(10 * timing.maxRetryMs);

  expect(handlers.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(MockSocket.instances).toHaveLength(1);
});

it.each([
  [0, 0, 500],
  [0, 1, 1000],
  [3, 1, 8000],
  [20, 0, 15_000],
  [20, 1, 30_000],
])('after %d failures and a random %d waits %d ms', (failureCount, random, expectedDelayMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(random);

  expect(getRetryDelayMs(failureCount, timing)).toBe(expectedDelayMs);
});
