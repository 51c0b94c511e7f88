import { assert, integer, property } from 'fast-check';

import {
  convertToDecimal,
  convertToThousandths,
  parseReadingValue,
  subtractValues,
} from './reading-value';

it.each([
  ['1534,5', '1534.5'],
  ['1534.5', '1534.5'],
  [' 01534,500 ', '1534.5'],
  ['1 534,5', '1534.5'],
  ['1\u00A0534', '1534'],
  ['1534,', '1534'],
  [',5', '0.5'],
  ['0', '0'],
  ['009999999.999', '9999999.999'],
])('reads "%s" as %s', (text, value) => {
  expect(parseReadingValue(text)).toEqual({ value });
});

it.each([
  [' ', 'required'],
  ['1e3', 'notNumber'],
  ['1..2', 'notNumber'],
  ['NaN', 'notNumber'],
  [',', 'notNumber'],
  ['1534 5', 'notNumber'],
  ['-1', 'negative'],
  ['1,2345', 'tooManyDecimals'],
  ['12345678', 'tooManyDigits'],
])('refuses "%s" as %s', (text, problem) => {
  expect(parseReadingValue(text)).toEqual({ problem });
});

it('accepts an unchanged reading', () => {
  expect(parseReadingValue('1520', '1520')).toEqual({ value: '1520' });
});

it('refuses a reading one thousandth below the last accepted one', () => {
  expect(parseReadingValue('1519,999', '1520')).toEqual({ problem: 'tooLow' });
});

it('subtracts without a rounding error', () => {
  expect(subtractValues('84.3', '84.215')).toBe('0.085');
});

it('converts every value to text and back unchanged', () => {
  assert(
    property(integer({ min: 0, max: 9_999_999_999 }), (thousandths) => {
      const { value = '' } = parseReadingValue(convertToDecimal(thousandths));
      expect(convertToThousandths(value)).toBe(thousandths);
    }),
    { seed: 1 },
  );
});
