import { shortenAssociationName } from './short-name';

it.each([
  ['СНТ «Берёзка»', 'СНТ «Берёзка»'],
  ['СНТ «Заря» № 2', 'СНТ «Заря» № 2'],
  ['СНТ «Родник» работников приборостроительного завода', 'СНТ «Родник»'],
  ['САДОВОДЧЕСКОЕ НЕКОММЕРЧЕСКОЕ ТОВАРИЩЕСТВО "ЗАРЯ"', 'СНТ "ЗАРЯ"'],
  ['Садоводческое некоммерческое товарищество Заря', 'СНТ Заря'],
  ['Товарищество собственников недвижимости «Заря-2»', '«Заря-2»'],
  ['Birch Grove Gardening Association', 'Birch Grove Gardening Association'],
])('shortens %s to %s', (name, expected) => {
  expect(shortenAssociationName(name)).toBe(expected);
});
