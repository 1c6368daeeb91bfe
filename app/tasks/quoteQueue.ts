import {isAnyOf, type ListenerEffectAPI} from '@reduxjs/toolkit';
import {hasErrorKind} from '../../api/errors';
import {api, type QuoteSubmission} from '../../api/generated';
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

const FIRST_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 120_000;
const POLL_DELAY_FACTOR = 1.5;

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
  let delayMs = FIRST_POLL_DELAY_MS;
  do {
    await syncQuotes(effectApi);
    await effectApi.delay(delayMs);
    delayMs = Math.min(delayMs * POLL_DELAY_FACTOR, MAX_POLL_DELAY_MS);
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
        if (hasWork && selectIsConnected(state) && selectIsForeground(state)) {
          await pollQuotes(effectApi);
        }
      },
    }),
  );
  if (selectHasQueuedQuote(store.getState())) {
    store.dispatch(refreshQuotes());
  }
  return () => removeListener({cancelActive: true});
};
