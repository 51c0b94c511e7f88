import * as fc from 'fast-check';

import { formatMoney } from '@/shared/format/numbers';

import { MAX_AMOUNT_KOP, parseAmount } from './parse-amount';

it.each([
  ['2450', 245000],
  ['2 450,00', 245000],
  ['2450.0', 245000],
  ['2,450.00', 245000],
  ['2.450,00', 245000],
  [' 2450 руб. ', 245000],
  ['2450,', 245000],
  ['1024,35', 102435],
  [',5', 50],
  ['1,000,000', 100000000],
])('reads %p as %d kopecks', (input, amountKop) => {
  expect(parseAmount(input)).toEqual({ amountKop });
});

it.each([
  ['0', 'tooSmall'],
  ['1000000,01', 'tooLarge'],
  ['9'.repeat(400), 'tooLarge'],
  ['12,345', 'ambiguous'],
  ['abc', 'notNumber'],
  ['-5', 'notNumber'],
  ['1e3', 'notNumber'],
  ['24 50', 'notNumber'],
  ['1,234,56', 'notNumber'],
])('refuses %p as %s', (input, error) => {
  expect(parseAmount(input)).toEqual({ error });
});

it('reads back every amount that the app displays', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: MAX_AMOUNT_KOP }),
      fc.constantFrom('en', 'ru'),
      (amountKop, language) => {
        expect(parseAmount(formatMoney(amountKop, language))).toEqual({ amountKop });
      },
    ),
    { seed: 1 },
  );
});
