import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ApiError} from '../../api/errors';

export interface SyncOutcome {
  errorKind: ApiError['kind'] | null;
  rejectedRowCount: number;
}

interface SyncStatus extends SyncOutcome {
  isRunning: boolean;
  /** No sync runs while the device joins, leaves or deletes an account. */
  isChangingAccount: boolean;
  /** A response to a request that was sent under an earlier count is discarded. */
  accountChangeCount: number;
}

const initialState: SyncStatus = {
  errorKind: null,
  rejectedRowCount: 0,
  isRunning: false,
  isChangingAccount: false,
  accountChangeCount: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStarted: state => {
      state.isRunning = true;
    },
    syncFinished: (state, {payload}: PayloadAction<SyncOutcome>) => ({
      ...state,
      ...payload,
      isRunning: false,
    }),
    accountChangeStarted: state => {
      state.isChangingAccount = true;
      state.accountChangeCount += 1;
    },
    accountChangeFinished: state => {
      state.isChangingAccount = false;
      state.errorKind = null;
    },
  },
  selectors: {
    selectSyncStatus: state => state,
    selectIsAccountGone: state => state.errorKind === 'unauthorized',
  },
});

export const {
  syncStarted,
  syncFinished,
  accountChangeStarted,
  accountChangeFinished,
} = syncStatusSlice.actions;
export const {selectSyncStatus, selectIsAccountGone} =
  syncStatusSlice.selectors;
