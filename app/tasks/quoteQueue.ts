import {isAnyOf, type ListenerEffectAPI} from '@reduxjs/toolkit';
import {hasErrorKind} from '../../api/errors';
import {api, type QuoteSubmission} from '../../api/generated';
import {computeBackoffDelayMs} from '../../helpers/backoff';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsConnected,
  selectIsForeground,
} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {
  createQuote,
  quoteAcknowledged,
  quoteRejected,
  quotesReceived,
  refreshQuotes,
  retryQuote,
  selectHasQueuedQuote,
  selectQuotes,
} from '../../store/quotes';
import type {AppDispatch, RootState} from '../../store/store';
import {userDataErased} from '../../store/userData';
import type {BackgroundTask} from '../context';

const POLL_BACKOFF = {firstDelayMs: 2_000, maxDelayMs: 120_000};

type EffectApi = ListenerEffectAPI<RootState, AppDispatch>;

/** Submitting is idempotent, so a new request and a retry take the same path. */
const sendQuote = async (
  dispatch: AppDispatch,
  quoteSubmission: QuoteSubmission,
) => {
  const options = {track: false};
  const result = await dispatch(
    api.endpoints.submitQuote.initiate({quoteSubmission}, options),
  );
  return result.data?.status === 'failed'
    ? dispatch(
        api.endpoints.retryQuote.initiate({quoteId: result.data.id}, options),
      )
    : result;
};

/**
 * Fetches before it sends, so that a list is never older than an acknowledgement.
 * `pause` throws once the effect is cancelled, which discards a late response.
 */
const syncQuotes = async ({dispatch, getState, pause}: EffectApi) => {
  const list = await pause(
    dispatch(
      api.endpoints.listQuotes.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    ),
  );
  if (!list.isSuccess) {
    return;
  }
  dispatch(quotesReceived(list.data));
  for (const {isPending, ...quote} of selectQuotes(getState())) {
    if (isPending) {
      const {data, error} = await pause(sendQuote(dispatch, quote));
      if (data) {
        dispatch(quoteAcknowledged(data));
      } else if (hasErrorKind(error, 'rejected')) {
        dispatch(quoteRejected(quote.id));
      }
    }
  }
};

const pollQuotes = async (effectApi: EffectApi) => {
  let retryCount = 0;
  do {
    await syncQuotes(effectApi);
    await effectApi.delay(computeBackoffDelayMs(POLL_BACKOFF, retryCount));
    retryCount += 1;
  } while (selectHasQueuedQuote(effectApi.getState()));
};

/** Sends queued quote requests, and polls with backoff until each is sent or failed. */
export const startQuoteQueue: BackgroundTask = ({store}) => {
  const removeListener = store.dispatch(
    addAppListener({
      matcher: isAnyOf(
        appBackgrounded,
        appForegrounded,
        connectionLost,
        connectionRestored,
        createQuote,
        refreshQuotes,
        retryQuote,
        userDataErased,
      ),
      effect: async (action, effectApi) => {
        effectApi.cancelActiveListeners();
        const state = effectApi.getState();
        const hasWork =
          refreshQuotes.match(action) || selectHasQueuedQuote(state);
        if (!hasWork || !selectIsConnected(state)) {
          return;
        }
        // In the background there is one attempt, for a user who leaves right after submitting.
        await (selectIsForeground(state)
          ? pollQuotes(effectApi)
          : syncQuotes(effectApi));
      },
    }),
  );
  if (selectHasQueuedQuote(store.getState())) {
    store.dispatch(refreshQuotes());
  }
  return () => removeListener({cancelActive: true});
};
