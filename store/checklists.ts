import {v4 as createUuid} from 'uuid';
import type {Checklist} from '../api/generated';
import type {ChecklistItem} from './checklistItems';
import type {Cruise} from './cruises';
import {createListSelector} from './sync/createListSelector';
import {createTableReducer} from './sync/createTableReducer';
import {createEditAction, createPreparedEditAction} from './sync/editActions';
import {getNextSortIndex, sortBySortIndex} from './sync/sortIndexes';
import {
  deleteRow,
  getLiveValues,
  getRootRow,
  insertRow,
  listTableValues,
  restoreRow,
  updateRow,
} from './sync/syncedTable';
import type {SyncedTable} from './sync/syncedTable';

export type {Checklist};

export type ChecklistTemplate = Checklist['template'];

type NewChecklist = Omit<Checklist, 'id' | 'sortIndex'> & {itemTexts: string[]};

type State = {checklists: SyncedTable<Checklist>};

export const createChecklist = createPreparedEditAction(
  'checklists/create',
  ({itemTexts, ...fields}: NewChecklist) => ({
    ...fields,
    id: createUuid(),
    items: itemTexts.map(text => ({id: createUuid(), text})),
  }),
);

export const renameChecklist = createEditAction<{id: string; title: string}>(
  'checklists/rename',
);

export const detachChecklist = createEditAction<string>('checklists/detach');

/** Deletes a list and its items. */
export const deleteChecklist = createEditAction<string>('checklists/delete');

export const restoreChecklist = createEditAction<{
  list: Checklist;
  items: ChecklistItem[];
}>('checklists/restore');

export const checklistsReducer = createTableReducer<Checklist>(
  'checklist',
  builder =>
    builder
      .addCase(createChecklist, (table, {payload, meta}) => {
        const {id, cruiseId, title, template} = payload;
        const sortIndex = getNextSortIndex(listTableValues(table.groups));
        const list = {id, cruiseId, title, template, sortIndex};
        insertRow(table, id, list, meta.editTimestamp);
      })
      .addCase(renameChecklist, (table, {payload: {id, title}, meta}) => {
        updateRow(getRootRow(table, id), {title}, meta.editTimestamp);
      })
      .addCase(detachChecklist, (table, {payload: id, meta}) => {
        updateRow(getRootRow(table, id), {cruiseId: null}, meta.editTimestamp);
      })
      .addCase(deleteChecklist, (table, {payload: id, meta}) => {
        deleteRow(getRootRow(table, id), meta.editTimestamp);
      })
      .addCase(restoreChecklist, (table, {payload: {list}, meta}) => {
        restoreRow(table, list.id, list, meta.editTimestamp);
      }),
);

/** All lists, in creation order. */
export const selectChecklists = createListSelector(
  [(state: State) => state.checklists.groups],
  groups => sortBySortIndex(listTableValues(groups)),
);

export const selectChecklistById = (state: State, id: string) =>
  getLiveValues(getRootRow(state.checklists, id));

export const selectCruiseChecklists = createListSelector(
  [selectChecklists, (_state: State, cruiseId: string) => cruiseId],
  (lists, cruiseId) => lists.filter(list => list.cruiseId === cruiseId),
);

/** Includes lists whose cruise another device deleted before it received them. */
export const selectStandaloneChecklists = createListSelector(
  [selectChecklists, (state: {cruises: SyncedTable<Cruise>}) => state.cruises],
  (lists, cruises) =>
    lists.filter(
      ({cruiseId}) =>
        cruiseId === null || !getLiveValues(getRootRow(cruises, cruiseId)),
    ),
);
