import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {MAX_SCHEDULED_COUNT, planWelcomeHome} from './welcomeHome';

const cruise = {id: 'alaska', returnDate: '2027-07-10', welcomeSent: false};
const DUE_TIME = new Date('2027-07-11T10:00');
const schedule = {alaska: {returnDate: '2027-07-10', atMs: DUE_TIME.getTime()}};

const planAt = (
  localTime: string,
  overrides: Partial<Parameters<typeof planWelcomeHome>[0]> = {},
) =>
  planWelcomeHome({
    cruises: [cruise],
    schedule: {},
    isEnabled: true,
    now: new Date(localTime),
    ...overrides,
  });

test('schedules 10:00 local time on the day after the return date', () => {
  expect(planAt('2027-07-01T09:00')).toEqual({
    notifications: [{cruise, at: DUE_TIME}],
    sentIds: [],
    cancelledIds: [],
  });
});

test('delivers at once when 10:00 has passed on that same day', () => {
  expect(planAt('2027-07-11T23:59')).toMatchObject({
    notifications: [{cruise}],
    sentIds: ['alaska'],
  });
});

test.each(['2027-07-12T00:00', '2035-01-01T10:30'])(
  'delivers nothing for a cruise first logged at %s',
  localTime => {
    expect(planAt(localTime).notifications).toEqual([]);
  },
);

test('marks a notification that the system delivered as sent, without repeating it', () => {
  expect(planAt('2027-07-11T11:00', {schedule})).toEqual({
    notifications: [],
    sentIds: ['alaska'],
    cancelledIds: [],
  });
});

test('does not repeat a notification that was delivered in an earlier time zone', () => {
  const earlierSchedule = {
    alaska: {...schedule.alaska, atMs: new Date('2027-07-11T04:00').getTime()},
  };
  expect(planAt('2027-07-11T08:00', {schedule: earlierSchedule})).toMatchObject(
    {notifications: [], sentIds: ['alaska']},
  );
});

test('a phone with notifications off leaves the cruise to a linked phone', () => {
  expect(planAt('2027-07-11T11:00', {isEnabled: false}).sentIds).toEqual([]);
});

test('schedules again after the return date is edited', () => {
  const cruises = [{...cruise, returnDate: '2027-07-20'}];
  expect(
    planAt('2027-07-11T11:00', {cruises, schedule}).notifications,
  ).toMatchObject([{at: new Date('2027-07-21T10:00')}]);
});

test.each([
  ['the cruise is deleted', {cruises: []}],
  ['notifications are turned off', {isEnabled: false}],
  ['a linked device has sent it', {cruises: [{...cruise, welcomeSent: true}]}],
  [
    'the return date moves into the past',
    {cruises: [{...cruise, returnDate: '2019-05-04'}]},
  ],
])('cancels the notification when %s', (_reason, overrides) => {
  expect(planAt('2027-07-01T09:00', {schedule, ...overrides})).toMatchObject({
    notifications: [],
    cancelledIds: ['alaska'],
  });
});

test('schedules only the soonest of 70 future cruises', () => {
  const cruises = Array.from({length: 70}, (_, index) => ({
    ...cruise,
    id: String(index),
    returnDate: format(addDays(DUE_TIME, index * 7), 'yyyy-MM-dd'),
  }));
  const {notifications} = planAt('2027-07-01T09:00', {
    cruises: [...cruises].reverse(),
  });
  expect(notifications.map(notification => notification.cruise)).toEqual(
    cruises.slice(0, MAX_SCHEDULED_COUNT),
  );
});
