import type { Reading } from '@kalitka/api-types';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { convertToThousandths } from './reading-value';

const MONTH_COUNT = 12;

export type MonthlyConsumption = {
  /** The month's first day. */
  month: string;
  /** Undefined for a month without an accepted reading. */
  thousandths: number | undefined;
};

/**
 * Sums accepted consumption by the month of its reading, for the year that ends with the newest one,
 * oldest month first. `readings` is newest first. Returns no months if nothing can be summed.
 */
export function sumByMonth(readings: Reading[], hasOlderReadings: boolean): MonthlyConsumption[] {
  const totals = new Map<string, number>();
  for (const { status, consumption, date } of readings) {
    if (status !== 'accepted' || consumption === undefined) continue;
    const month = getMonth(date);
    totals.set(month, (totals.get(month) ?? 0) + convertToThousandths(consumption));
  }
  const [newestMonth] = totals.keys();
  const oldestReading = readings[readings.length - 1];
  if (!newestMonth || !oldestReading) return [];
  return (
    Array.from({ length: MONTH_COUNT }, (_, index) =>
      format(subMonths(parseISO(newestMonth), MONTH_COUNT - 1 - index), 'yyyy-MM-dd'),
    )
      // A month that continues on a page not yet loaded would show too little.
      .filter((month) => !hasOlderReadings || month > getMonth(oldestReading.date))
      .map((month) => ({ month, thousandths: totals.get(month) }))
  );
}

function getMonth(date: string): string {
  return `${date.slice(0, 'yyyy-MM'.length)}-01`;
}
