import { getPresetRange, isWithinMonths } from './dayRange';

const KIGALI_MARCH_FIRST_MS = Date.parse('2027-02-28T22:00:00Z');

test.each([
  ['thisMonth', '2027-03-01', '2027-03-01'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
  ['threeMonths', '2026-12-01', '2027-03-01'],
] as const)('%s follows the Kigali calendar', (preset, from, to) => {
  expect(getPresetRange(preset, KIGALI_MARCH_FIRST_MS)).toEqual({ from, to });
});

test.each([
  ['2026-01-10', '2027-01-09', true],
  ['2026-01-10', '2027-01-10', false],
  ['2028-02-29', '2029-02-28', true],
  ['2027-03-01', '2028-02-29', true],
])('%s to %s is within 12 months: %s', (from, to, expected) => {
  expect(isWithinMonths({ from, to }, 12)).toBe(expected);
});
