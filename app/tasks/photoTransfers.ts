import {isAnyOf} from '@reduxjs/toolkit';
import {
  appForegrounded,
  connectionRestored,
  selectIsConnected,
} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {photoFilesSaved} from '../../store/photoFiles';
import {selectSyncedPhotoIds} from '../../store/photos';
import {transferPhotos} from '../../store/photoTransfers';
import type {BackgroundTask} from '../context';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Transfers photos at launch, when their records sync, on foreground and on reconnection. */
export const startPhotoTransfers: BackgroundTask = ({store, services}) => {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isStopped = false;
  // Runs are chained, so that no two transfer the same photo.
  let lastRun: Promise<unknown> = services.photoFiles
    .listUris()
    .then(uris => store.dispatch(photoFilesSaved(uris)));

  const runTransfers = async () => {
    clearTimeout(retryTimer);
    if (isStopped || !selectIsConnected(store.getState())) {
      return;
    }
    const needsRetry = await store.dispatch(transferPhotos()).catch(() => true);
    if (needsRetry && !isStopped) {
      retryTimer = setTimeout(queueRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  };

  const queueRun = () => {
    lastRun = lastRun.then(runTransfers);
  };

  const unsubscribe = store.dispatch(
    addAppListener({
      predicate: (action, state, previousState) =>
        isAnyOf(appForegrounded, connectionRestored)(action) ||
        selectSyncedPhotoIds(state) !== selectSyncedPhotoIds(previousState),
      effect: () => {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        queueRun();
      },
    }),
  );
  queueRun();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
