import {createSelector, createSlice} from '@reduxjs/toolkit';
import {api, type Port} from '../api/generated';
import {packPorts, unpackPort, type PackedPort} from './packedPorts';

export type {Port};

interface PortsState {
  rows: PackedPort[];
  /** When the directory was last downloaded, in epoch milliseconds. */
  refreshedAt: number | null;
}

const initialState: PortsState = {rows: [], refreshedAt: null};

export const portsSlice = createSlice({
  name: 'ports',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      api.endpoints.listPorts.matchFulfilled,
      (_state, {payload, meta}) => ({
        rows: packPorts(payload),
        refreshedAt: meta.fulfilledTimeStamp,
      }),
    ),
});

type State = {ports: PortsState};

export const selectPortsRefreshedAt = (state: State) => state.ports.refreshedAt;

/** The whole directory; empty until the first download. */
export const selectPorts = createSelector(
  [(state: State) => state.ports.rows],
  rows => rows.map(unpackPort),
);

export const selectPortsById = createSelector(
  [selectPorts],
  (ports): Record<string, Port | undefined> =>
    Object.fromEntries(ports.map(port => [port.id, port])),
);

export const selectPortById = (
  state: State,
  portId: string | null | undefined,
): Port | undefined => (portId ? selectPortsById(state)[portId] : undefined);
