import { getInitials } from './initials';

it.each([
  ['Anna Sokolova', 'AS'],
  ['  соколова   анна петровна', 'СА'],
  ['Соколова А.П.', 'СА'],
  ['ООО «Ромашка»', 'ОР'],
  ['Anna', 'A'],
  ['— 12 🌷', ''],
])('reads %j as %j', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
