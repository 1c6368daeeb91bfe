import {listUpcomingMonths} from './upcomingMonths';

test('months run from the current one to the end of the year after next', () => {
  const months = listUpcomingMonths('2030-11-30').flatMap(year => year.months);

  expect([months[0], months.at(-1), months.length]).toEqual([
    '2030-11',
    '2032-12',
    26,
  ]);
});
