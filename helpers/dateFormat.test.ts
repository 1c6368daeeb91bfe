import {formatClockTime, formatDateRange, getLocalDate} from './dateFormat';

test.each([
  ['2027-01-09', '2027-01-09', '9 Jan 2027'],
  ['2027-01-09', '2027-01-16', '9–16 Jan 2027'],
  ['2027-01-28', '2027-02-04', '28 Jan – 4 Feb 2027'],
  ['2026-12-28', '2027-01-04', '28 Dec 2026 – 4 Jan 2027'],
])('formats the range %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('the local date follows the time zone', () => {
  expect(getLocalDate('2027-01-09T20:00:00Z', 'Australia/Sydney')).toBe(
    '2027-01-10',
  );
});

test.each([
  ['24h', '16:32'],
  ['12h', '4:32 pm'],
] as const)('formats a time on the %s clock', (clock, expected) => {
  expect(
    formatClockTime('2027-01-09T21:32:00Z', 'America/New_York', clock),
  ).toBe(expected);
});
