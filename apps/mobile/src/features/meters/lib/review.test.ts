import type { Meter } from '@kalitka/api-types';
import { buildMeter, buildReading, getPastDate } from '@test/meter-fixtures';

import { createReview } from './review';

type Scenario = Partial<Meter> & { lastValue?: string; dayCount?: number; monthlyUse?: string };

/** Reviews `value` for a meter last read `dayCount` days ago. Without `monthlyUse` it has no history. */
function reviewValue(
  value: string,
  { lastValue = '1520', dayCount = 30, monthlyUse, ...overrides }: Scenario,
) {
  const last = buildReading({
    value: lastValue,
    date: getPastDate(dayCount),
    consumption: monthlyUse,
  });
  return createReview({
    value,
    meter: buildMeter({ lastAcceptedReading: last, latestReading: last, ...overrides }),
    history: monthlyUse ? [last, buildReading({ date: getPastDate(dayCount + 30) })] : [],
    today: getPastDate(0),
  });
}

it.each<[string, string, Scenario]>([
  ['a usual month', '1534', { monthlyUse: '100' }],
  ['an unchanged winter reading', '1520', { monthlyUse: '100' }],
  ['the first summer month after an idle winter', '1770', { monthlyUse: '0' }],
  ['half a year in one reading', '2400', { monthlyUse: '100', dayCount: 180 }],
  ['the usual month of a heated house', '3400', { monthlyUse: '1500' }],
  ['a modest value without a history', '1900', {}],
  ['the first use of a new meter', '12', { lastValue: '0' }],
])('asks nothing about %s', (_, value, scenario) => {
  expect(reviewValue(value, scenario)).toBeUndefined();
});

it.each<[string, string, Scenario]>([
  ['an extra digit', '15340', { monthlyUse: '100' }],
  ['a wrong digit', '2534', { monthlyUse: '100' }],
  ['an extra digit without a history', '15340', {}],
  ['an extra digit after years without a reading', '15340', { monthlyUse: '400', dayCount: 1500 }],
  [
    'an extra digit in a small value after the winter',
    '1340',
    { lastValue: '120', monthlyUse: '150', dayCount: 240 },
  ],
  ['a missing decimal point', '863', { type: 'water', lastValue: '84.215', monthlyUse: '20' }],
])('warns about %s', (_, value, scenario) => {
  expect(reviewValue(value, scenario)?.warning).toBe('implausible');
});

it('asks to check a value that has nothing to be compared with', () => {
  expect(reviewValue('15340', { lastAcceptedReading: undefined })?.warning).toBe('first');
});

it("names today's sent reading as the one to be replaced", () => {
  const latestReading = buildReading({ status: 'sent', date: getPastDate(0) });
  expect(reviewValue('1534', { latestReading })?.replacedReading).toBe(latestReading);
});

it.each([
  ['sent', 1],
  ['rejected', 0],
] as const)('does not replace a %s reading from %i days ago', (status, dayCount) => {
  const latestReading = buildReading({ status, date: getPastDate(dayCount) });
  expect(reviewValue('1534', { latestReading })).toBeUndefined();
});
