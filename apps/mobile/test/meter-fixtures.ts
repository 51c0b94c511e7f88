import type { Meter, Reading } from '@kalitka/api-types';

import { getDateAtOffset } from '@/shared/format/dates';

import { association } from './fixtures';
import { mockJson } from './mock-server';

const MINUTES_PER_DAY = 24 * 60;

/** The association's date, `dayCount` days ago. */
export function getPastDate(dayCount: number) {
  return getDateAtOffset(association.utcOffsetMinutes - dayCount * MINUTES_PER_DAY);
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  const date = overrides.date ?? getPastDate(20);
  return {
    id: `reading-${date}`,
    meterId: 'meter-1',
    value: '1520',
    date,
    status: 'accepted',
    submittedAt: `${date}T09:00:00Z`,
    ...overrides,
  };
}

/** By default, a day register whose last accepted reading is 1520. */
export function buildMeter(overrides: Partial<Meter> = {}): Meter {
  return {
    id: 'meter-1',
    plotId: 'plot-12',
    type: 'electricity_day',
    serial: '04418273',
    archived: false,
    lastAcceptedReading: buildReading(),
    latestReading: buildReading(),
    ...overrides,
  };
}

/** Serves one meter. The default history shows a consumption of 100 a month. */
export function mockMeter(
  overrides: Partial<Meter> = {},
  history = [
    buildReading({ consumption: '100' }),
    buildReading({ value: '1420', date: getPastDate(50) }),
  ],
) {
  mockJson('get', '/meters', { items: [buildMeter(overrides)] });
  mockJson('get', '/readings', { items: history });
}
