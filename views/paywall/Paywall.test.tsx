import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {INACTIVE_ENTITLEMENT} from '../../services/billing';
import {selectEntitlement} from '../../store/entitlement';
import {
  createActiveEntitlement,
  createUnsubscribedBilling,
  type FakeStoreState,
  PLANS_WITHOUT_TRIAL,
} from '../../test/fakes/billing';
import {launchApp} from '../../test/jest/launchApp';
import {addChecklist} from '../../test/sync/rows';

const openPaywall = (state?: Partial<FakeStoreState>) =>
  launchApp({services: {billing: createUnsubscribedBilling(state)}});

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

test("shows the store's prices, the trial and the saving", async () => {
  await openPaywall();

  expect(await screen.findByRole('radio', {checked: true})).toHaveTextContent(
    'Yearly7 days free, then $29.99 a yearSave 80%',
  );
  expect(screen.getByRole('radio', {checked: false})).toHaveTextContent(
    'Weekly$2.99 a week',
  );
});

test('does not mention a trial to an ineligible account', async () => {
  await openPaywall({plans: PLANS_WITHOUT_TRIAL});

  await screen.findByRole('button', {name: 'Subscribe'});
  expect(screen.queryByText(/free/)).toBeNull();
});

test('starting the trial opens Home', async () => {
  const {services} = await openPaywall();

  await pressButton('Start free trial');

  await waitFor(() =>
    expect(services.navigator.getVisibleScreenId()).toBe('Home'),
  );
});

test('buys the selected plan', async () => {
  const {store} = await openPaywall();
  await userEvent.press(await screen.findByRole('radio', {name: /Weekly/}));

  await pressButton('Subscribe');

  await waitFor(() =>
    expect(selectEntitlement(store.getState()).plan).toBe('weekly'),
  );
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['pending', /waiting for approval/],
  ['failed', /didn’t go through/],
] as const)(
  'a %s purchase stays on the Paywall with a notice',
  async (purchaseResult, notice) => {
    await openPaywall({purchaseResult});

    await pressButton('Start free trial');

    expect(await screen.findByRole('alert')).toHaveTextContent(notice);
  },
);

test('restoring a subscription opens Home', async () => {
  const {services} = await openPaywall({
    restorableEntitlement: createActiveEntitlement(),
  });

  await pressButton('Restore purchase');

  await waitFor(() =>
    expect(services.navigator.getVisibleScreenId()).toBe('Home'),
  );
});

test.each([
  [true, /no active subscription/],
  [false, /Couldn’t restore/],
])(
  'an unsuccessful restore with isReachable %s says why',
  async (isReachable, notice) => {
    await openPaywall({isReachable});

    await pressButton('Restore purchase');

    expect(await screen.findByRole('alert')).toHaveTextContent(notice);
  },
);

test('Retry loads the plans after a failure', async () => {
  const {services} = await openPaywall({isReachable: false});
  await screen.findByText('Couldn’t load the plans');
  services.billing.state.isReachable = true;

  await pressButton('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test.each([/Export/, /Delete all my data/])(
  '%s stays reachable after a lapse',
  async name => {
    const {services} = await launchApp();

    await act(async () =>
      services.billing.emitTransaction(INACTIVE_ENTITLEMENT),
    );

    await screen.findByText(/Your subscription has ended/);
    expect(screen.getByRole('button', {name})).toBeEnabled();
  },
);

test('Delete all my data is offered to a phone that has only a checklist', async () => {
  const {store} = await openPaywall();

  await act(async () => addChecklist(store, ['Passport']));

  expect(
    screen.getByRole('button', {name: /Delete all my data/}),
  ).toBeEnabled();
});
