import type { Accrual, Plot } from '@kalitka/api-types';

export type DebtSummary = {
  debtKop: number;
  overdueKop: number;
  advanceKop: number;
  overpaidKop: number;
};

/** One plot's overpayment never hides another's debt, so each is summed separately. */
export function summarizeDebts(plots: Plot[]): DebtSummary {
  const sum = (getKop: (plot: Plot) => number): number =>
    plots.reduce((total, plot) => total + getKop(plot), 0);
  return {
    debtKop: sum((plot) => Math.max(plot.debtKop, 0)),
    overpaidKop: sum((plot) => Math.max(-plot.debtKop, 0)),
    overdueKop: sum((plot) => plot.overdueKop),
    advanceKop: sum((plot) => plot.advanceKop),
  };
}

/** What is worth paying on one accrual: a recalculation elsewhere on the plot reduces it. */
export function getPayableKop(accrual: Accrual, plot: Plot): number {
  return Math.max(Math.min(accrual.outstandingKop, plot.debtKop), 0);
}

export type AccrualStatus =
  'recalculation' | 'overpaid' | 'paid' | 'overdue' | 'partlyPaid' | 'unpaid';

export function getAccrualStatus(
  accrual: Accrual,
  plot: Plot | undefined,
  today: string,
): AccrualStatus {
  if (accrual.amountKop < 0) return 'recalculation';
  if (accrual.outstandingKop < 0) return 'overpaid';
  if (accrual.outstandingKop === 0) return 'paid';
  if (accrual.dueDate < today && plot?.overdueKop !== 0) return 'overdue';
  return accrual.paidKop > 0 ? 'partlyPaid' : 'unpaid';
}
