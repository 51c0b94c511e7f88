// Arithmetic on readings uses whole thousandths, so that no rounding error reaches the screen.
export const THOUSANDTHS_PER_UNIT = 1000;

const MAX_WHOLE_DIGITS = 7;
const MAX_DECIMALS = 3;

/** A space may only separate thousands: "1534 5" could mean 1534.5, and must not become 15345. */
const VALUE_PATTERN = /^([-−]?)(\d*|\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/;

export type ValueProblem =
  'required' | 'notNumber' | 'negative' | 'tooManyDigits' | 'tooManyDecimals' | 'tooLow';

/** `value` is a decimal string as the API writes it. */
export type ParsedValue =
  { value: string; problem?: undefined } | { value?: undefined; problem: ValueProblem };

/** Applies the server's rules to typed text, so that a mistake shows at the meter, without a signal. */
export function parseReadingValue(text: string, lastAcceptedValue = '0'): ParsedValue {
  if (!text.trim()) return { problem: 'required' };
  const [, sign, groupedWhole = '', fraction = ''] = VALUE_PATTERN.exec(text.trim()) ?? [];
  const whole = groupedWhole.replace(/\s/g, '');
  if (whole + fraction === '') return { problem: 'notNumber' };
  if (sign) return { problem: 'negative' };
  if (whole.replace(/^0+/, '').length > MAX_WHOLE_DIGITS) return { problem: 'tooManyDigits' };
  if (fraction.length > MAX_DECIMALS) return { problem: 'tooManyDecimals' };
  const thousandths = convertToThousandths(`${whole}.${fraction}`);
  if (thousandths < convertToThousandths(lastAcceptedValue)) return { problem: 'tooLow' };
  return { value: convertToDecimal(thousandths) };
}

export function convertToThousandths(value: string): number {
  const [whole = '', fraction = ''] = value.split('.');
  return Number(whole + fraction.padEnd(MAX_DECIMALS, '0'));
}

/** 1534500 gives "1534.5". `thousandths` is a whole number, and not negative. */
export function convertToDecimal(thousandths: number): string {
  const digits = String(thousandths).padStart(MAX_DECIMALS + 1, '0');
  const whole = digits.slice(0, -MAX_DECIMALS);
  const fraction = digits.slice(-MAX_DECIMALS).replace(/0+$/, '');
  return fraction ? `${whole}.${fraction}` : whole;
}

export function subtractValues(value: string, earlierValue: string): string {
  return convertToDecimal(convertToThousandths(value) - convertToThousandths(earlierValue));
}
