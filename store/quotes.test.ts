import type {UnknownAction} from '@reduxjs/toolkit';
import {createStubQuote, quoteFields} from '../test/stub-api/quotes';
import {
  createQuote,
  quoteAcknowledged,
  quotesReceived,
  quotesSlice,
  retryQuote,
} from './quotes';
import {userDataErased} from './userData';

const reduceQuotes = (...actions: UnknownAction[]) =>
  actions.reduce(quotesSlice.reducer, quotesSlice.getInitialState()).quotes;

test('an unsent request survives a server list that lacks it', () => {
  const quotes = reduceQuotes(createQuote(quoteFields), quotesReceived([]));

  expect(quotes).toMatchObject([{status: 'queued', isPending: true}]);
});

test('an unsent retry survives a server list that still says failed', () => {
  const quote = createStubQuote({status: 'failed'});

  const quotes = reduceQuotes(
    quotesReceived([quote]),
    retryQuote(quote.id),
    quotesReceived([quote]),
  );

  expect(quotes).toMatchObject([{status: 'queued', isPending: true}]);
});

test('a queued request that the server no longer has becomes failed', () => {
  const quotes = reduceQuotes(
    quotesReceived([createStubQuote({status: 'queued'})]),
    quotesReceived([]),
  );

  expect(quotes).toMatchObject([{status: 'failed'}]);
});

test('requests from a linked device are merged newest first', () => {
  const quotes = reduceQuotes(
    createQuote(quoteFields),
    quotesReceived([createStubQuote({region: 'asia'})]),
  );

  expect(quotes.map(quote => quote.region)).toEqual(['alaska', 'asia']);
});

test('a late acknowledgement does not restore an erased request', () => {
  const creation = createQuote(quoteFields);

  const quotes = reduceQuotes(
    creation,
    userDataErased(),
    quoteAcknowledged(createStubQuote({id: creation.payload.id})),
  );

  expect(quotes).toEqual([]);
});
