import {isAnyOf, isRejectedWithValue} from '@reduxjs/toolkit';
import {hasErrorKind} from '../../api/errors';
import {computeBackoffDelayMs} from '../../helpers/backoff';
import {
  appBackgrounded,
  appForegrounded,
  connectionRestored,
  selectIsConnected,
  selectIsForeground,
} from '../lifecycle';
import {addAppListener} from '../listeners';
import type {AppStore} from '../store';
import {isEditAction} from './editActions';
import {selectPendingRowCount} from './pendingRows';
import {runSync} from './runSync';
import {
  accountChangeFinished,
  selectSyncStatus,
  syncFinished,
} from './syncStatus';

export const EDIT_DEBOUNCE_MS = 800;
export const POLL_INTERVAL_MS = 5 * 60_000;
const RETRY_BACKOFF = {firstDelayMs: 2_000, maxDelayMs: POLL_INTERVAL_MS};

/** A 401 on any request starts a sync, whose own 401 confirms that the account is gone. */
const isImmediateTrigger = (action: unknown) =>
  isAnyOf(appForegrounded, connectionRestored, accountChangeFinished)(action) ||
  (isRejectedWithValue(action) && hasErrorKind(action.payload, 'unauthorized'));

/** Syncs at launch, after edits, on foreground and on reconnect. Returns a function that stops it. */
export const startSyncScheduler = (store: AppStore): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRerunRequested = false;

  const requestSync = () => {
    const state = store.getState();
    isRerunRequested = selectSyncStatus(state).isRunning;
    if (selectIsConnected(state)) {
      store.dispatch(runSync());
    }
  };

  const scheduleSync = (delayMs: number) => {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  };

  const scheduleNextSync = (hasFailed: boolean) => {
    const state = store.getState();
    failureCount = hasFailed ? failureCount + 1 : 0;
    if (isRerunRequested) {
      scheduleSync(0);
    } else if (selectIsForeground(state)) {
      scheduleSync(
        hasFailed
          ? computeBackoffDelayMs(RETRY_BACKOFF, failureCount - 1)
          : POLL_INTERVAL_MS,
      );
    }
  };

  const unsubscribe = store.dispatch(
    addAppListener({
      predicate: action =>
        isEditAction(action) ||
        isImmediateTrigger(action) ||
        isAnyOf(syncFinished, appBackgrounded)(action),
      effect: action => {
        if (isEditAction(action)) {
          scheduleSync(EDIT_DEBOUNCE_MS);
        } else if (syncFinished.match(action)) {
          scheduleNextSync(action.payload.errorKind !== null);
        } else if (appBackgrounded.match(action)) {
          // Timers stop in the background, so a debounced edit is sent now.
          clearTimeout(timer);
          if (selectPendingRowCount(store.getState()) > 0) {
            requestSync();
          }
        } else {
          failureCount = 0;
          requestSync();
        }
      },
    }),
  );
  requestSync();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};
