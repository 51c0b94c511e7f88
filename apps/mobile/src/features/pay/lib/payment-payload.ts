import type { Association } from '@kalitka/api-types';

import { truncateText } from '@/shared/format/text';

import { MAX_AMOUNT_KOP } from './parse-amount';

export const MAX_PURPOSE_LENGTH = 210;
const MAX_PAYEE_NAME_LENGTH = 160;
const MAX_BANK_NAME_LENGTH = 45;

export type BankDetails = Required<
  Pick<Association, 'payeeName' | 'account' | 'bankName' | 'bic' | 'corrAccount'>
> &
  Pick<Association, 'inn'>;

export type PaymentOrder = BankDetails & { amountKop: number; purpose: string };

/** Returns undefined unless the board has set every field that the code requires. */
export function getBankDetails(association: Association | undefined): BankDetails | undefined {
  const { payeeName, account, bankName, bic, corrAccount, inn } = association ?? {};
  return payeeName && account && bankName && bic && corrAccount
    ? { payeeName, account, bankName, bic, corrAccount, inn }
    : undefined;
}

/** The format has no escaping and a repeated field wins, so text must not hold its separators. */
export function sanitizeValue(text: string): string {
  return text.replace(/[|=\p{Cc}\s]+/gu, ' ').trim();
}

/** Builds the GOST R 56042-2014 payload that Russian banking apps scan. */
export function buildPaymentPayload(order: PaymentOrder): string {
  if (
    !Number.isInteger(order.amountKop) ||
    order.amountKop < 1 ||
    order.amountKop > MAX_AMOUNT_KOP
  ) {
    throw new RangeError(
      `amountKop is ${order.amountKop}, expected an integer from 1 to ${MAX_AMOUNT_KOP}`,
    );
  }
  return [
    'ST00012',
    `Name=${truncateText(sanitizeValue(order.payeeName), MAX_PAYEE_NAME_LENGTH)}`,
    `PersonalAcc=${order.account}`,
    `BankName=${truncateText(sanitizeValue(order.bankName), MAX_BANK_NAME_LENGTH)}`,
    `BIC=${order.bic}`,
    `CorrespAcc=${order.corrAccount}`,
    `Sum=${order.amountKop}`,
    `Purpose=${truncateText(sanitizeValue(order.purpose), MAX_PURPOSE_LENGTH)}`,
    ...(order.inn ? [`PayeeINN=${order.inn}`] : []),
  ].join('|');
}
