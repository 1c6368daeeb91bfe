import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {addDaysToDate} from '../../helpers/calendarDates';
import type {CruiseFields} from '../../store/cruises';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';
import {pressButton, setNow} from '../../test/jest/logbook';
import {addCruise} from '../../test/sync/rows';

const createWeekCruise = (shipName: string, departDate: string) => ({
  shipName,
  departDate,
  returnDate: addDaysToDate(departDate, 7),
});

const openMyCruises = async (cruises: Partial<CruiseFields>[]) => {
  const app = await launchApp();
  await act(async () =>
    cruises.forEach(fields => addCruise(app.store, fields)),
  );
  await pressTab('MyCruises');
  return app;
};

beforeEach(() => setNow('2027-01-10T09:41Z'));

test('lists upcoming cruises soonest first, then past ones newest first', async () => {
  const {services} = await openMyCruises([
    createWeekCruise('Ship 2024', '2024-12-20'),
    createWeekCruise('Ship July', '2027-07-17'),
    createWeekCruise('Ship 2026', '2026-09-12'),
    createWeekCruise('Ship February', '2027-02-09'),
  ]);

  // The list recycles its cells, so tree order equals display order only after a launch.
  await launchApp({services: {storage: services.storage}});
  await pressTab('MyCruises');
  const texts = getVisibleScreen().getAllByText(/Ship \w+$|^Upcoming$|^Past$/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Upcoming',
    'Next cruise · Ship February',
    'Ship July',
    'Past',
    'Ship 2026',
    'Ship 2024',
  ]);
});

test('counts down to the next cruise in days, hours and minutes', async () => {
  await openMyCruises([createWeekCruise('Iona', '2027-02-09')]);

  expect(getVisibleScreen().getByText('30 days')).toBeTruthy();
  expect(getVisibleScreen().getByText('29 d 14 h 19 min to go')).toBeTruthy();
});

test('updates the countdown when the app returns to the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await openMyCruises([createWeekCruise('Iona', '2027-02-09')]);

  setNow('2027-02-08T22:30Z');
  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(getVisibleScreen().getByText('1 h 30 min to go')).toBeTruthy();
});

test.each([
  ['2027-01-11', '1 day'],
  ['2027-01-10', 'Today!'],
  ['2027-01-09', 'Day 2 of 8'],
  ['2027-01-02', 'Welcome home'],
])(
  'on 10 January, a week from %s shows "%s"',
  async (departDate, expectedText) => {
    await openMyCruises([createWeekCruise('Iona', departDate)]);

    expect(getVisibleScreen().getByText(expectedText)).toBeTruthy();
  },
);

test('names the first three ports of a past cruise and counts the rest', async () => {
  await openMyCruises([
    {
      ...createWeekCruise('Iona', '2026-09-12'),
      destinations: ['USMIA', 'BSNAS', 'MXCZM', 'VICHA'],
    },
  ]);

  expect(
    await getVisibleScreen().findByText('2026 · Miami, Nassau, Cozumel +1'),
  ).toBeTruthy();
});

test('mounts only a screenful of 500 cruises', async () => {
  await openMyCruises(Array(500).fill(createWeekCruise('Iona', '2020-02-09')));

  expect(getVisibleScreen().getAllByText('Iona').length).toBeLessThan(40);
});

test('the + button opens the editor', async () => {
  await openMyCruises([]);

  await pressButton('Add a cruise');

  expect(getVisibleScreen().getByLabelText('Ship')).toBeTruthy();
});
