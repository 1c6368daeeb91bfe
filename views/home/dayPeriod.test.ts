import {getDayPeriod} from './dayPeriod';

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s local time is %s', (time, expected) => {
  const nowMs = Date.parse(`2027-01-10T${time}+09:00`);

  expect(getDayPeriod(nowMs, 'Asia/Tokyo')).toBe(expected);
});
