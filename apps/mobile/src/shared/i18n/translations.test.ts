import { translations } from './translations';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function describeMessages(messages: object) {
  return new Set(
    flattenMessages(messages).map(([key, text]) => {
      const placeholders = (text.match(/{{\w+}}/g) ?? []).filter((name) => name !== '{{count}}');
      return `${key.replace(PLURAL_SUFFIX, '')} ${placeholders.sort()}`;
    }),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(describeMessages(translations.ru)).toEqual(describeMessages(translations.en));
});

it('has all three Russian forms of every plural', () => {
  const russianKeys = flattenMessages(translations.ru).map(([key]) => key);
  const expectedKeys = flattenMessages(translations.en)
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key]) =>
      ['_one', '_few', '_many'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
    );

  expect(russianKeys).toEqual(expect.arrayContaining(expectedKeys));
});

it('picks Russian plurals on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  jest.resetModules();
  const { i18n } = jest.requireActual('./i18n');

  const texts = [1, 2, 5].map((count) =>
    i18n.t('billing.totalDebt', { count, lng: 'ru' }).replace(/\s/g, ' '),
  );

  Object.assign(Intl, { PluralRules });
  expect(texts).toEqual([
    'Общий долг · 1 участок',
    'Общий долг · 2 участка',
    'Общий долг · 5 участков',
  ]);
});
