import {api} from '../../api/generated';
import {createMemoryTokenStore} from '../../test/fakes/storage';
import {acceptChanges} from '../../test/stub-api/accountReplies';
import {launchDevice, type Device} from '../../test/sync/device';
import {addCruise} from '../../test/sync/rows';
import {selectCruises} from '../cruises';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
} from '../lifecycle';
import {selectPendingRowCount} from './pendingRows';
import {
  EDIT_DEBOUNCE_MS,
  POLL_INTERVAL_MS,
  startSyncScheduler,
} from './scheduler';
import {selectIsAccountGone, selectSyncStatus} from './syncStatus';

let device: Device;
let stopScheduler: () => void;
let fetchMock: jest.SpyInstance;

const replyAsServer = async (request: unknown) => {
  const body = await (request as Request).text();
  return Response.json(acceptChanges({body, headers: {}}));
};

const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  const tokenStore = createMemoryTokenStore();
  await tokenStore.setToken('token');
  device = await launchDevice({apiUrl: 'http://127.0.0.1', tokenStore});
  await device.flush();
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  jest.spyOn(Math, 'random').mockReturnValue(0);
  fetchMock = jest.spyOn(global, 'fetch').mockImplementation(replyAsServer);
  stopScheduler = startSyncScheduler(device);
  await advanceTime();
});

afterEach(async () => {
  stopScheduler();
  await advanceTime(100);
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('syncs at launch', () => {
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('a burst of edits is sent in one request', async () => {
  fetchMock.mockClear();

  addCruise(device);
  await advanceTime(EDIT_DEBOUNCE_MS / 2);
  addCruise(device);
  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(selectPendingRowCount(device.getState())).toBe(0);
});

test('an acknowledgement keeps the identity of the selected cruises', async () => {
  addCruise(device, {destinations: ['USJNU']});
  const cruises = selectCruises(device.getState());

  await advanceTime(EDIT_DEBOUNCE_MS);

  expect(selectCruises(device.getState())).toBe(cruises);
});

test('syncs on foreground', async () => {
  fetchMock.mockClear();

  device.dispatch(appForegrounded());
  await advanceTime();

  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('an edit is sent at once when the app enters the background', async () => {
  addCruise(device);

  device.dispatch(appBackgrounded());
  await advanceTime();

  expect(selectPendingRowCount(device.getState())).toBe(0);
});

test('sends nothing while offline', async () => {
  fetchMock.mockClear();

  device.dispatch(connectionLost());
  addCruise(device);
  await advanceTime(POLL_INTERVAL_MS);

  expect(fetchMock).not.toHaveBeenCalled();
});

test('offline edits are sent on reconnect', async () => {
  device.dispatch(connectionLost());
  addCruise(device);
  await advanceTime(POLL_INTERVAL_MS);

  device.dispatch(connectionRestored());
  await advanceTime();

  expect(selectPendingRowCount(device.getState())).toBe(0);
});

test('the retry delay doubles up to the poll interval', async () => {
  const times: number[] = [];
  fetchMock.mockImplementation(async () => {
    times.push(Date.now());
    return Response.json({}, {status: 503});
  });

  device.dispatch(appForegrounded());
  await advanceTime(4 * POLL_INTERVAL_MS);

  const delaysSeconds = times
    .slice(1)
    .map((time, index) => (time - times[index]!) / 1000);
  expect(delaysSeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test.each(['<html>Ship Wi-Fi login</html>', '', '{}'])(
  'status 200 with the body %j counts as offline and leaves the edit pending',
  async body => {
    fetchMock.mockImplementation(async () => new Response(body));

    addCruise(device);
    await advanceTime(EDIT_DEBOUNCE_MS);

    expect(selectSyncStatus(device.getState()).errorKind).toBe('unreachable');
    expect(selectPendingRowCount(device.getState())).toBe(1);
  },
);

test('a 401 on another request reveals that the account is gone', async () => {
  fetchMock.mockImplementation(async () => Response.json({}, {status: 401}));

  device.dispatch(api.endpoints.createLinkCode.initiate());
  await advanceTime();

  expect(selectIsAccountGone(device.getState())).toBe(true);
});
