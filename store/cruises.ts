import {v4 as createUuid} from 'uuid';
import type {Cruise} from '../api/generated';
import {createListSelector} from './sync/createListSelector';
import {createTableReducer} from './sync/createTableReducer';
import {createEditAction, createPreparedEditAction} from './sync/editActions';
import {
  deleteRow,
  getLiveValues,
  getRootRow,
  insertRow,
  listTableValues,
  markPending,
  updateRow,
} from './sync/syncedTable';
import type {SyncedTable} from './sync/syncedTable';

export type {Cruise};

export type CruiseFields = Omit<Cruise, 'id' | 'welcomeSent'>;

type State = {cruises: SyncedTable<Cruise>};

const DATE_FIELDS = ['departDate', 'returnDate'];

export const createCruise = createPreparedEditAction(
  'cruises/create',
  (fields: CruiseFields): Cruise => ({
    ...fields,
    id: createUuid(),
    welcomeSent: false,
  }),
);

export const updateCruise = createEditAction<{
  id: string;
  changes: Partial<CruiseFields>;
}>('cruises/update');

export const markWelcomeSent = createEditAction<string>(
  'cruises/markWelcomeSent',
);

/** Dispatched by the `deleteCruise` thunk, which also handles the cruise's checklists. */
export const cruiseDeleted = createEditAction<string>('cruises/deleted');

export const cruisesReducer = createTableReducer<Cruise>('cruise', builder =>
  builder
    .addCase(createCruise, (table, {payload, meta}) => {
      insertRow(table, payload.id, payload, meta.editTimestamp);
    })
    .addCase(updateCruise, (table, {payload, meta}) => {
      const row = getRootRow(table, payload.id);
      const fields = updateRow<Cruise>(
        row,
        payload.changes,
        meta.editTimestamp,
      );
      if (row && fields.some(field => DATE_FIELDS.includes(field))) {
        row.values.welcomeSent = false;
        markPending(row, [...DATE_FIELDS, 'welcomeSent'], meta.editTimestamp);
      }
    })
    .addCase(markWelcomeSent, (table, {payload: id, meta}) => {
      updateRow(getRootRow(table, id), {welcomeSent: true}, meta.editTimestamp);
    })
    .addCase(cruiseDeleted, (table, {payload: id, meta}) => {
      deleteRow(getRootRow(table, id), meta.editTimestamp);
    }),
);

/** All cruises, by departure date ascending. */
export const selectCruises = createListSelector(
  [(state: State) => state.cruises.groups],
  groups =>
    listTableValues(groups).sort((first, second) =>
      first.departDate + first.id < second.departDate + second.id ? -1 : 1,
    ),
);

export const selectCruiseById = (state: State, id: string) =>
  getLiveValues(getRootRow(state.cruises, id));
