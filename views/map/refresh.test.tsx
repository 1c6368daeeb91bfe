import {act} from '@testing-library/react-native';
import {baseApi} from '../../api/baseApi';
import type {ShipChanges} from '../../api/generated';
import {appBackgrounded} from '../../store/lifecycle';
import {createFakeMap} from '../../test/fakes/map';
import {getVisibleScreen, launchApp, pressTab} from '../../test/jest/launchApp';
import {createManyPorts, createManyShips} from '../../test/stub-api/largeWorld';
import {createFleetReply} from '../../test/stub-api/ships';

const CHANGES = 'GET /ships/changes';

/** Opens the Map with a loaded cache, and with its refresh timer on Jest's clock. */
const launchWithFakeClock = async (
  options?: Parameters<typeof launchApp>[0],
) => {
  const app = await launchApp(options);
  const awaitRequests = () =>
    act(() =>
      Promise.all(app.store.dispatch(baseApi.util.getRunningQueriesThunk())),
    );
  const advanceClock = (seconds: number) =>
    act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  const advanceTime = async (seconds: number) => {
    await advanceClock(seconds);
    await awaitRequests();
  };
  await awaitRequests();
  await pressTab('More');
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  await advanceTime(30);
  await pressTab('Map');
  await advanceTime(1);
  const initialCount = app.api.getRequests(CHANGES).length;
  return {
    ...app,
    advanceTime,
    advanceClock,
    countRefreshes: () => app.api.getRequests(CHANGES).length - initialCount,
  };
};

const createMove = (shipId: string, lat: number, lon: number): ShipChanges => ({
  cursor: '2',
  isComplete: false,
  ships: [],
  positions: [[shipId, lat, lon, 12, 90, Math.ceil(Date.now() / 1000)]],
});

afterEach(() => jest.useRealTimers());

test('positions refresh every 60 seconds', async () => {
  const {advanceTime, countRefreshes} = await launchWithFakeClock();
  const counts = [];
  for (const seconds of [58, 3, 61]) {
    await advanceTime(seconds);
    counts.push(countRefreshes());
  }
  expect(counts).toEqual([0, 1, 2]);
});

test('a refresh asks only for the changes since the last one', async () => {
  const {api} = await launchWithFakeClock();
  expect(api.getRequests(CHANGES).map(({query}) => query)).toEqual([
    {},
    {since: '1'},
  ]);
});

test('refreshing stops on another tab', async () => {
  const {advanceTime, countRefreshes} = await launchWithFakeClock();
  await pressTab('More');
  await advanceTime(130);
  expect(countRefreshes()).toBe(0);
});

test('refreshing stops in the background', async () => {
  const {advanceTime, countRefreshes, store} = await launchWithFakeClock();
  await act(async () => store.dispatch(appBackgrounded()));
  await advanceTime(130);
  expect(countRefreshes()).toBe(0);
});

test('a refresh that takes over 8 seconds shows the offline banner', async () => {
  const {api, advanceClock} = await launchWithFakeClock();
  api.replies[CHANGES] = () => new Promise(() => {});
  await advanceClock(61 + 8);
  expect(await getVisibleScreen().findByText(/^You’re offline/)).toBeTruthy();
});

test('tiles that do not load within 8 seconds show a banner', async () => {
  const {advanceTime} = await launchWithFakeClock({
    services: {map: createFakeMap({hasTiles: false})},
  });
  await advanceTime(8);
  expect(getVisibleScreen().getByText(/^The map isn’t loading/)).toBeTruthy();
});

test('a refresh stores only the fleet cache', async () => {
  const {api, services, advanceTime} = await launchWithFakeClock();
  const {storage} = services;
  const before = await storage.getMany(await storage.getAllKeys());
  const setItem = jest.spyOn(storage, 'setItem');
  api.replies[CHANGES] = createMove('9829930', 23.5, -83.3);
  await advanceTime(61);
  await advanceTime(1);
  const after = await storage.getMany(await storage.getAllKeys());
  expect(Object.keys(after).filter(key => after[key] !== before[key])).toEqual([
    'persist:fleet',
  ]);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:fleet']);
});

describe('with 3,000 ships and 4,000 ports', () => {
  const ships = createManyShips(3000);
  const replies = {
    [CHANGES]: createFleetReply(ships),
    'GET /ports': createManyPorts(4000),
  };

  test('at most 150 markers are mounted', async () => {
    await launchWithFakeClock({replies});
    const markerCount = getVisibleScreen().getAllByTestId('marker').length;
    expect(markerCount).toBeGreaterThan(20);
    expect(markerCount).toBeLessThanOrEqual(150);
  });

  test('a refresh re-renders only the marker of the ship that moved', async () => {
    const map = createFakeMap();
    const {api, advanceTime} = await launchWithFakeClock({
      replies,
      services: {map},
    });
    const {id, lat, lon} = ships[0]!;
    await act(async () =>
      getVisibleScreen()
        .getByTestId('map')
        .props.onCameraIdle({center: {lat, lon}, zoom: 7}),
    );
    api.replies[CHANGES] = createMove(id, lat + 0.001, lon);
    map.renderedMarkerLabels.length = 0;
    await advanceTime(61);
    expect(map.renderedMarkerLabels).toEqual(['Ship 0, Line 0']);
  });
});
