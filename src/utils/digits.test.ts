import { groupDigits, normalizeDigits } from './digits';

test('normalizeDigits removes separators and keeps a leading zero', () => {
  expect(normalizeDigits(' 0421-5566 778\n')).toBe('04215566778');
});

test.each([
  ['04215566778', '0421 5566 778'],
  ['58241093774620813569', '5824 1093 7746 2081 3569'],
  ['0421', '0421'],
])('groupDigits formats %s', (digits, expected) => {
  expect(groupDigits(digits)).toBe(expected);
});
