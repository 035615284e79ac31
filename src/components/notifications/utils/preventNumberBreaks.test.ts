import { preventNumberBreaks } from './preventNumberBreaks';

test.each([
  ['from 0780 000 123 on', 'from 0780\u00a0000\u00a0123 on'],
  ['paid 5,000 RWF to', 'paid 5,000\u00a0RWF to'],
  ['solde 9 999 999 RWF.', 'solde 9\u00a0999\u00a0999\u00a0RWF.'],
])('joins the number in "%s"', (text, expected) => {
  expect(preventNumberBreaks(text)).toBe(expected);
});

test('lets a token wrap between its groups', () => {
  const token = '5824 1093 7746 2081 3569';

  expect(preventNumberBreaks(token)).toBe(token);
});
