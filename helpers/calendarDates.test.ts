import {
  addDaysToDate,
  countDaysBetween,
  getStartOfDateMs,
} from './calendarDates';

test('adds days across a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts days backwards as a negative number', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test.each([
  ['2027-02-09', 'America/New_York', '2027-02-09T05:00Z'],
  ['2027-02-09', 'Australia/Sydney', '2027-02-08T13:00Z'],
])('%s starts at midnight in %s', (date, timeZone, expectedInstant) => {
  expect(getStartOfDateMs(date, timeZone)).toBe(Date.parse(expectedInstant));
});

test.each([
  ['2027-03-14', 'America/Havana', '2027-03-14T05:00Z'],
  ['2027-03-28', 'Asia/Beirut', '2027-03-27T22:00Z'],
])('%s has no midnight in %s and starts at 01:00', (date, zone, expected) => {
  expect(getStartOfDateMs(date, zone)).toBe(Date.parse(expected));
});
