import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createCruiseUrl} from '../../helpers/cruiseLinks';
import {INACTIVE_ENTITLEMENT} from '../../services/billing';
import {createCruise, selectCruises} from '../../store/cruises';
import {appForegrounded} from '../../store/lifecycle';
import {
  createActiveEntitlement,
  createUnsubscribedBilling,
} from '../../test/fakes/billing';
import {createCruiseFields} from '../../test/fakes/cruises';
import {createFakeDeepLinks} from '../../test/fakes/deepLinks';
import {
  getVisibleScreen,
  launchApp,
  pressTopBarButton,
} from '../../test/jest/launchApp';

const findPaywall = () =>
  screen.findByRole('button', {name: 'Restore purchase'});

describe('the subscription gate', () => {
  test('shows the Paywall and no tab without a subscription', async () => {
    await launchApp({services: {billing: createUnsubscribedBilling()}});

    await findPaywall();
    expect(screen.queryAllByTestId(/^tab-/)).toEqual([]);
  });

  test('shows the Paywall when a lapse is found on foreground', async () => {
    const {services, store} = await launchApp();
    services.billing.state.entitlement = INACTIVE_ENTITLEMENT;

    await act(async () => store.dispatch(appForegrounded()));

    expect(await findPaywall()).toBeTruthy();
  });

  test("a lapse keeps the user's data", async () => {
    const {services, store} = await launchApp();
    await act(async () => store.dispatch(createCruise(createCruiseFields())));

    await act(async () =>
      services.billing.emitTransaction(INACTIVE_ENTITLEMENT),
    );

    await findPaywall();
    expect(selectCruises(store.getState())).toHaveLength(1);
  });

  describe('with an edited form open', () => {
    const lapseWhileEditing = async () => {
      const app = await launchApp();
      await app.openScreen('CruiseEditor');
      await act(async () =>
        fireEvent.changeText(getVisibleScreen().getByLabelText('Cabin'), '12'),
      );
      await act(async () =>
        app.services.billing.emitTransaction(INACTIVE_ENTITLEMENT),
      );
      return app;
    };

    test('a lapse keeps the typed text', async () => {
      await lapseWhileEditing();

      expect(getVisibleScreen().getByDisplayValue('12')).toBeOnTheScreen();
    });

    test('the Paywall shows once the form closes', async () => {
      const {services} = await lapseWhileEditing();

      await pressTopBarButton('Cancel');
      await act(async () => services.dialogs.pressButton('Discard'));

      expect(await findPaywall()).toBeTruthy();
    });
  });

  test('opens Home when a pending purchase is approved', async () => {
    const {services} = await launchApp({
      services: {billing: createUnsubscribedBilling()},
    });

    await act(async () =>
      services.billing.emitTransaction(createActiveEntitlement()),
    );

    await waitFor(() =>
      expect(services.navigator.getVisibleScreenId()).toBe('Home'),
    );
  });

  test('opens Home from the cache without waiting for the store', async () => {
    const {storage} = (await launchApp()).services;
    const billing = createUnsubscribedBilling({isReachable: false});

    const {services} = await launchApp({
      services: {storage, billing},
      isOffline: true,
    });

    expect(services.navigator.getVisibleScreenId()).toBe('Home');
  });
});

describe('a widget or notification tap', () => {
  test('opens My Cruises at launch', async () => {
    const {services} = await launchApp({
      services: {deepLinks: createFakeDeepLinks('wakeline://cruises')},
    });

    await waitFor(() =>
      expect(services.navigator.getVisibleScreenId()).toBe('MyCruises'),
    );
  });

  test('opens the cruise above My Cruises, once for a repeated URL', async () => {
    const {services, store} = await launchApp();
    const action = createCruise(createCruiseFields());
    await act(async () => store.dispatch(action));
    const openTab = jest.spyOn(services.navigator, 'openTab');

    await act(async () => {
      services.deepLinks.openUrl(createCruiseUrl(action.payload.id));
      services.deepLinks.openUrl(createCruiseUrl(action.payload.id));
    });

    expect(openTab.mock.calls).toEqual([
      ['MyCruises', ['CruiseDetail', {cruiseId: action.payload.id}]],
    ]);
  });

  test('opens My Cruises for a deleted cruise', async () => {
    const {services} = await launchApp();

    await act(async () =>
      services.deepLinks.openUrl(createCruiseUrl('deleted')),
    );

    await waitFor(() =>
      expect(services.navigator.getVisibleScreenId()).toBe('MyCruises'),
    );
  });

  test('leaves an edited form open', async () => {
    const {services, openScreen} = await launchApp();
    await openScreen('CruiseEditor');
    await act(async () =>
      fireEvent.changeText(getVisibleScreen().getByLabelText('Cabin'), '12'),
    );

    await act(async () => services.deepLinks.openUrl(createCruiseUrl('any')));

    expect(getVisibleScreen().getByDisplayValue('12')).toBeOnTheScreen();
  });

  test('does not bypass the Paywall', async () => {
    const deepLinks = createFakeDeepLinks('wakeline://cruises');

    await launchApp({
      services: {deepLinks, billing: createUnsubscribedBilling()},
    });

    await findPaywall();
    expect(getVisibleScreen().queryAllByTestId(/^tab-/)).toEqual([]);
  });
});
