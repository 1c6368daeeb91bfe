import {weakMapMemoize} from '@reduxjs/toolkit';
import type {SyncRequest} from '../../api/generated';
import {replaceLoneSurrogates} from '../../helpers/codePoints';
import type {RowGroup, RowValues, SyncedRow} from './syncedTable';
import {
  listTables,
  ROW_KINDS,
  TABLE_NAMES,
  type RowKind,
  type SyncedState,
  type SyncRecord,
} from './tables';

export type SyncChange = SyncRequest['changes'][number];

/**
 * Characters of JSON. Small enough to upload within the request timeout on a ship's Wi-Fi,
 * and to stay under the server's 500 changes a request.
 */
const MAX_BATCH_LENGTH = 48_000;

const summarizeGroup = weakMapMemoize((group: RowGroup<RowValues>) => {
  const rows = Object.values(group).filter(row => row.pending);
  const timestamps = rows.flatMap(row => Object.values(row.pending ?? {}));
  return {rows, latestTimestamp: Math.max(0, ...timestamps)};
});

/** Memoised by table and by group, so that an edit rescans one group's rows. */
const listPendingGroups = weakMapMemoize(
  (groups: Record<string, RowGroup<RowValues>>) =>
    Object.values(groups)
      .map(group => summarizeGroup(group))
      .filter(summary => summary.rows.length > 0),
);

const selectPendingGroups = (state: SyncedState) =>
  listTables(state).flatMap(table => listPendingGroups(table.groups));

export const selectPendingRowCount = (state: SyncedState): number =>
  selectPendingGroups(state).reduce((count, {rows}) => count + rows.length, 0);

export const selectLatestPendingTimestamp = (state: SyncedState): number =>
  selectPendingGroups(state).reduce(
    (latest, {latestTimestamp}) => Math.max(latest, latestTimestamp),
    0,
  );

const buildChange = (kind: RowKind, row: SyncedRow<RowValues>): SyncChange => {
  const values = Object.fromEntries(
    Object.entries(row.values).map(([field, value]) => [
      field,
      typeof value === 'string' ? replaceLoneSurrogates(value) : value,
    ]),
  ) as RowValues;
  return {
    record: {kind, values} as SyncRecord,
    isDeleted: row.isDeleted,
    timestamps: row.pending ?? {},
  };
};

/** Returns the changes for one request, leaving out the rows in `excludedIds`. */
export const collectChanges = (
  state: SyncedState,
  excludedIds: ReadonlySet<string>,
): SyncChange[] => {
  const changes: SyncChange[] = [];
  let batchLength = 0;
  for (const kind of ROW_KINDS) {
    for (const {rows} of listPendingGroups(state[TABLE_NAMES[kind]].groups)) {
      for (const row of rows.filter(each => !excludedIds.has(each.values.id))) {
        const change = buildChange(kind, row);
        changes.push(change);
        batchLength += JSON.stringify(change).length;
        if (batchLength >= MAX_BATCH_LENGTH) {
          return changes;
        }
      }
    }
  }
  return changes;
};
