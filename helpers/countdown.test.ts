import {
  countNights,
  getCountdown,
  getTimeLeft,
  splitCruises,
} from './countdown';
import {getLocalDate} from './dateFormat';

const NEW_YORK = 'America/New_York';
const cruise = {departDate: '2027-02-09', returnDate: '2027-02-16'};

describe('getCountdown', () => {
  test.each([
    ['2027-02-08', {phase: 'before', days: 1}],
    ['2027-02-09', {phase: 'today', dayNumber: 1, dayCount: 8}],
    ['2027-02-10', {phase: 'during', dayNumber: 2, dayCount: 8}],
    ['2027-02-16', {phase: 'during', dayNumber: 8, dayCount: 8}],
    ['2027-02-17', {phase: 'after'}],
  ])('on %s is %j', (today, expected) => {
    expect(getCountdown(cruise, today)).toEqual(expected);
  });

  test.each([
    ['ends', '2027-11-01T00:30-04:00', '2027-12-01'],
    ['starts', '2027-03-01T23:30-05:00', '2027-03-31'],
  ])('counts calendar days when daylight saving %s', (_, now, departDate) => {
    const dates = {departDate, returnDate: departDate};

    const countdown = getCountdown(dates, getLocalDate(now, NEW_YORK));

    expect(countdown).toEqual({phase: 'before', days: 30});
  });
});

describe('getTimeLeft', () => {
  test('counts to midnight in the given time zone', () => {
    const nowMs = Date.parse('2027-01-10T09:41-05:00');

    expect(getTimeLeft('2027-02-09', NEW_YORK, nowMs)).toEqual({
      days: 29,
      hours: 14,
      minutes: 19,
    });
  });

  test('is zero once the departure date has started', () => {
    const nowMs = Date.parse('2027-02-09T09:00-05:00');

    expect(getTimeLeft('2027-02-09', NEW_YORK, nowMs)).toEqual({
      days: 0,
      hours: 0,
      minutes: 0,
    });
  });
});

test('a cruise that returns on its departure date has no nights', () => {
  expect(countNights({...cruise, returnDate: cruise.departDate})).toBe(0);
});

describe('splitCruises', () => {
  const january = {departDate: '2027-01-02', returnDate: '2027-01-09'};
  const march = {departDate: '2027-03-02', returnDate: '2027-03-09'};

  test('orders upcoming cruises soonest first', () => {
    const {upcoming} = splitCruises([march, january], () => '2026-12-01');

    expect(upcoming).toEqual([january, march]);
  });

  test('orders past cruises newest first', () => {
    const {past} = splitCruises([january, march], () => '2027-12-01');

    expect(past).toEqual([march, january]);
  });

  test('keeps a cruise upcoming on its return date', () => {
    expect(splitCruises([january], () => january.returnDate)).toEqual({
      upcoming: [january],
      past: [],
    });
  });
});
