import {createCruiseValues} from '../test/fakes/cruises';
import {createCalendarFile} from './calendarExport';

const listLines = (fields: Parameters<typeof createCruiseValues>[0]) =>
  createCalendarFile(createCruiseValues(fields), {}).content.split('\r\n');

test('the event covers whole days, the return date included', () => {
  expect(
    listLines({departDate: '2027-12-24', returnDate: '2027-12-31'}),
  ).toEqual(
    expect.arrayContaining([
      'DTSTART;VALUE=DATE:20271224',
      'DTEND;VALUE=DATE:20280101',
    ]),
  );
});

test('a line break in the ship name adds no property', () => {
  expect(listLines({shipName: 'A\nURL:x; y'})).toContain(
    'SUMMARY:A\\nURL:x\\; y',
  );
});

test('the event has no cabin number', () => {
  expect(listLines({cabin: 'B-1026'}).join()).not.toContain('B-1026');
});
