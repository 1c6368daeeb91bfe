import type {ShipChanges} from '../api/generated';
import {
  createFleetReply,
  createShip,
  NO_POSITION,
} from '../test/stub-api/ships';
import {
  fleetRefreshed,
  fleetSlice,
  selectLocatedShips,
  shipReceived,
} from './fleet';

const FIX_TIME = '2027-01-10T12:00:00Z';
const FIX_SECONDS = Date.parse(FIX_TIME) / 1000;

const first = createShip({id: '1', updatedAt: FIX_TIME});
const second = createShip({id: '2', updatedAt: FIX_TIME});

const createRefresh = (changes: Partial<ShipChanges>) =>
  fleetRefreshed({
    cursor: '2',
    isComplete: false,
    ships: [],
    positions: [],
    receivedAt: 0,
    ...changes,
  });

const cachedState = fleetSlice.reducer(
  undefined,
  createRefresh(createFleetReply([first, second])),
);

const applyChanges = (changes: Partial<ShipChanges>) =>
  fleetSlice.reducer(cachedState, createRefresh(changes)).shipsById;

test('a position row moves its ship and keeps the other fields', () => {
  const ships = applyChanges({
    positions: [['1', 10, 20, null, 0, FIX_SECONDS + 60]],
  });
  expect(ships['1']).toEqual({
    ...first,
    lat: 10,
    lon: 20,
    speedKn: null,
    headingDeg: 0,
    updatedAt: '2027-01-10T12:01:00Z',
  });
});

test('a ship that a refresh does not mention keeps its identity', () => {
  const ships = applyChanges({
    positions: [['1', 10, 20, 5, 0, FIX_SECONDS + 60]],
  });
  expect(ships['2']).toBe(cachedState.shipsById['2']);
});

test('a complete refresh with the same values keeps the identity of the fleet', () => {
  expect(applyChanges(createFleetReply([{...first}, {...second}]))).toBe(
    cachedState.shipsById,
  );
});

test('a complete refresh removes ships that left the catalog', () => {
  expect(Object.keys(applyChanges(createFleetReply([second])))).toEqual(['2']);
});

test('a partial refresh adds a new ship', () => {
  expect(Object.keys(applyChanges({ships: [createShip({id: '3'})]}))).toEqual([
    '1',
    '2',
    '3',
  ]);
});

test('an older position does not move a ship back', () => {
  expect(
    applyChanges({positions: [['1', 10, 20, 5, 0, FIX_SECONDS - 1]]})['1'],
  ).toEqual(first);
});

test('a position of an unknown ship is ignored', () => {
  expect(applyChanges({positions: [['9', 10, 20, 5, 0, FIX_SECONDS]]})).toBe(
    cachedState.shipsById,
  );
});

test('an older live update is ignored', () => {
  const update = shipReceived({
    ...first,
    lat: 0,
    updatedAt: '2027-01-10T11:59:00Z',
  });
  expect(fleetSlice.reducer(cachedState, update)).toBe(cachedState);
});

test('selectLocatedShips omits ships with no position', () => {
  const fleet = fleetSlice.reducer(
    cachedState,
    createRefresh({ships: [createShip({id: '3', ...NO_POSITION})]}),
  );
  expect(selectLocatedShips({fleet})).toEqual([first, second]);
});
