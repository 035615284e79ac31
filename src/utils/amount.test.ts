import { formatAmount, formatNumber, parseAmount } from './amount';

test.each([
  ['en', 12500, '12,500\u00a0RWF'],
  ['rw', 9999999, '9,999,999\u00a0RWF'],
  ['fr', 12500, '12\u00a0500\u00a0RWF'],
  ['en', 0, '0\u00a0RWF'],
] as const)('formatAmount in %s formats %d', (language, amount, expected) => {
  expect(formatAmount(amount, language)).toBe(expected);
});

test.each([
  '5000',
  '5,000',
  '5.000',
  '5 000',
  '5\u202f000',
  ' 5,000 RWF\n',
  'Frw 5.000',
  '5000frw',
])('parseAmount reads %j as 5000', (input) => {
  expect(parseAmount(input)).toEqual({ amount: 5000 });
});

test.each([
  ['', 'empty'],
  ['500,50', 'fractional'],
  ['5,000.00', 'fractional'],
  ['-500', 'negative'],
  ['1e3', 'invalidFormat'],
  ['0.500', 'invalidFormat'],
  ['1,000.000', 'invalidFormat'],
  ['50 00', 'invalidFormat'],
  ['10,000,001', 'tooLarge'],
])('parseAmount rejects %j as %s', (input, error) => {
  expect(parseAmount(input)).toEqual({ error });
});

test('parseAmount reads a formatted French number', () => {
  expect(parseAmount(formatNumber(1234567, 'fr'))).toEqual({ amount: 1234567 });
});
