import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {baseApi} from '../../api/baseApi';
import {startApp, type RunningApp} from '../../app/startApp';
import {hideToast} from '../../components/toast/toast';
import {createNativeNavigator} from '../../native/navigation/navigator';
import type {RouteArguments, TabName} from '../../services/routes';
import type {Services} from '../../services/services';
import {createFakeServices} from '../fakes/services';
import {startStubApi, type Replies} from '../stub-api/server';
import {withLazyTabs} from './lazyTabs';

mockNativeComponents();

let stopRunningApp: (() => Promise<void>) | null = null;

/** The mock keeps its layout between launches, and would mount the previous app's screens again. */
export const clearNavigationRoot = async () => {
  Navigation.registerComponent('Blank', () => () => null);
  await Navigation.setRoot({root: {component: {name: 'Blank'}}});
};

/** Unmounts the app and flushes its state, as before a relaunch. */
export const stopApp = async (): Promise<void> => {
  await stopRunningApp?.();
  stopRunningApp = null;
};

afterEach(stopApp);

/** Queries within the top screen; covered screens stay mounted. */
export const getVisibleScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

export const pressTab = (name: TabName) =>
  act(async () =>
    fireEvent.press(getVisibleScreen().getByTestId(`tab-${name}`)),
  );

/** `label` is the button's label, or `back`. */
export const pressTopBarButton = async (label: string) => {
  const button = await getVisibleScreen().findByTestId(`top-bar-${label}`);
  await act(async () => fireEvent.press(button));
};

interface LaunchOptions<Overrides> {
  replies?: Replies;
  services?: Overrides;
  isOffline?: boolean;
}

/** Starts the whole app on react-native-navigation's mock, fake services and the stub API. */
export const launchApp = async <Overrides extends Partial<Services> = {}>({
  replies,
  services: overrides,
  isOffline = false,
}: LaunchOptions<Overrides> = {}) => {
  await stopApp();
  const api = await startStubApi(replies);
  const services = {
    ...createFakeServices(api.url, withLazyTabs(createNativeNavigator())),
    ...(overrides as Overrides),
  };
  const setOffline = (value: boolean) => {
    api.setReachable(!value);
    services.networkMonitor.setConnected(!value);
  };
  setOffline(isOffline);

  let app!: RunningApp;
  const view = render(
    <ApplicationMock
      entryPoint={() => {
        app = startApp(services);
      }}
    />,
  );
  stopRunningApp = async () => {
    view.unmount();
    hideToast();
    await app.stop();
    app.store.dispatch(baseApi.util.resetApiState());
    api.close();
    await clearNavigationRoot();
  };
  await waitFor(() =>
    expect(services.navigator.getVisibleScreenId()).not.toBeNull(),
  );

  return {
    api,
    services,
    store: app.store,
    setOffline: (value: boolean) => act(async () => setOffline(value)),
    openScreen: (...route: RouteArguments) =>
      act(async () => services.navigator.openScreen(...route)),
  };
};
