import type { Language } from '@/shared/i18n/i18n';

// Intl.NumberFormat differs between phones, so numbers are formatted from their digits.
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';
const separators = {
  en: { group: ',', decimal: '.' },
  ru: { group: NO_BREAK_SPACE, decimal: ',' },
};

/** Formats one of the API's decimal strings, such as "1534.5". */
export function formatDecimal(value: string, language: Language): string {
  const { group, decimal } = separators[language];
  const [whole = '', fraction] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group).replace('-', MINUS_SIGN);
  return fraction ? `${grouped}${decimal}${fraction}` : grouped;
}

/** Returns the roubles as a decimal string: 245000 gives "2450.00". */
export function convertToRoubles(amountKop: number): string {
  const digits = String(Math.abs(amountKop)).padStart(3, '0');
  return `${amountKop < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Groups with spaces in any language: deleting digits from "2,450.00" would leave "2,45", another sum. */
export function formatEditableAmount(amountKop: number, language: Language): string {
  return formatDecimal(convertToRoubles(amountKop), 'ru').replace(
    ',',
    separators[language].decimal,
  );
}

/** Removes the grouping of formatEditableAmount, for an edited amount or for a bank's form. */
export function removeGrouping(text: string): string {
  return text.replaceAll(NO_BREAK_SPACE, '');
}

export function formatMoney(amountKop: number, language: Language): string {
  return `${formatDecimal(convertToRoubles(amountKop), language)}${NO_BREAK_SPACE}₽`;
}
