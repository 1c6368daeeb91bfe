import {createReducer} from '@reduxjs/toolkit';
import type {ActionReducerMapBuilder} from '@reduxjs/toolkit';

import {userDataErased} from '../userData';
import {createEmptyTable} from './syncedTable';
import type {RowValues, SyncedTable} from './syncedTable';

type RowKind = 'cruise' | 'checklist' | 'checklistItem' | 'favourite' | 'photo';

/** Creates the reducer of a synced table from its edit cases. */
export const createTableReducer = <Values extends RowValues>(
  _kind: RowKind,
  addEditCases: (builder: ActionReducerMapBuilder<SyncedTable<Values>>) => void,
) =>
  createReducer(createEmptyTable<Values>(), builder => {
    builder.addCase(userDataErased, () => createEmptyTable<Values>());
    addEditCases(builder);
  });
