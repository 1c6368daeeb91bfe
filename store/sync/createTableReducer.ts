import {createReducer, type ActionReducerMapBuilder} from '@reduxjs/toolkit';
import {userDataErased} from '../userData';
import {applyResponse, syncResponseReceived} from './applyResponse';
import {
  createEmptyTable,
  type RowValues,
  type SyncedTable,
} from './syncedTable';
import type {RowKind} from './tables';

/** Creates the reducer of a synced table from its edit cases. */
export const createTableReducer = <Values extends RowValues>(
  kind: RowKind,
  addEditCases: (builder: ActionReducerMapBuilder<SyncedTable<Values>>) => void,
) =>
  createReducer(createEmptyTable<Values>(), builder => {
    builder
      .addCase(userDataErased, () => createEmptyTable<Values>())
      .addCase(syncResponseReceived, (table, {payload}) => {
        applyResponse(table, kind, payload);
      });
    addEditCases(builder);
  });
