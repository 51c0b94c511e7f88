import { formatDate, formatDateRange, formatPeriod } from './dates';
import { formatMoney } from './numbers';

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

it.each([
  [123456789, 'en', '1,234,567.89 ₽'],
  [245000, 'ru', '2 450,00 ₽'],
  [5, 'en', '0.05 ₽'],
  [-15000, 'ru', '−150,00 ₽'],
])('formats %d kopecks in %s', (amountKop, language, expected) => {
  expect(normalizeSpaces(formatMoney(amountKop, language))).toBe(expected);
});

it.each([
  ['month', 'en', 'Oct 2020'],
  ['month', 'ru', 'Октябрь 2020'],
  ['quarter', 'ru', '4 кв. 2020'],
  ['year', 'en', '2020'],
])('formats a period of one %s in %s', (kind, language, expected) => {
  expect(normalizeSpaces(formatPeriod('2020-10-01', kind, language))).toBe(expected);
});

it('writes a Russian date in the genitive', () => {
  expect(normalizeSpaces(formatDate('2020-05-14', 'ru'))).toBe('14 мая 2020');
});

it('names the month once in a range within it', () => {
  expect(normalizeSpaces(formatDateRange('2020-11-16', '2020-11-30', 'en'))).toBe('16–30 Nov 2020');
});
