/** The payment code's limit: 1,000,000 ₽. */
export const MAX_AMOUNT_KOP = 100_000_000;

export type AmountError = 'notNumber' | 'ambiguous' | 'tooSmall' | 'tooLarge';
export type ParsedAmount =
  { amountKop: number; error?: undefined } | { amountKop?: undefined; error: AmountError };

const CURRENCY_SUFFIX = /\s*(₽|руб\.?|р\.?|rub)$/i;
/** "12,345" is 12345 in English and 12.345 in Russian. */
const THREE_OR_MORE_DECIMALS = /^[\d ]*[.,]\d{3,}$/;
/** Roubles, plain or grouped by one kind of separator, then kopecks after a different one. */
const AMOUNT = /^(\d*|\d{1,3}([ .,])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** Reads an amount as people type it, without floating point. */
export function parseAmount(input: string): ParsedAmount {
  const text = input.trim().replace(CURRENCY_SUFFIX, '').replace(/\s+/g, ' ');
  if (THREE_OR_MORE_DECIMALS.test(text)) return { error: 'ambiguous' };

  const match = AMOUNT.exec(text);
  if (!match || !/\d/.test(text)) return { error: 'notNumber' };
  const [, roubles = '', groupSeparator, decimalSeparator, kopecks = ''] = match;
  if (groupSeparator && groupSeparator === decimalSeparator) return { error: 'notNumber' };

  const amountKop = Number(roubles.replace(/\D/g, '') + kopecks.padEnd(2, '0'));
  if (amountKop < 1) return { error: 'tooSmall' };
  if (amountKop > MAX_AMOUNT_KOP) return { error: 'tooLarge' };
  return { amountKop };
}
