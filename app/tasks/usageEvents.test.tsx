import {waitFor} from '@testing-library/react-native';
import {createQuote} from '../../store/quotes';
import {appOpened, selectPendingUsageEvents} from '../../store/usage';
import {launchApp} from '../../test/jest/launchApp';
import {quoteFields} from '../../test/stub-api/quotes';

const ROUTE = 'POST /usage-events';

/** Requests a quote offline on a device that has an account, then reconnects. */
const sendQuoteEvent = async () => {
  const {api, services, store, setOffline} = await launchApp({isOffline: true});
  await services.tokenStore.setToken('stub-token');
  store.dispatch(createQuote(quoteFields));
  await setOffline(false);
  await waitFor(() => expect(api.getRequests(ROUTE)).toHaveLength(1));
  return {request: api.getRequests(ROUTE)[0]!, store};
};

test('the request holds only event names', async () => {
  const {request} = await sendQuoteEvent();

  expect(request.query).toEqual({});
  expect(JSON.parse(request.body)).toEqual({
    names: ['app_opened', 'quote_requested'],
  });
});

test('the request carries no token', async () => {
  const {request} = await sendQuoteEvent();

  expect(JSON.stringify(request.headers)).not.toMatch(/authorization|token/i);
});

test('sent events are removed from the device', async () => {
  const {store} = await sendQuoteEvent();

  await waitFor(() =>
    expect(selectPendingUsageEvents(store.getState())).toEqual([]),
  );
});

test('an offline device keeps at most one batch', async () => {
  const {store} = await launchApp({isOffline: true});

  for (let count = 0; count < 150; count++) {
    store.dispatch(appOpened());
  }

  expect(selectPendingUsageEvents(store.getState())).toHaveLength(100);
});
