import {createAction} from '@reduxjs/toolkit';
import type {SyncResponse, SyncRow} from '../../api/generated';
import type {SyncChange} from './pendingRows';
import {
  isSameValue,
  putRow,
  stampAllFields,
  type RowValues,
  type SyncedTable,
} from './syncedTable';
import {getGroupId, type RowKind, type SyncRecord} from './tables';

interface SyncExchange {
  acceptedChanges: SyncChange[];
  response: SyncResponse;
}

type Table = SyncedTable<RowValues>;

export const syncResponseReceived = createAction<SyncExchange>(
  'sync/responseReceived',
);

const getRow = (table: Table, record: SyncRecord) =>
  table.groups[getGroupId(record)]?.[record.values.id];

const removeRow = (table: Table, record: SyncRecord) => {
  const groupId = getGroupId(record);
  const group = table.groups[groupId] ?? {};
  delete group[record.values.id];
  if (Object.keys(group).length === 0) {
    delete table.groups[groupId];
  }
};

/** A field that was edited again during the request has a new timestamp, and stays pending. */
const acknowledgeChange = (table: Table, {record, timestamps}: SyncChange) => {
  const row = getRow(table, record);
  if (!row?.pending) {
    return;
  }
  const remainingEntries = Object.entries(row.pending).filter(
    ([field, timestamp]) => timestamp !== timestamps[field],
  );
  if (remainingEntries.length > 0) {
    row.pending = Object.fromEntries(remainingEntries);
  } else {
    delete row.pending;
  }
};

/** Takes the server's values for all but the pending fields, which the next request merges. */
const receiveRow = (table: Table, {record, isDeleted, timestamp}: SyncRow) => {
  const row = getRow(table, record);
  if (isDeleted && !row?.pending) {
    removeRow(table, record);
    return;
  }
  if (!row) {
    const {values} = record;
    putRow(table, getGroupId(record), {values, isDeleted, timestamp});
    return;
  }
  const changedEntries = Object.entries(record.values).filter(
    ([field, value]) =>
      row.pending?.[field] === undefined &&
      !isSameValue(value, row.values[field as keyof RowValues]),
  );
  Object.assign(row.values, Object.fromEntries(changedEntries));
  row.timestamp = timestamp;
  if (row.pending?.isDeleted === undefined) {
    row.isDeleted = false;
  }
};

/** Keeps each row's timestamps, so that it does not overwrite newer edits in the account. */
const markAllRowsPending = (table: Table) => {
  for (const group of Object.values(table.groups)) {
    for (const row of Object.values(group)) {
      row.pending = {
        ...stampAllFields(row.values, row.timestamp),
        ...row.pending,
      };
    }
  }
};

/**
 * Applies the part of an exchange that belongs to `kind`. If the table's cursor refers to another
 * account or to revisions that the server lost, the table starts again and uploads all its rows.
 */
export const applyResponse = (
  table: Table,
  kind: RowKind,
  {acceptedChanges, response}: SyncExchange,
) => {
  const isOtherAccount =
    table.userId !== null && table.userId !== response.userId;
  table.userId = response.userId;
  if (isOtherAccount || response.isCursorUnknown) {
    table.cursor = 0;
    markAllRowsPending(table);
    return;
  }
  acceptedChanges
    .filter(change => change.record.kind === kind)
    .forEach(change => acknowledgeChange(table, change));
  response.rows
    .filter(row => row.record.kind === kind)
    .forEach(row => receiveRow(table, row));
  table.cursor = response.cursor;
  table.serverTimestamp = response.serverTimestamp;
};
