import { formatPercent } from './percent';

test.each([
  [200, 'en', '2%'],
  [4_005, 'rw', '40.05%'],
  [175, 'fr', '1,75\u00a0%'],
] as const)('formats %d basis points in %s', (value, language, expected) => {
  expect(formatPercent(value, language)).toBe(expected);
});
