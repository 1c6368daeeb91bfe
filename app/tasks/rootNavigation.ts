import {parseCruiseUrl} from '../../helpers/cruiseLinks';
import {isValidOffline} from '../../helpers/subscription';
import {selectCruiseById} from '../../store/cruises';
import {
  refreshEntitlement,
  selectEntitlement,
  selectIsSubscribed,
} from '../../store/entitlement';
import {subscribeToSelector} from '../../store/listeners';
import type {RootState} from '../../store/store';
import {selectHasUnsavedForm} from '../../store/unsavedForms';
import type {AppContext, BackgroundTask} from '../context';
import {getTabs} from '../tabs';

/** A lapse waits for an edited form to close, since replacing the root would discard its text. */
const selectKeepsTabs = (state: RootState): boolean =>
  selectIsSubscribed(state) || selectHasUnsavedForm(state);

/** Opens My Cruises, with the linked cruise above it if that still exists. An edited form stays open instead. */
const openUrl = async (
  {store, services: {navigator}}: AppContext,
  url: string,
) => {
  const link = parseCruiseUrl(url);
  if (!link || selectHasUnsavedForm(store.getState())) {
    return;
  }
  const cruise =
    link.cruiseId && selectCruiseById(store.getState(), link.cruiseId);
  await navigator.openTab(
    'MyCruises',
    cruise ? ['CruiseDetail', {cruiseId: cruise.id}] : undefined,
  );
};

/** Shows the tabs while subscribed and the Paywall otherwise. A deep link waits for the tabs. */
export const startRootNavigation: BackgroundTask = context => {
  const {store, services} = context;
  const {navigator, deepLinks} = services;
  let canSetRoot = false;
  let canOpenUrl = false;
  let pendingUrl: string | null = null;

  // iOS reports a launch URL twice, so a URL that arrives during navigation is dropped.
  const openPendingUrl = async () => {
    if (!canOpenUrl || !pendingUrl) {
      return;
    }
    canOpenUrl = false;
    try {
      await openUrl(context, pendingUrl);
    } finally {
      pendingUrl = null;
      canOpenUrl = selectIsSubscribed(store.getState());
    }
  };

  const setRoot = async () => {
    if (!canSetRoot) {
      return;
    }
    canOpenUrl = false;
    if (selectIsSubscribed(store.getState())) {
      await navigator.setTabsRoot(getTabs());
      canOpenUrl = selectIsSubscribed(store.getState());
      openPendingUrl();
    } else {
      await navigator.setScreenRoot('Paywall');
    }
  };

  const handleLaunch = async () => {
    canSetRoot = false;
    canOpenUrl = false;
    const entitlementCheck = store.dispatch(refreshEntitlement());
    // A valid cache opens the tabs at once. Without one, waiting avoids a flash of the wrong root.
    if (!isValidOffline(selectEntitlement(store.getState()), new Date())) {
      await entitlementCheck;
    }
    pendingUrl = (await deepLinks.getLaunchUrl()) ?? pendingUrl;
    canSetRoot = true;
    await setRoot();
  };

  const unsubscribeFunctions = [
    subscribeToSelector(store, selectKeepsTabs, setRoot),
    navigator.subscribeToLaunch(handleLaunch),
    deepLinks.subscribe(url => {
      pendingUrl = url;
      openPendingUrl();
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
