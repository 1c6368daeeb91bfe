import {createRecordingPushSender} from '../../dev/recordingPushSender';
import {
  createCruise,
  selectCruiseById,
  updateCruise,
} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {appForegrounded} from '../../store/lifecycle';
import {selectPushEnabled, setPushEnabled} from '../../store/settings';
import {createAppStore} from '../../store/store';
import {userDataErased} from '../../store/userData';
import {createCruiseFields} from '../../test/fakes/cruises';
import {createFakeServices} from '../../test/fakes/services';
import {startWelcomeHome} from './welcomeHome';

const flushJobs = () => jest.advanceTimersByTimeAsync(0);

const startTask = async ({isGranted = true} = {}) => {
  const pushSender = createRecordingPushSender({isGranted});
  const services = {...createFakeServices(''), pushSender};
  const store = createAppStore(services);
  startWelcomeHome({store, services});
  await flushJobs();
  const addCruise = async (returnDate = '2027-07-10') => {
    const fields = createCruiseFields({
      shipName: 'Noordam',
      departDate: '2019-01-01',
      returnDate,
    });
    const {id} = store.dispatch(createCruise(fields)).payload;
    await flushJobs();
    return id;
  };
  return {store, pushSender, addCruise};
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-07-01T12:00')});
});

afterEach(() => {
  jest.useRealTimers();
});

test('asks for no permission before the first cruise', async () => {
  const {pushSender} = await startTask();
  expect(pushSender.getPermissionRequestCount()).toBe(0);
});

test('schedules a notification that names the ship and links to the cruise', async () => {
  const {pushSender, addCruise} = await startTask();
  const id = await addCruise();
  expect(pushSender.getScheduled()).toEqual([
    {
      cruiseId: id,
      at: new Date('2027-07-11T10:00'),
      title: 'Welcome home',
      body: expect.stringContaining('Noordam'),
      url: `wakeline://cruises/${id}`,
    },
  ]);
});

test('a refused permission turns notifications off', async () => {
  const {store, pushSender, addCruise} = await startTask({isGranted: false});
  await addCruise();
  expect(selectPushEnabled(store.getState())).toBe(false);
  expect(pushSender.getScheduled()).toEqual([]);
});

test('the first run after delivery sets welcomeSent and repeats nothing', async () => {
  const {store, pushSender, addCruise} = await startTask();
  const id = await addCruise();
  jest.setSystemTime(new Date('2027-07-11T15:00'));

  store.dispatch(appForegrounded());
  await flushJobs();

  expect(selectCruiseById(store.getState(), id)?.welcomeSent).toBe(true);
  expect(pushSender.getDelivered()).toHaveLength(1);
});

test('a cruise from 2019 gets no notification', async () => {
  const {pushSender, addCruise} = await startTask();
  await addCruise('2019-01-08');
  expect(pushSender.getDelivered()).toEqual([]);
});

test('editing the dates of a welcomed cruise schedules a new notification', async () => {
  const {store, pushSender, addCruise} = await startTask();
  const id = await addCruise('2027-06-30');

  store.dispatch(updateCruise({id, changes: {returnDate: '2027-07-20'}}));
  await flushJobs();

  expect(pushSender.getScheduled()).toMatchObject([
    {at: new Date('2027-07-21T10:00')},
  ]);
});

test('deleting the cruise cancels its notification', async () => {
  const {store, pushSender, addCruise} = await startTask();
  const id = await addCruise();

  store.dispatch(deleteCruise({id, keepLists: false}));
  await flushJobs();

  expect(pushSender.getScheduled()).toEqual([]);
});

test.each([
  ['turning notifications off', setPushEnabled(false)],
  ['deleting all data', userDataErased()],
])('%s cancels every notification', async (_name, action) => {
  const {store, pushSender, addCruise} = await startTask();
  await addCruise();

  store.dispatch(action);
  await flushJobs();

  expect(pushSender.getScheduled()).toEqual([]);
});
