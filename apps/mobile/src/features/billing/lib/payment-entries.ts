import type { Payment, YearTotal } from '@kalitka/api-types';

export type PaymentEntry = {
  id: string;
  payment: Payment;
  /** Set on the first payment of each year, which the year's heading precedes. */
  yearTotal: YearTotal | undefined;
  isLastOfYear: boolean;
};

const getYear = (payment: Payment | undefined): number | undefined =>
  payment && Number(payment.date.slice(0, 4));

export function groupPaymentsByYear(payments: Payment[], yearTotals: YearTotal[]): PaymentEntry[] {
  return payments.map((payment, index) => {
    const year = getYear(payment);
    const isFirstOfYear = year !== getYear(payments[index - 1]);
    return {
      id: payment.id,
      payment,
      yearTotal: isFirstOfYear ? yearTotals.find((total) => total.year === year) : undefined,
      isLastOfYear: year !== getYear(payments[index + 1]),
    };
  });
}
