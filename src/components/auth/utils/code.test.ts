import { extractCode } from './code';

test.each([
  ['048', '048'],
  ['048 213', '048213'],
  ['0482139', '048213'],
  ['Valid for 5 minutes: 048213.', '048213'],
])('extractCode(%j) returns %j', (text, expected) =>
  expect(extractCode(text)).toBe(expected)
);
