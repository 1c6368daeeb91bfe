import {subDays} from 'date-fns/subDays';
import {REQUEST_TIMEOUT_MS} from '../api/request';
import {
  createActiveEntitlement,
  createUnsubscribedBilling,
} from '../test/fakes/billing';
import {createFakeServices} from '../test/fakes/services';
import {
  refreshEntitlement,
  selectIsSubscribed,
  setEntitlement,
} from './entitlement';
import {connectionLost} from './lifecycle';
import {createAppStore} from './store';

/** The store's on-device cache has no subscription; the app's cached one expired `expiredDayCount` days ago. */
const createExpiredSubscriber = (expiredDayCount: number) => {
  const billing = createUnsubscribedBilling();
  const store = createAppStore({...createFakeServices(''), billing});
  const expiresAt = subDays(new Date(), expiredDayCount).toISOString();
  store.dispatch(setEntitlement({...createActiveEntitlement(), expiresAt}));
  const checkIsSubscribed = async () => {
    await store.dispatch(refreshEntitlement());
    return selectIsSubscribed(store.getState());
  };
  return {billing, store, checkIsSubscribed};
};

afterEach(() => {
  jest.useRealTimers();
});

test('a lapse that the store confirms takes effect at once', async () => {
  const {checkIsSubscribed} = createExpiredSubscriber(1);
  expect(await checkIsSubscribed()).toBe(false);
});

test.each([
  [2, true],
  [4, false],
])(
  'without a network, %i days after expiry, subscribed is %s',
  async (dayCount, expected) => {
    const {store, checkIsSubscribed} = createExpiredSubscriber(dayCount);
    store.dispatch(connectionLost());
    expect(await checkIsSubscribed()).toBe(expected);
  },
);

test('the cache holds on a network that does not reach the store', async () => {
  const {billing, checkIsSubscribed} = createExpiredSubscriber(2);
  billing.state.isReachable = false;
  expect(await checkIsSubscribed()).toBe(true);
});

test('the cache holds when the store never answers', async () => {
  jest.useFakeTimers();
  const {billing, checkIsSubscribed} = createExpiredSubscriber(2);
  billing.getEntitlement = () => new Promise(() => {});
  const result = checkIsSubscribed();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await result).toBe(true);
});

test("a subscription that the store's cache still lists outlasts the grace period offline", async () => {
  const {billing, store, checkIsSubscribed} = createExpiredSubscriber(10);
  billing.state.entitlement = createActiveEntitlement('weekly');
  store.dispatch(connectionLost());
  expect(await checkIsSubscribed()).toBe(true);
});
