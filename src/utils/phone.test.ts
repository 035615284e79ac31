import { detectNetwork, formatPhoneNumber, parsePhoneNumber } from './phone';

const spellings = [
  '+250 780 000 123',
  '250780000123',
  '0780-000-123',
  '780000123',
  '00250780000123',
  '+250 (0) 780 000 123',
];

test.each([...spellings, '\u202a+250\u00a0780\u2011000\u2011123\u202c'])(
  'parsePhoneNumber normalizes %j',
  (input) => {
    expect(parsePhoneNumber(input).phone).toBe('+250780000123');
  }
);

test.each(spellings)('formatPhoneNumber supports typing %j', (input) => {
  const actual = Array.from(input).reduce(
    (text, character) => formatPhoneNumber(text + character),
    ''
  );

  expect(actual).toBe('0780 000 123');
});

test.each([
  ['', 'empty'],
  ['07800001ab', 'invalidCharacters'],
  ['+254 780 000 123', 'foreignNumber'],
  ['078000012', 'invalidLength'],
  ['07800001234', 'invalidLength'],
  ['0750000123', 'unsupportedPrefix'],
  ['0770000123', 'unsupportedPrefix'],
])('parsePhoneNumber rejects %j as %s', (input, error) => {
  expect(parsePhoneNumber(input)).toEqual({ error });
});

test.each([
  ['0790000123', 'netA'],
  ['0730000123', 'netB'],
  ['+25072', 'netB'],
  ['0750000123', undefined],
])('detectNetwork maps %s to %s', (input, expected) => {
  expect(detectNetwork(input)).toBe(expected);
});

test('formatPhoneNumber keeps extra digits', () => {
  expect(formatPhoneNumber('07800001234')).toBe('0780 000 1234');
});
