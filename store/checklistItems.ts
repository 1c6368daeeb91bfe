import {v4 as createUuid} from 'uuid';
import type {ChecklistItem} from '../api/generated';
import {createChecklist, deleteChecklist, restoreChecklist} from './checklists';
import {createListSelector} from './sync/createListSelector';
import {createTableReducer} from './sync/createTableReducer';
import {createEditAction, createPreparedEditAction} from './sync/editActions';
import {
  computeMove,
  getNextSortIndex,
  SORT_INDEX_STEP,
  sortBySortIndex,
} from './sync/sortIndexes';
import {
  deleteGroup,
  deleteRow,
  getLiveValues,
  insertRow,
  listGroupValues,
  listTableValues,
  restoreRow,
  updateRow,
} from './sync/syncedTable';
import type {SyncedTable} from './sync/syncedTable';

export type {ChecklistItem};

export type ChecklistItemKey = Pick<ChecklistItem, 'id' | 'listId'>;

type Table = SyncedTable<ChecklistItem>;
type State = {checklistItems: Table};

const getRow = (table: Table, {listId, id}: ChecklistItemKey) =>
  table.groups[listId]?.[id];

export const addChecklistItem = createPreparedEditAction(
  'checklistItems/add',
  (fields: {listId: string; text: string}) => ({...fields, id: createUuid()}),
);

export const toggleChecklistItem = createEditAction<ChecklistItemKey>(
  'checklistItems/toggle',
);

export const editChecklistItem = createEditAction<
  ChecklistItemKey & {text: string}
>('checklistItems/edit');

export const moveChecklistItem = createEditAction<
  ChecklistItemKey & {toIndex: number}
>('checklistItems/move');

export const deleteChecklistItem = createEditAction<ChecklistItemKey>(
  'checklistItems/delete',
);

export const restoreChecklistItem = createEditAction<ChecklistItem>(
  'checklistItems/restore',
);

export const checklistItemsReducer = createTableReducer<ChecklistItem>(
  'checklistItem',
  builder =>
    builder
      .addCase(createChecklist, (table, {payload, meta}) => {
        payload.items.forEach(({id, text}, index) => {
          const sortIndex = (index + 1) * SORT_INDEX_STEP;
          const item = {id, listId: payload.id, text, done: false, sortIndex};
          insertRow(table, payload.id, item, meta.editTimestamp);
        });
      })
      .addCase(deleteChecklist, (table, {payload: listId, meta}) => {
        deleteGroup(table.groups[listId], meta.editTimestamp);
      })
      .addCase(restoreChecklist, (table, {payload, meta}) => {
        for (const item of payload.items) {
          restoreRow(table, item.listId, item, meta.editTimestamp);
        }
      })
      .addCase(addChecklistItem, (table, {payload, meta}) => {
        const siblings = listGroupValues(table.groups[payload.listId]);
        const sortIndex = getNextSortIndex(siblings);
        const item = {...payload, done: false, sortIndex};
        insertRow(table, item.listId, item, meta.editTimestamp);
      })
      .addCase(toggleChecklistItem, (table, {payload, meta}) => {
        const row = getRow(table, payload);
        updateRow(row, {done: !row?.values.done}, meta.editTimestamp);
      })
      .addCase(editChecklistItem, (table, {payload, meta}) => {
        const {text} = payload;
        updateRow(getRow(table, payload), {text}, meta.editTimestamp);
      })
      .addCase(moveChecklistItem, (table, {payload, meta}) => {
        const group = table.groups[payload.listId];
        const items = listGroupValues(group);
        for (const moved of computeMove(items, payload.id, payload.toIndex)) {
          updateRow(group?.[moved.id], moved, meta.editTimestamp);
        }
      })
      .addCase(deleteChecklistItem, (table, {payload, meta}) => {
        deleteRow(getRow(table, payload), meta.editTimestamp);
      })
      .addCase(restoreChecklistItem, (table, {payload, meta}) => {
        restoreRow(table, payload.listId, payload, meta.editTimestamp);
      }),
);

/** One list's items in display order. An item's object changes only when its values do. */
export const selectChecklistItems = createListSelector(
  [(state: State, listId: string) => state.checklistItems.groups[listId]],
  group => sortBySortIndex(listGroupValues(group)),
);

/** Keeps its identity when an item is ticked or edited. */
export const selectChecklistItemIds = createListSelector(
  [selectChecklistItems],
  items => items.map(item => item.id),
);

export const selectChecklistItem = (state: State, key: ChecklistItemKey) =>
  getLiveValues(getRow(state.checklistItems, key));

export const selectChecklistProgress = createListSelector(
  [selectChecklistItems],
  items => ({
    doneCount: items.filter(item => item.done).length,
    totalCount: items.length,
  }),
);

export const selectAllChecklistItems = createListSelector(
  [(state: State) => state.checklistItems.groups],
  groups => sortBySortIndex(listTableValues(groups)),
);
