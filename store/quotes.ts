import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Quote, QuoteSubmission} from '../api/generated';
import {userDataErased} from './userData';

export interface StoredQuote extends Quote {
  /** True until the server has acknowledged the submission or the retry. */
  isPending: boolean;
}

export type QuoteFields = Omit<QuoteSubmission, 'id'>;

interface QuotesState {
  /** Newest first. */
  quotes: StoredQuote[];
}

const initialState: QuotesState = {quotes: []};

const updateQuote = (
  state: QuotesState,
  id: string,
  changes: Partial<StoredQuote>,
) => {
  state.quotes = state.quotes.map(quote =>
    quote.id === id ? {...quote, ...changes} : quote,
  );
};

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    createQuote: {
      prepare: (fields: QuoteFields) => ({
        payload: {
          ...fields,
          id: createUuid(),
          createdAt: new Date().toISOString(),
        },
      }),
      reducer: (state, {payload}: PayloadAction<Omit<Quote, 'status'>>) => {
        state.quotes.unshift({...payload, status: 'queued', isPending: true});
      },
    },
    retryQuote: (state, {payload: id}: PayloadAction<string>) =>
      updateQuote(state, id, {status: 'queued', isPending: true}),
    quoteAcknowledged: (state, {payload}: PayloadAction<Quote>) =>
      updateQuote(state, payload.id, {...payload, isPending: false}),
    quoteRejected: (state, {payload: id}: PayloadAction<string>) =>
      updateQuote(state, id, {status: 'failed', isPending: false}),
    quotesReceived: (state, {payload}: PayloadAction<Quote[]>) => {
      const quotesById = new Map<string, StoredQuote>(
        payload.map(quote => [quote.id, {...quote, isPending: false}]),
      );
      for (const quote of state.quotes) {
        if (quote.isPending) {
          quotesById.set(quote.id, quote);
        } else if (!quotesById.has(quote.id)) {
          // It belongs to the device's previous account, so this account will never send it.
          const status = quote.status === 'sent' ? 'sent' : 'failed';
          quotesById.set(quote.id, {...quote, status});
        }
      }
      state.quotes = [...quotesById.values()].sort(
        (first, second) =>
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      );
    },
    /** Asks the quote queue to fetch the account's requests. */
    refreshQuotes: () => {},
  },
  extraReducers: builder => builder.addCase(userDataErased, () => initialState),
  selectors: {
    selectQuotes: state => state.quotes,
    selectHasQueuedQuote: state =>
      state.quotes.some(quote => quote.status === 'queued'),
  },
});

export const {
  createQuote,
  quoteAcknowledged,
  quoteRejected,
  quotesReceived,
  refreshQuotes,
  retryQuote,
} = quotesSlice.actions;
export const {selectHasQueuedQuote, selectQuotes} = quotesSlice.selectors;
