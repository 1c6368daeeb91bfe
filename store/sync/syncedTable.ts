import {shallowEqual} from 'react-redux';

export type RowValues = {id: string};

export type SyncedRow<Values extends RowValues> = {
  values: Values;
  /** True from a local deletion until the server acknowledges it, which removes the row. */
  isDeleted: boolean;
  /** The server's latest timestamp for the row, in epoch milliseconds; 0 before its first sync. */
  timestamp: number;
  /** Edit timestamp of each unacknowledged field, `isDeleted` included. Absent when synced. */
  pending?: Record<string, number>;
};

export type RowGroup<Values extends RowValues> = Record<
  string,
  SyncedRow<Values>
>;

/**
 * The state of one synced slice. Rows are grouped by their parent's id, or by their own if they
 * have no parent, so that an edit copies and saves one group whatever the table's size.
 * Each table has its own cursor, because it is saved independently of the others.
 */
export type SyncedTable<Values extends RowValues> = {
  groups: Record<string, RowGroup<Values>>;
  /** The account that `cursor` refers to; null before the first sync. */
  userId: string | null;
  cursor: number;
  /** The server's clock at the last sync, which no timestamp received from it exceeds. */
  serverTimestamp: number;
};

export const createEmptyTable = <
  Values extends RowValues,
>(): SyncedTable<Values> => ({
  groups: {},
  userId: null,
  cursor: 0,
  serverTimestamp: 0,
});

export const isSameValue = (first: unknown, second: unknown): boolean =>
  shallowEqual(first, second);

const stampFields = (
  fields: string[],
  timestamp: number,
): Record<string, number> =>
  Object.fromEntries(fields.map(field => [field, timestamp]));

export const stampAllFields = (values: RowValues, timestamp: number) =>
  stampFields([...Object.keys(values), 'isDeleted'], timestamp);

export const markPending = (
  row: SyncedRow<RowValues>,
  fields: string[],
  timestamp: number,
) => {
  row.pending = {...row.pending, ...stampFields(fields, timestamp)};
};

export const putRow = <Values extends RowValues>(
  table: SyncedTable<Values>,
  groupId: string,
  row: SyncedRow<Values>,
) => {
  table.groups[groupId] ??= {};
  table.groups[groupId][row.values.id] = row;
};

export const insertRow = <Values extends RowValues>(
  table: SyncedTable<Values>,
  groupId: string,
  values: Values,
  timestamp: number,
) => {
  const pending = stampAllFields(values, timestamp);
  putRow(table, groupId, {values, isDeleted: false, timestamp: 0, pending});
};

/** Applies the `changes` that differ from the row's values, and returns their field names. */
export const updateRow = <Values extends RowValues>(
  row: SyncedRow<Values> | undefined,
  changes: NoInfer<Partial<Values>>,
  timestamp: number,
): string[] => {
  if (!row || row.isDeleted) {
    return [];
  }
  const changedEntries = Object.entries(changes).filter(
    ([field, value]) =>
      value !== undefined &&
      !isSameValue(value, row.values[field as keyof Values]),
  );
  const changedFields = changedEntries.map(([field]) => field);
  if (changedFields.length > 0) {
    Object.assign(row.values, Object.fromEntries(changedEntries));
    markPending(row, changedFields, timestamp);
  }
  return changedFields;
};

export const deleteRow = (
  row: SyncedRow<RowValues> | undefined,
  timestamp: number,
) => {
  if (row && !row.isDeleted) {
    row.isDeleted = true;
    markPending(row, ['isDeleted'], timestamp);
  }
};

export const deleteGroup = (
  group: RowGroup<RowValues> | undefined,
  timestamp: number,
) => Object.values(group ?? {}).forEach(row => deleteRow(row, timestamp));

/** Undoes a deletion. Stamps only `isDeleted`, so stale `values` overwrite nothing on the server. */
export const restoreRow = <Values extends RowValues>(
  table: SyncedTable<Values>,
  groupId: string,
  values: Values,
  timestamp: number,
) => {
  const row = table.groups[groupId]?.[values.id] ?? {values, timestamp: 0};
  const restoredRow = {...row, isDeleted: false};
  markPending(restoredRow, ['isDeleted'], timestamp);
  putRow(table, groupId, restoredRow);
};

/** Returns a row of a table whose rows have no parent. */
export const getRootRow = <Values extends RowValues>(
  table: SyncedTable<Values>,
  id: string,
) => table.groups[id]?.[id];

export const getLiveValues = <Values extends RowValues>(
  row: SyncedRow<Values> | undefined,
) => (row?.isDeleted ? undefined : row?.values);

export const listGroupValues = <Values extends RowValues>(
  group: RowGroup<Values> | undefined,
): Values[] =>
  Object.values(group ?? {})
    .filter(row => !row.isDeleted)
    .map(row => row.values);

export const listTableValues = <Values extends RowValues>(
  groups: SyncedTable<Values>['groups'],
): Values[] => Object.values(groups).flatMap(listGroupValues);
