import {isAnyOf} from '@reduxjs/toolkit';
import {millisecondsInDay} from 'date-fns/constants';
import {api} from '../../api/generated';
import {appForegrounded, connectionRestored} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {selectPortsRefreshedAt} from '../../store/ports';
import {syncResponseReceived} from '../../store/sync/applyResponse';
import type {BackgroundTask} from '../context';

/**
 * Downloads the port directory once a day: at launch, on foreground, on reconnection, or when a
 * sync shows that the server answers again.
 */
export const startPortsRefresh: BackgroundTask = ({store}) => {
  const refreshIfDue = () => {
    const refreshedAt = selectPortsRefreshedAt(store.getState()) ?? 0;
    // The absolute value covers a clock that was set back.
    if (Math.abs(Date.now() - refreshedAt) >= millisecondsInDay) {
      store.dispatch(
        api.endpoints.listPorts.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }
  };
  refreshIfDue();
  return store.dispatch(
    addAppListener({
      matcher: isAnyOf(
        appForegrounded,
        connectionRestored,
        syncResponseReceived,
      ),
      effect: refreshIfDue,
    }),
  );
};
