import { formatAmountEdit } from './amountText';

test.each([
  ['a typed digit', '12,000', '12,0005', '120,005'],
  ['a deleted digit', '120,000', '120,00', '12,000'],
  ['a deleted leading digit', '100,000', '00,000', '00,000'],
  ['a pasted amount', '', '1 500 000 Frw', '1,500,000'],
  ['a pasted fraction', '', '500,50', '500,50'],
  ['a cleared field', '1', '', ''],
])('formats %s', (_name, previousText, text, expected) => {
  expect(formatAmountEdit(previousText, text, 'en')).toBe(expected);
});

test.each([
  ['500,50', '500,50'],
  ['5,000', '5,000'],
  ['5.000', '5,000'],
  ['120000', '120,000'],
])('typing %s key by key gives %s', (keys, expected) => {
  const actual = Array.from(keys).reduce(
    (text, key) => formatAmountEdit(text, text + key, 'en'),
    ''
  );

  expect(actual).toBe(expected);
});
