import type { Accrual } from '@kalitka/api-types';

import { truncateText } from '@/shared/format/text';

import { MAX_PURPOSE_LENGTH, sanitizeValue } from './payment-payload';

// A purpose is always Russian, because the treasurer reads it.

type Period = Pick<Accrual, 'period' | 'periodKind'>;

const monthCounts = { month: 1, quarter: 3, year: 12 };

/** Only the item name is shortened; the plot number and the period always stay whole. */
export function buildAccrualPurpose(
  plotNumber: string,
  accrual: Period & Pick<Accrual, 'item'>,
): string {
  const prefix = `${formatPlot(plotNumber)}, `;
  const suffix = ` за ${formatPeriodRange([accrual])}`;
  const item = truncateText(
    sanitizeValue(accrual.item),
    MAX_PURPOSE_LENGTH - prefix.length - suffix.length,
  );
  return `${prefix}${item.trim()}${suffix}`;
}

/** `unsettledPeriods` is empty when the accruals could not be loaded. */
export function buildDebtPurpose(
  plotNumber: string,
  unsettledPeriods: Period[],
  today: string,
): string {
  return unsettledPeriods.length > 0
    ? `${formatPlot(plotNumber)}, взносы за ${formatPeriodRange(unsettledPeriods)}`
    : `${formatPlot(plotNumber)}, задолженность на ${formatMonth(today)}`;
}

export function buildAdvancePurpose(plotNumber: string, today: string): string {
  return `${formatPlot(plotNumber)}, аванс за ${formatMonth(today)}`;
}

function formatPlot(plotNumber: string): string {
  return `Участок ${sanitizeValue(plotNumber)}`;
}

/** "10.2026", "10.2026-12.2026" or, for whole years, "2026". */
function formatPeriodRange(periods: Period[]): string {
  const months = periods
    .flatMap((period) => [period.period.slice(0, 7), getLastMonth(period)])
    .sort();
  const isAnnual = periods.every(({ periodKind }) => periodKind === 'year');
  const labels = months.map((month) => (isAnnual ? month.slice(0, 4) : formatMonth(month)));
  return [...new Set([labels[0], labels[labels.length - 1]])].join('-');
}

/** A period starts on its first month and never crosses a year. */
function getLastMonth({ period, periodKind }: Period): string {
  const month = Number(period.slice(5, 7)) + monthCounts[periodKind] - 1;
  return `${period.slice(0, 4)}-${String(month).padStart(2, '0')}`;
}

function formatMonth(date: string): string {
  return `${date.slice(5, 7)}.${date.slice(0, 4)}`;
}
