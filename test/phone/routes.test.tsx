import './nativeLibraries';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import Config from 'react-native-config';
import {ApplicationMock} from 'react-native-navigation/Mock';
import type {ReactTestRendererJSON} from 'react-test-renderer';
import {baseApi} from '../../api/baseApi';
import {routes} from '../../app/routes';
import {startApp, type RunningApp} from '../../app/startApp';
import {getTabs} from '../../app/tabs';
import type {Navigator} from '../../services/navigator';
import type {RouteArguments, RouteName, TabName} from '../../services/routes';
import {
  clearNavigationRoot,
  getVisibleScreen,
  pressTab,
} from '../jest/launchApp';
import {withLazyTabs} from '../jest/lazyTabs';
import {startStubApi, type StubApi} from '../stub-api/server';
import {sailedVoyage} from '../stub-api/voyages';
import {addUserData, routeCases} from './routeCases';

// index.js keeps no reference to what it starts.
jest.mock('../../app/startApp', () => ({startApp: jest.fn()}));
jest.mocked(startApp).mockImplementation(services => {
  navigator = withLazyTabs(services.navigator);
  app = jest
    .requireActual('../../app/startApp')
    .startApp({...services, navigator});
  return app;
});

const consoleError = jest.spyOn(console, 'error');
let api: StubApi;
let app: RunningApp;
let navigator: Navigator;
let rowIds: ReturnType<typeof addUserData>;

const renderApp = (entryPoint = () => {}) =>
  render(<ApplicationMock entryPoint={entryPoint} />);

/** A browser draws a string or number outside `Text`; a phone does not. */
const listBareStrings = ({type, children}: ReactTestRendererJSON): string[] =>
  (type === 'Text' ? [] : (children ?? [])).flatMap(child =>
    typeof child === 'string' ? child : listBareStrings(child),
  );

const openRoute = async (name: RouteName) => {
  const params = routeCases[name].getParams?.(rowIds);
  if (name === 'Paywall') {
    return act(() => navigator.setScreenRoot(name));
  }
  await act(() => navigator.setTabsRoot(getTabs()));
  await waitFor(() => expect(navigator.getVisibleScreenId()).toBe('Home'));
  if (routes[name].presentation === 'root') {
    return pressTab(name as TabName);
  }
  await act(async () =>
    navigator.openScreen(...([name, params] as RouteArguments)),
  );
};

beforeAll(async () => {
  api = await startStubApi({'GET /ships/*/voyage': sailedVoyage});
  Object.assign(Config, {API_URL: api.url});
  const view = renderApp(() => require('../../index'));
  await waitFor(() => expect(navigator.getVisibleScreenId()).toBe('Home'));
  view.unmount();
  rowIds = addUserData(app.store);
});

beforeEach(clearNavigationRoot);
afterEach(() => consoleError.mockClear());

afterAll(async () => {
  await app.stop();
  app.store.dispatch(baseApi.util.resetApiState());
  api.close();
});

test('every route has a case', () => {
  expect(Object.keys(routeCases).sort()).toEqual(Object.keys(routes).sort());
});

test.each(Object.keys(routeCases) as RouteName[])(
  '%s shows its content without an error in the release composition',
  async name => {
    renderApp();

    await openRoute(name);

    await getVisibleScreen().findAllByText(routeCases[name].expectedText);
    const tree = screen.toJSON() as ReactTestRendererJSON;
    expect(listBareStrings(tree)).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  },
);
