import fc from 'fast-check';
import type {WidgetSnapshot} from '../services/widgetStore';
import {addDaysToDate, getStartOfDateMs} from './calendarDates';
import {splitCruises} from './countdown';
import {getLocalDate} from './dateFormat';
import {
  createCruiseDescriber,
  describeNotice,
  type WidgetCruise,
} from './widgetContent';
import {buildWidgetSnapshot, type WidgetInput} from './widgetSnapshot';

const NEW_YORK = 'America/New_York';
const noordam: WidgetCruise = {
  id: 'noordam',
  shipName: 'Noordam',
  departDate: '2027-12-01',
  returnDate: '2027-12-08',
  timeZone: NEW_YORK,
};
const arvia: WidgetCruise = {
  id: 'arvia',
  shipName: 'Arvia',
  departDate: '2028-01-08',
  returnDate: '2028-01-15',
  timeZone: null,
};

const buildAt = (instant: string, overrides: Partial<WidgetInput> = {}) =>
  buildWidgetSnapshot({
    cruises: [noordam],
    target: 'next',
    style: 'classic',
    deviceTimeZone: NEW_YORK,
    nowMs: Date.parse(instant),
    ...overrides,
  });

/** Chooses the entry as the Swift and Kotlin widgets do. */
const getEntryAt = (
  {timeline}: WidgetSnapshot,
  instant: string,
  deviceTimeZone = NEW_YORK,
) =>
  timeline
    .filter(
      entry =>
        getStartOfDateMs(entry.validFrom, entry.timeZone ?? deviceTimeZone) <=
        Date.parse(instant),
    )
    .pop() ?? timeline[0];

const NOVEMBER_1 = '2027-11-01T00:30-04:00';

test('holds the cruise name, departure date and style', () => {
  expect(buildAt(NOVEMBER_1)).toMatchObject({
    cruiseName: 'Noordam',
    departDate: '2027-12-01',
    style: 'classic',
  });
});

test('shows "Plan your next cruise" without an upcoming cruise', () => {
  expect(buildAt('2028-06-01T12:00Z').timeline).toMatchObject([
    {message: 'Plan your next cruise', url: 'wakeline://cruises'},
  ]);
});

test.each([
  [NOVEMBER_1, '2027-12-01'],
  ['2027-03-01T23:30-05:00', '2027-03-31'],
])(
  'counts 30 days across a daylight-saving change, from %s to %s',
  (instant, departDate) => {
    expect(
      buildAt(instant, {cruises: [{...noordam, departDate}]}).timeline[0],
    ).toMatchObject({figure: '30', unit: 'days'});
  },
);

test.each([
  ['2027-11-05T00:00-04:00', {figure: '26', caption: 'days to go'}],
  ['2027-11-30T23:59-05:00', {figure: '1', unit: 'day'}],
  ['2027-12-01T00:00-05:00', {figure: '', message: 'Today!'}],
  ['2027-12-03T12:00-05:00', {message: 'Day 3 of 8', detail: 'Back 8 Dec'}],
  [
    '2027-12-09T00:00-05:00',
    {figure: '30', title: 'Arvia', url: 'wakeline://cruises/arvia'},
  ],
  ['2028-01-16T00:00-05:00', {message: 'Plan your next cruise'}],
])('with the app closed until %s, shows %j', (instant, expected) => {
  expect(
    getEntryAt(buildAt(NOVEMBER_1, {cruises: [noordam, arvia]}), instant),
  ).toMatchObject(expected);
});

test("counts in Sydney's days for a phone in Los Angeles that embarks in Sydney", () => {
  const deviceTimeZone = 'America/Los_Angeles';
  const snapshot = buildAt('2027-11-01T05:00-07:00', {
    cruises: [{...noordam, timeZone: 'Australia/Sydney'}],
    deviceTimeZone,
  });
  expect(
    getEntryAt(snapshot, '2027-11-01T05:59-07:00', deviceTimeZone).figure,
  ).toBe('30');
  expect(
    getEntryAt(snapshot, '2027-11-01T06:00-07:00', deviceTimeZone).figure,
  ).toBe('29');
});

test('a cruise without an embark port follows a time-zone change while the app is closed', () => {
  const snapshot = buildAt(NOVEMBER_1, {cruises: [arvia]});
  expect(
    getEntryAt(snapshot, '2028-01-08T00:00+09:00', 'Asia/Tokyo').message,
  ).toBe('Today!');
});

test('shows the chosen cruise although another departs sooner', () => {
  expect(
    buildAt(NOVEMBER_1, {cruises: [noordam, arvia], target: 'arvia'})
      .cruiseName,
  ).toBe('Arvia');
});

test('a deleted target falls back to the next cruise', () => {
  expect(buildAt(NOVEMBER_1, {target: 'deleted'}).cruiseName).toBe('Noordam');
});

test('the chosen cruise shows "Welcome home" for one day, then the next cruise', () => {
  const snapshot = buildAt(NOVEMBER_1, {
    cruises: [noordam, arvia],
    target: 'noordam',
  });
  expect(getEntryAt(snapshot, '2027-12-09T12:00-05:00').message).toBe(
    'Welcome home',
  );
  expect(getEntryAt(snapshot, '2027-12-10T00:00-05:00').title).toBe('Arvia');
});

test('is right for a year, and then asks to open the app in place of a wrong count', () => {
  const snapshot = buildAt('2025-12-01T12:00-05:00');
  expect(getEntryAt(snapshot, '2026-12-01T12:00-05:00').figure).toBe('365');
  expect(getEntryAt(snapshot, '2027-01-01T12:00-05:00').message).toBe(
    'Open Wakeline to update',
  );
});

test("agrees with the app's next cruise at any later time, in any mix of time zones", () => {
  const timeZone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Asia/Kolkata',
    'America/Havana',
  );
  const cruise = fc
    .tuple(
      fc.uuid(),
      fc.integer({min: -5, max: 15}),
      fc.nat(6),
      fc.option(timeZone),
    )
    .map(([id, offset, nightCount, zone]) => ({
      id,
      shipName: id,
      departDate: addDaysToDate('2027-11-01', offset),
      returnDate: addDaysToDate('2027-11-01', offset + nightCount),
      timeZone: zone,
    }));

  fc.assert(
    fc.property(
      fc.array(cruise, {maxLength: 4}),
      timeZone,
      fc.nat(20 * 24),
      (cruises, deviceTimeZone, hourCount) => {
        cruises.sort((first, second) =>
          first.departDate.localeCompare(second.departDate),
        );
        const later = new Date(
          Date.parse(NOVEMBER_1) + hourCount * 3_600_000,
        ).toISOString();
        const getToday = (each: WidgetCruise) =>
          getLocalDate(later, each.timeZone ?? deviceTimeZone);
        const [next] = splitCruises(cruises, getToday).upcoming;
        const expected = next
          ? createCruiseDescriber(next)(getToday(next))
          : describeNotice('empty');

        const snapshot = buildAt(NOVEMBER_1, {cruises, deviceTimeZone});
        expect(getEntryAt(snapshot, later, deviceTimeZone)).toMatchObject(
          expected,
        );
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
