import {isApiError} from '../../api/errors';
import {api} from '../../api/generated';
import type {AppThunk} from '../store';
import {syncResponseReceived} from './applyResponse';
import {collectChanges} from './pendingRows';
import {
  selectIsAccountGone,
  selectSyncStatus,
  syncFinished,
  syncStarted,
  type SyncOutcome,
} from './syncStatus';
import {selectCursor} from './tables';

/** Sends requests until nothing is left to push or pull. A rejected row is sent once a run. */
const exchangeChanges =
  (): AppThunk<Promise<SyncOutcome>> => async (dispatch, getState) => {
    const {accountChangeCount} = selectSyncStatus(getState());
    const rejectedIds = new Set<string>();
    let changes = collectChanges(getState(), rejectedIds);
    let hasMoreRows = true;

    while (hasMoreRows || changes.length > 0) {
      const syncRequest = {cursor: selectCursor(getState()), changes};
      const {data: response, error} = await dispatch(
        api.endpoints.syncRows.initiate({syncRequest}, {track: false}),
      );
      if (
        selectSyncStatus(getState()).accountChangeCount !== accountChangeCount
      ) {
        return {errorKind: null, rejectedRowCount: 0};
      }
      if (!response?.rows) {
        const errorKind = isApiError(error) ? error.kind : 'unreachable';
        return {errorKind, rejectedRowCount: rejectedIds.size};
      }

      const rejectedIndexes = new Set(
        response.rejections.map(rejection => rejection.changeIndex),
      );
      const acceptedChanges = changes.filter(
        (_, index) => !rejectedIndexes.has(index),
      );
      changes
        .filter((_, index) => rejectedIndexes.has(index))
        .forEach(change => rejectedIds.add(change.record.values.id));
      dispatch(syncResponseReceived({acceptedChanges, response}));

      const wasCursorReset = selectCursor(getState()) !== response.cursor;
      hasMoreRows = response.hasMore || wasCursorReset;
      changes = collectChanges(getState(), rejectedIds);
    }
    return {errorKind: null, rejectedRowCount: rejectedIds.size};
  };

/** Syncs now, unless a sync is running or the account is unavailable. `syncStatus` holds the outcome. */
export const runSync =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const {isRunning, isChangingAccount} = selectSyncStatus(getState());
    if (isRunning || isChangingAccount || selectIsAccountGone(getState())) {
      return;
    }
    dispatch(syncStarted());
    let outcome: SyncOutcome = {errorKind: 'unavailable', rejectedRowCount: 0};
    try {
      outcome = await dispatch(exchangeChanges());
    } finally {
      dispatch(syncFinished(outcome));
    }
  };
