import {getStartOfDateMs} from './calendarDates';
import {formatClockTime} from './dateFormat';

const {DateTimeFormat} = Intl;

// A phone whose zone database has only the name Asia/Calcutta.
jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locales, options) => {
  if (options?.timeZone === 'Asia/Kolkata') {
    throw new RangeError('Incorrect timeZone information provided');
  }
  return new DateTimeFormat(locales, options);
});

test('a time is shown in a zone that the phone knows by an older name', () => {
  expect(formatClockTime('2027-02-21T00:00Z', 'Asia/Kolkata', '24h')).toBe(
    '05:30',
  );
});

test('a date starts at midnight in a zone that the phone knows by an older name', () => {
  expect(getStartOfDateMs('2027-02-21', 'Asia/Kolkata')).toBe(
    Date.parse('2027-02-20T18:30Z'),
  );
});

test('an unknown zone counts as UTC', () => {
  expect(formatClockTime('2027-02-21T09:15Z', 'Sea/Unknown', '24h')).toBe(
    '09:15',
  );
});
