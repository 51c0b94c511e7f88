import { buildReading } from '@test/meter-fixtures';

import { sumByMonth } from './monthly-consumption';

const readings = [
  buildReading({ date: '2026-01-10', status: 'sent', consumption: '14' }),
  buildReading({ date: '2025-12-25', consumption: '0.2' }),
  buildReading({ date: '2025-12-01', consumption: '0.1' }),
  buildReading({ date: '2025-10-31', consumption: '50' }),
];

it('sums accepted readings by month, and leaves a month without one empty', () => {
  expect(sumByMonth(readings, false).slice(-3)).toEqual([
    { month: '2025-10-01', thousandths: 50_000 },
    { month: '2025-11-01', thousandths: undefined },
    { month: '2025-12-01', thousandths: 300 },
  ]);
});

it('omits the months that may continue on the next page', () => {
  expect(sumByMonth(readings, true).map(({ month }) => month)).toEqual([
    '2025-11-01',
    '2025-12-01',
  ]);
});

it('has no months for a meter with only its starting reading', () => {
  expect(sumByMonth([buildReading()], false)).toEqual([]);
});
