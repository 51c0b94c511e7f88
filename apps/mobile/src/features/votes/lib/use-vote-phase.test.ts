import { buildVote, getTimeInDays } from '@test/community-fixtures';
import { act, renderHook } from '@testing-library/react-native';

import { useVotePhase } from './use-vote-phase';

const MS_PER_DAY = 86_400_000;

function renderPhase(opensInDays: number, closesInDays: number) {
  const vote = buildVote({
    opensAt: getTimeInDays(opensInDays),
    closesAt: getTimeInDays(closesInDays),
  });
  return renderHook(() => useVotePhase(vote)).result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('opens when the opening time passes', () => {
  const phase = renderPhase(10_000 / MS_PER_DAY, 5);
  expect(phase.current).toBe('upcoming');

  act(() => jest.advanceTimersByTime(10_000));

  expect(phase.current).toBe('open');
});

it('ends when the closing time passes', () => {
  const phase = renderPhase(-1, 10_000 / MS_PER_DAY);
  expect(phase.current).toBe('open');

  act(() => jest.advanceTimersByTime(10_000));

  expect(phase.current).toBe('ended');
});

it('ends within a minute after the phone has slept through the closing time', () => {
  const phase = renderPhase(-1, 5);
  jest.setSystemTime(Date.now() + 6 * MS_PER_DAY);

  act(() => jest.advanceTimersByTime(60_000));

  expect(phase.current).toBe('ended');
});
