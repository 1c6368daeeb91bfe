import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Ship, ShipChanges} from '../api/generated';
import {hasPosition} from '../helpers/geo';

export type FleetState = {
  shipsById: Record<string, Ship>;
  /** The `since` value of the next `GET /ships/changes`. */
  cursor: string | null;
  /** When the last refresh succeeded, in epoch milliseconds. */
  refreshedAt: number | null;
};

const initialState: FleetState = {
  shipsById: {},
  cursor: null,
  refreshedAt: null,
};

const getFixTime = ({updatedAt}: Pick<Ship, 'updatedAt'>): number =>
  updatedAt === null ? 0 : Date.parse(updatedAt);

/** A poll and the WebSocket race, so either can deliver an outdated fix. */
export const isOlderFix = (
  candidate: Pick<Ship, 'updatedAt'>,
  current: Ship,
): boolean => getFixTime(candidate) < getFixTime(current);

const formatEpochSeconds = (seconds: number): string =>
  new Date(seconds * 1000).toISOString().replace('.000Z', 'Z');

/** Returns `current` itself if `changes` alters nothing, to preserve its identity. */
const mergeShip = (current: Ship, changes: Partial<Ship>): Ship => {
  const merged = {...current, ...changes};
  return shallowEqual(merged, current) ? current : merged;
};

const replaceShips = (cached: FleetState['shipsById'], ships: Ship[]) =>
  Object.fromEntries(
    ships.map(ship => [ship.id, mergeShip(cached[ship.id] ?? ship, ship)]),
  );

const updateShips = (
  cached: FleetState['shipsById'],
  {ships, positions}: Pick<ShipChanges, 'ships' | 'positions'>,
) => {
  const shipsById = {...cached};
  for (const ship of ships) {
    const current = shipsById[ship.id] ?? ship;
    if (!isOlderFix(ship, current)) {
      shipsById[ship.id] = mergeShip(current, ship);
    }
  }
  for (const [id, lat, lon, speedKn, headingDeg, seconds] of positions) {
    const fix = {
      lat,
      lon,
      speedKn,
      headingDeg,
      updatedAt: formatEpochSeconds(seconds),
    };
    const current = shipsById[id];
    if (current && !isOlderFix(fix, current)) {
      shipsById[id] = mergeShip(current, fix);
    }
  }
  return shipsById;
};

// The reducers work on `original(state)`, because drafting every ship of a
// refresh costs several times more than copying the changed ones.
export const fleetSlice = createSlice({
  name: 'fleet',
  initialState,
  reducers: {
    fleetRefreshed: (
      state,
      {payload}: PayloadAction<ShipChanges & {receivedAt: number}>,
    ) => {
      const cached = original(state).shipsById;
      const shipsById = payload.isComplete
        ? replaceShips(cached, payload.ships)
        : updateShips(cached, payload);
      return {
        shipsById: shallowEqual(shipsById, cached) ? cached : shipsById,
        cursor: payload.cursor,
        refreshedAt: payload.receivedAt,
      };
    },
    shipReceived: (state, {payload: ship}: PayloadAction<Ship>) => {
      const current = state.shipsById[ship.id];
      if (current && !isOlderFix(ship, current)) {
        Object.assign(current, ship);
      }
    },
  },
});

export const {fleetRefreshed, shipReceived} = fleetSlice.actions;

type State = {fleet: FleetState};

export const selectFleetCursor = (state: State) => state.fleet.cursor;

export const selectFleetRefreshedAt = (state: State) => state.fleet.refreshedAt;

export const selectShipsById = (state: State) => state.fleet.shipsById;

export const selectShipById = (
  state: State,
  shipId: string | null,
): Ship | undefined =>
  shipId === null ? undefined : state.fleet.shipsById[shipId];

/** Every ship of the catalog, including those with no position. */
export const selectShips = createSelector([selectShipsById], shipsById =>
  Object.values(shipsById),
);

export const selectLocatedShips = createSelector([selectShips], ships =>
  ships.filter(hasPosition),
);
