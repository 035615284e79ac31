import {
  formatCountdown,
  formatDateTime,
  formatDayHeading,
  formatRecentTime,
  formatTime,
  getDayKey,
} from './date';

const nowMs = Date.parse('2027-01-10T10:00:00Z');

test('formatTime uses Kigali time', () => {
  expect(formatTime('2027-01-10T17:00:00Z')).toBe('19:00');
});

test('getDayKey changes at midnight in Kigali', () => {
  expect(getDayKey('2027-01-31T21:59:59Z')).toBe('2027-01-31');
  expect(getDayKey('2027-01-31T22:00:00Z')).toBe('2027-02-01');
});

test('formatDateTime puts the day first', () => {
  expect(formatDateTime('2027-01-10T06:12:00Z', 'en')).toBe(
    '10 Jan 2027, 08:12'
  );
});

test.each([
  ['2027-01-09T22:00:00Z', 'en', 'Today'],
  ['2027-01-09T21:59:59Z', 'rw', 'Ejo hashize'],
  ['2027-01-08T10:00:00Z', 'en', 'Friday 8 January'],
  ['2027-01-03T10:00:00Z', 'rw', 'Ku cyumweru 3 Mutarama'],
  ['2027-01-01T10:00:00Z', 'fr', 'Vendredi 1er janvier'],
  ['2026-12-31T10:00:00Z', 'fr', 'Jeudi 31 décembre 2026'],
] as const)(
  'formatDayHeading formats %s in %s',
  (instant, language, expected) => {
    expect(formatDayHeading(instant, language, nowMs)).toBe(expected);
  }
);

test.each([
  ['2027-01-10T06:12:00Z', '08:12'],
  ['2027-01-09T06:12:00Z', 'Yesterday'],
  ['2027-01-08T06:12:00Z', '8 Jan 2027'],
])('formatRecentTime formats %s as %s', (instant, expected) => {
  expect(formatRecentTime(instant, 'en', nowMs)).toBe(expected);
});

test('formatCountdown pads the seconds', () => {
  expect(formatCountdown(1745)).toBe('29:05');
});
