import {act, waitFor} from '@testing-library/react-native';
import type {QuoteStatus} from '../../api/generated';
import {appBackgrounded} from '../../store/lifecycle';
import {createQuote, selectQuotes} from '../../store/quotes';
import type {AppStore} from '../../store/store';
import {launchApp} from '../../test/jest/launchApp';
import {
  createStubQuote,
  createSubmissionReply,
  quoteFields,
} from '../../test/stub-api/quotes';
import {RawReply} from '../../test/stub-api/server';

const waitForStatus = (store: AppStore, status: QuoteStatus) =>
  waitFor(() =>
    expect(selectQuotes(store.getState())).toMatchObject([{status}]),
  );

test('a request made offline is sent on reconnect', async () => {
  const {store, setOffline} = await launchApp({isOffline: true});
  store.dispatch(createQuote(quoteFields));

  await setOffline(false);

  await waitForStatus(store, 'sent');
});

test('a request made offline is sent after a relaunch', async () => {
  const firstLaunch = await launchApp({isOffline: true});
  firstLaunch.store.dispatch(createQuote(quoteFields));

  const {store} = await launchApp({
    services: {storage: firstLaunch.services.storage},
  });

  await waitForStatus(store, 'sent');
});

test('a request is sent although the user leaves the app at once', async () => {
  const {store} = await launchApp();

  await act(async () => {
    store.dispatch(createQuote(quoteFields));
    store.dispatch(appBackgrounded());
  });

  await waitForStatus(store, 'sent');
});

test('the status is polled until the server has sent the request', async () => {
  const {api, store} = await launchApp({
    replies: {'POST /quotes': createSubmissionReply('queued')},
  });

  const {id} = store.dispatch(createQuote(quoteFields)).payload;
  api.replies['GET /quotes'] = [createStubQuote({id, status: 'sent'})];

  await waitForStatus(store, 'sent');
});

test.each([
  ['a 503', new RawReply(503)],
  ['a Wi-Fi login page', new RawReply(200, '<html>Log in</html>')],
])('after %s the request is repeated with the same id', async (_, reply) => {
  const {api, store} = await launchApp({replies: {'POST /quotes': reply}});
  const {id} = store.dispatch(createQuote(quoteFields)).payload;
  await waitFor(() => expect(api.getRequests('POST /quotes')).toHaveLength(1));

  api.replies['POST /quotes'] = createSubmissionReply('sent');
  await waitForStatus(store, 'sent');

  expect(
    api.getRequests('POST /quotes').map(({body}) => JSON.parse(body).id),
  ).toEqual([id, id]);
});

test('a request that the server rejects becomes failed', async () => {
  const {store} = await launchApp({
    replies: {'POST /quotes': new RawReply(422)},
  });

  store.dispatch(createQuote(quoteFields));

  await waitForStatus(store, 'failed');
});
