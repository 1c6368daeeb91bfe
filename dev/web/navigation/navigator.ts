import {createObservable, type Observable} from '../../../helpers/observable';
import type {Navigator, RegisteredScreen} from '../../../services/navigator';
import type {RouteName} from '../../../services/routes';
import {themes} from '../../../theme/theme';
import {getVisibleScreenId, type PreviewLayout} from './layout';

export interface PreviewNavigator extends Navigator {
  pressTopBarButton(screenId: string, label: string): void;
  pressBack(screenId: string): void;
}

export const createPreviewNavigator = (): {
  navigator: PreviewNavigator;
  layout: Observable<PreviewLayout>;
} => {
  let screens: Record<RouteName, RegisteredScreen>;
  let openedScreenCount = 0;
  let backInterceptors: {screenId: string; onBack: () => void}[] = [];
  const topBarListeners = new Map<string, (label: string) => void>();
  const layout = createObservable<PreviewLayout>({
    theme: themes.light,
    tabs: [],
    roots: [],
    selectedRootId: null,
    stack: [],
    topBars: {},
  });

  const updateLayout = (changes: Partial<PreviewLayout>) =>
    layout.setValue({...layout.getValue(), ...changes});

  const selectRoot = (name: RouteName) => {
    const {roots} = layout.getValue();
    const isMounted = roots.some(root => root.screenId === name);
    const root = {screenId: name, screen: screens[name], params: {}};
    updateLayout({
      roots: isMounted ? roots : [...roots, root],
      selectedRootId: name,
      stack: [],
    });
  };

  const navigator: PreviewNavigator = {
    registerScreens: registeredScreens => {
      screens = registeredScreens;
    },
    subscribeToLaunch: listener => {
      listener();
      return () => {};
    },
    applyTheme: theme => updateLayout({theme}),
    setTabsRoot: async tabs => {
      updateLayout({tabs, roots: []});
      selectRoot(tabs[0]!.name);
    },
    setScreenRoot: async name => {
      updateLayout({tabs: [], roots: []});
      selectRoot(name);
    },
    openScreen: (...[name, params = {}]) => {
      const screenId = `${name}-${++openedScreenCount}`;
      const entry = {screenId, screen: screens[name], params};
      updateLayout({stack: [...layout.getValue().stack, entry]});
    },
    closeScreen: async screenId =>
      updateLayout({
        stack: layout
          .getValue()
          .stack.filter(entry => entry.screenId !== screenId),
      }),
    openTab: async (name, route) => {
      selectRoot(name);
      if (route) {
        navigator.openScreen(...route);
      }
    },
    getVisibleScreenId: () => getVisibleScreenId(layout.getValue()),
    subscribeToVisibleScreen: layout.subscribe,
    setTopBar: (screenId, topBar) =>
      updateLayout({
        topBars: {...layout.getValue().topBars, [screenId]: topBar},
      }),
    subscribeToTopBarPress: (screenId, listener) => {
      topBarListeners.set(screenId, listener);
      return () => topBarListeners.delete(screenId);
    },
    interceptBack: (screenId, onBack) => {
      const interceptor = {screenId, onBack};
      backInterceptors.unshift(interceptor);
      return () => {
        backInterceptors = backInterceptors.filter(
          each => each !== interceptor,
        );
      };
    },
    pressTopBarButton: (screenId, label) =>
      topBarListeners.get(screenId)?.(label),
    pressBack: screenId => {
      const interceptor = backInterceptors.find(
        each => each.screenId === screenId,
      );
      if (interceptor) {
        interceptor.onBack();
      } else {
        navigator.closeScreen(screenId);
      }
    },
  };
  return {navigator, layout};
};
