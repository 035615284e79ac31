import { getFirstName, getInitials } from './name';

test.each([
  ['Aline Uwase', 'AU'],
  ["N'Gabo Émile", 'NÉ'],
  ['  jean de Dieu  habimana ', 'JH'],
  ['Aline', 'A'],
  ['', ''],
])('getInitials abbreviates %j as %j', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});

test('getFirstName keeps an apostrophe', () => {
  expect(getFirstName("N'Gabo Émile")).toBe("N'Gabo");
});
