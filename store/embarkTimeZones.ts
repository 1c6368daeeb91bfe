import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TimeZonesByPortId} from '../helpers/countdown';
import {selectCruises} from './cruises';
import {selectPortsById} from './ports';
import {createListSelector} from './sync/createListSelector';

const initialState: {saved: TimeZonesByPortId} = {saved: {}};

/** A copy of the embark ports' time zones, so that no countdown shifts when the ports cache is dropped. */
export const embarkTimeZonesSlice = createSlice({
  name: 'embarkTimeZones',
  initialState,
  reducers: {
    saveEmbarkTimeZones: (
      state,
      {payload}: PayloadAction<TimeZonesByPortId>,
    ) => {
      state.saved = payload;
    },
  },
});

export const {saveEmbarkTimeZones} = embarkTimeZonesSlice.actions;

type State = {embarkTimeZones: typeof initialState};

/** The time zone of each cruise's embark port, from the ports cache or else the saved copy. */
export const selectEmbarkTimeZones = createListSelector(
  [
    selectCruises,
    selectPortsById,
    (state: State) => state.embarkTimeZones.saved,
  ],
  (cruises, portsById, saved): TimeZonesByPortId =>
    Object.fromEntries(
      cruises
        .flatMap(cruise => cruise.embarkPortId ?? [])
        .map(portId => [portId, portsById[portId]?.timeZone ?? saved[portId]]),
    ),
);
