import * as fc from 'fast-check';

import { getPhoneUrl, splitLinks } from './links';

const findLinks = (text: string) => splitLinks(text).filter(({ url }) => url);

it.each([
  '+7 900 000-00-01',
  '+79000000001',
  '8 (900) 000-00-01',
  '8(900)0000001',
  '8-900-000-00-01',
  '89000000001',
  '+7\u00A0900\u00A0000\u201100\u201101',
  '+7 (90000) 0-00-01',
  '(900) 000-00-01',
  '900-000-00-01',
])('links the phone number %s', (number) => {
  expect(findLinks(`Звоните: ${number}, до 18:00.`)).toEqual([
    { text: number, url: 'tel:+79000000001' },
  ]);
});

it.each([
  'ИНН 7812345678',
  'ИНН 783456789012',
  'счёт 40703810600000000101',
  'смета 8 900 000 ₽',
  'участки 8 10 12 14 16 18',
  'карта 2202 8912 3456 7890',
  'с 08.09.2026 10:00',
  'javascript:alert(1) <a href="tel:1">x</a> file:///etc https://',
])('leaves "%s" as text', (text) => {
  expect(findLinks(text)).toEqual([]);
});

it.each([
  ['Смета: https://example.com/a?b=1&c=2.', 'https://example.com/a?b=1&c=2'],
  ['(см. https://example.com/plan), далее', 'https://example.com/plan'],
  ['«https://берёзка.рф/устав»!', 'https://берёзка.рф/устав'],
  ['(https://example.com/Сад_(участок))…', 'https://example.com/Сад_(участок)'],
  ['https://example.com/89000000001', 'https://example.com/89000000001'],
  ['на www.example.com?', 'https://www.example.com'],
])('finds the web link in %s', (text, expectedUrl) => {
  expect(findLinks(text).map(({ url }) => url)).toEqual([expectedUrl]);
});

it('loses no character of any text', () => {
  const fragment = fc.constantFrom('https://a', 'www.', '+7', '8', '900', ' ', '(', ')', '.', 'я');
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 40 }), (text) => {
      const partTexts = splitLinks(text).map((part) => part.text);
      expect(partTexts.join('')).toBe(text);
    }),
    { seed: 1 },
  );
});

it.each([
  ['8 (900) 000-00-01, доб. 12', 'tel:+79000000001'],
  ['2-34-56', 'tel:23456'],
])("dials the board's phone %s", (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
