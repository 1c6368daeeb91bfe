import {getAge, getCurrentStatus, isStale} from './staleness';

const NOW = Date.parse('2027-01-10T12:00:00Z');

test.each([
  ['2027-01-10T11:30:00Z', false],
  ['2027-01-10T11:29:59Z', true],
  [null, true],
])('a fix at %s is stale at noon: %s', (updatedAt, expected) => {
  expect(isStale({updatedAt}, NOW)).toBe(expected);
});

test.each([
  ['2027-01-09T12:00:00Z', 'docked'],
  ['2027-01-09T11:59:59Z', 'unknown'],
])(
  'a ship docked at %s has status %s at noon on 10 January',
  (updatedAt, expected) => {
    expect(getCurrentStatus({status: 'docked', updatedAt}, NOW)).toBe(expected);
  },
);

test.each([
  ['2027-01-10T11:00:01Z', {unit: 'minute', count: 59}],
  ['2027-01-10T08:30:00Z', {unit: 'hour', count: 3}],
  ['2027-01-08T11:00:00Z', {unit: 'day', count: 2}],
  ['2023-07-16T23:00:00Z', {unit: 'year', count: 3}],
])('the age of %s is %j', (timestamp, expected) => {
  expect(getAge(timestamp, NOW)).toEqual(expected);
});

test('a timestamp ahead of the device clock has age zero', () => {
  expect(getAge('2027-01-10T12:05:00Z', NOW)).toEqual({
    unit: 'minute',
    count: 0,
  });
});
