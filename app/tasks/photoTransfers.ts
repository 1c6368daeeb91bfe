import {isAnyOf} from '@reduxjs/toolkit';
import {computeBackoffDelayMs} from '../../helpers/backoff';
import {createJobQueue} from '../../helpers/jobQueue';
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

const RETRY_BACKOFF = {firstDelayMs: 2_000, maxDelayMs: 15 * 60_000};

/** Transfers photos at launch, when their records sync, on foreground and on reconnection. */
export const startPhotoTransfers: BackgroundTask = ({store, services}) => {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;
  // Runs are queued, so that no two transfer the same photo.
  const enqueueJob = createJobQueue();
  enqueueJob(async () =>
    store.dispatch(photoFilesSaved(await services.photoFiles.listUris())),
  );

  const runTransfers = async () => {
    clearTimeout(retryTimer);
    if (isStopped || !selectIsConnected(store.getState())) {
      return;
    }
    const needsRetry = await store.dispatch(transferPhotos()).catch(() => true);
    if (needsRetry && !isStopped) {
      const delayMs = computeBackoffDelayMs(RETRY_BACKOFF, retryCount);
      retryTimer = setTimeout(enqueueRun, delayMs);
      retryCount += 1;
    }
  };

  const enqueueRun = () => {
    enqueueJob(runTransfers);
  };

  const unsubscribe = store.dispatch(
    addAppListener({
      predicate: (action, state, previousState) =>
        isAnyOf(appForegrounded, connectionRestored)(action) ||
        selectSyncedPhotoIds(state) !== selectSyncedPhotoIds(previousState),
      effect: () => {
        retryCount = 0;
        enqueueRun();
      },
    }),
  );
  enqueueRun();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
