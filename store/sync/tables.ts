import type {SyncRow} from '../../api/generated';
import type {RowValues, SyncedTable} from './syncedTable';

export type SyncRecord = SyncRow['record'];
export type RowKind = SyncRecord['kind'];

/** The state key of each kind's table. Parents precede their children, and are pushed first. */
export const TABLE_NAMES = {
  cruise: 'cruises',
  checklist: 'checklists',
  checklistItem: 'checklistItems',
  favourite: 'favourites',
  photo: 'photos',
} as const satisfies Record<RowKind, string>;

export const ROW_KINDS = Object.keys(TABLE_NAMES) as RowKind[];

export type SyncedState = Record<
  (typeof TABLE_NAMES)[RowKind],
  SyncedTable<RowValues>
>;

export const listTables = (state: SyncedState) =>
  Object.values(TABLE_NAMES).map(name => state[name]);

export const getGroupId = (record: SyncRecord): string => {
  switch (record.kind) {
    case 'checklistItem':
      return record.values.listId;
    case 'photo':
      return record.values.cruiseId;
    default:
      return record.values.id;
  }
};

/** The lowest cursor. After a kill between two tables' writes, the pull resumes at the older one. */
export const selectCursor = (state: SyncedState): number =>
  Math.min(...listTables(state).map(table => table.cursor));

/** The server's clock at the last sync, or 0 before the first. */
export const selectServerTimestamp = (state: SyncedState): number =>
  Math.max(...listTables(state).map(table => table.serverTimestamp));
