import {isAnyOf} from '@reduxjs/toolkit';
import {hasErrorKind} from '../../api/errors';
import {api} from '../../api/generated';
import {
  appForegrounded,
  connectionRestored,
  selectIsConnected,
} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {
  appOpened,
  removeUsageEvents,
  selectPendingUsageEvents,
} from '../../store/usage';
import type {BackgroundTask} from '../context';

/** Sends the recorded event names in one batch when the app opens or reconnects. */
export const startUsageEvents: BackgroundTask = ({store}) => {
  let isSending = false;

  const sendEvents = async () => {
    const state = store.getState();
    const names = selectPendingUsageEvents(state);
    if (isSending || names.length === 0 || !selectIsConnected(state)) {
      return;
    }
    isSending = true;
    const {error} = await store.dispatch(
      api.endpoints.recordUsageEvents.initiate(
        {usageEventBatch: {names}},
        {track: false},
      ),
    );
    isSending = false;
    if (!error || hasErrorKind(error, 'rejected')) {
      store.dispatch(removeUsageEvents(names.length));
    }
  };

  store.dispatch(appOpened());
  sendEvents();
  return store.dispatch(
    addAppListener({
      matcher: isAnyOf(appForegrounded, connectionRestored),
      effect: action => {
        if (appForegrounded.match(action)) {
          store.dispatch(appOpened());
        }
        return sendEvents();
      },
    }),
  );
};
