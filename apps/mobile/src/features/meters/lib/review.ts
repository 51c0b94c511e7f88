import type { Meter, Reading } from '@kalitka/api-types';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { convertToThousandths, subtractValues, THOUSANDTHS_PER_UNIT } from './reading-value';

const DAYS_PER_MONTH = 30;
/** A plot is used for about half a year, so a longer gap explains no more consumption. */
const MAX_ACTIVE_MONTHS = 6;
/** How many times the busiest month's rate is still plausible. */
const PEAK_TOLERANCE = 2;
/** A summer month at a plot, in m³ and kWh. It stands in for a missing history, and less is never questioned. */
const TYPICAL_MONTHLY_UNITS = { water: 15, electricity: 300 };

/** What the member confirms before a value is sent. */
export type Review = {
  value: string;
  /** `first` is a meter with no accepted reading to compare with. */
  warning: 'implausible' | 'first' | undefined;
  consumption: string | undefined;
  replacedReading: Reading | undefined;
};

type ReviewInput = {
  /** Not lower than the last accepted value. */
  value: string;
  meter: Meter;
  /** Newest first; empty if it has not loaded. */
  history: Reading[];
  today: string;
};

/** Returns undefined for a value that can be sent without a question. */
export function createReview(input: ReviewInput): Review | undefined {
  const { value, meter, today } = input;
  const { latestReading, lastAcceptedReading } = meter;
  const isReplacement = latestReading?.status === 'sent' && latestReading.date === today;
  const warning = findWarning(input);
  if (!warning && !isReplacement) return undefined;
  return {
    value,
    warning,
    consumption: lastAcceptedReading && subtractValues(value, lastAcceptedReading.value),
    replacedReading: isReplacement ? latestReading : undefined,
  };
}

function findWarning({ value, meter, history, today }: ReviewInput): Review['warning'] {
  const previous = meter.lastAcceptedReading;
  if (!previous) return 'first';
  const thousandths = convertToThousandths(value);
  const previousThousandths = convertToThousandths(previous.value);
  const typicalMonthly =
    TYPICAL_MONTHLY_UNITS[meter.type === 'water' ? 'water' : 'electricity'] * THOUSANDTHS_PER_UNIT;
  const peakMonthly = findPeakMonthly(history) ?? typicalMonthly;
  const monthCount = Math.min(countMonths(previous.date, today), MAX_ACTIVE_MONTHS);
  // If a tenth of the value would be a valid reading too, it may have an extra digit.
  const tolerance = thousandths / 10 >= previousThousandths ? 1 : PEAK_TOLERANCE;
  const limit = Math.max(peakMonthly * monthCount * tolerance, typicalMonthly);
  return thousandths - previousThousandths > limit ? 'implausible' : undefined;
}

/** The highest monthly rate between two accepted readings, in thousandths. */
function findPeakMonthly(history: Reading[]): number | undefined {
  const accepted = history.filter((reading) => reading.status === 'accepted');
  const rates = accepted.flatMap(({ consumption, date }, index) => {
    const earlier = accepted[index + 1];
    if (!earlier || consumption === undefined) return [];
    return convertToThousandths(consumption) / countMonths(earlier.date, date);
  });
  return rates.length > 0 ? Math.max(...rates) : undefined;
}

/** At least 1: a month's consumption can fall on a single weekend. */
function countMonths(from: string, to: string): number {
  return Math.max(differenceInCalendarDays(parseISO(to), parseISO(from)) / DAYS_PER_MONTH, 1);
}
