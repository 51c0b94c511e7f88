import type { Plot } from '@kalitka/api-types';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useToday } from '@/features/account';
import { createOutstandingAccrualsQuery, getPayableKop } from '@/features/billing';
import { formatEditableAmount, removeGrouping } from '@/shared/format/numbers';
import { useLocale } from '@/shared/i18n/use-locale';

import { parseAmount } from './parse-amount';
import { buildAccrualPurpose, buildAdvancePurpose, buildDebtPurpose } from './payment-purpose';

export type PaymentForm = {
  amountText: string;
  setAmountText: (text: string) => void;
  amountError: string | undefined;
  /** Undefined while the amount is empty or invalid. */
  amountKop: number | undefined;
  /** Undefined while the accruals that it names are loading. */
  purpose: string | undefined;
};

/** The amount follows the debt, or the accrual named by `accrualId`, until the member types one. */
export function usePaymentForm(plot: Plot, accrualId: string | undefined): PaymentForm {
  const { t, language } = useLocale();
  const today = useToday();
  const outstanding = useQuery(createOutstandingAccrualsQuery(plot.id));
  const [typedAmount, setTypedAmount] = useState<string>();

  const unsettledAccruals =
    outstanding.data?.filter(({ outstandingKop }) => outstandingKop > 0) ?? [];
  const accrual = unsettledAccruals.find(({ id }) => id === accrualId);
  // A member who came to pay one accrual is never offered the whole debt in its place.
  const accrualKop = accrual ? getPayableKop(accrual, plot) : 0;
  const defaultKop = accrualId ? accrualKop : plot.debtKop;
  const amountText =
    typedAmount ?? (defaultKop > 0 ? formatEditableAmount(defaultKop, language) : '');
  const { amountKop, error } = parseAmount(amountText);

  function buildPurpose(): string {
    if (accrual) return buildAccrualPurpose(plot.number, accrual);
    if (plot.debtKop > 0) return buildDebtPurpose(plot.number, unsettledAccruals, today);
    return buildAdvancePurpose(plot.number, today);
  }

  return {
    amountText,
    setAmountText: (text) => setTypedAmount(removeGrouping(text)),
    amountError: error && amountText.trim() ? t(`pay.amountErrors.${error}`) : undefined,
    amountKop,
    purpose: outstanding.isPending ? undefined : buildPurpose(),
  };
}
