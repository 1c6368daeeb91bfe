import type {Middleware} from '@reduxjs/toolkit';
import {isEditAction} from './editActions';
import {selectLatestPendingTimestamp} from './pendingRows';
import {selectServerTimestamp, type SyncedState} from './tables';

/** Makes each edit later than everything the device has seen, whatever the phone's clock says. */
export const editTimestampMiddleware: Middleware<object, SyncedState> =
  store => next => action => {
    if (!isEditAction(action)) {
      return next(action);
    }
    const state = store.getState();
    const editTimestamp = Math.max(
      action.meta.editTimestamp,
      selectServerTimestamp(state) + 1,
      selectLatestPendingTimestamp(state) + 1,
    );
    return next({...action, meta: {editTimestamp}});
  };
