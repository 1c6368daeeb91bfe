import {useEffect} from 'react';
import {Appearance} from 'react-native';
import {Navigation, type Layout} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createObservable} from '../../helpers/observable';
import type {Navigator, RegisteredScreen} from '../../services/navigator';
import type {RouteName, TabName} from '../../services/routes';
import type {ThemePreference} from '../../theme/theme';
import {createBackInterception} from './backInterceptors';
import {
  getScreenOptions,
  getTabOptions,
  getThemeOptions,
  getTopBarOptions,
  TAB_BAR_OPTIONS,
} from './options';

const TAB_BAR_ID = 'tab-bar';

export const createNativeNavigator = (): Navigator => {
  let screens: Record<RouteName, RegisteredScreen>;
  let tabNames: TabName[] = [];
  let themePreference: ThemePreference = 'system';
  const mountedScreens = new Map<string, RegisteredScreen>();
  const visibleScreenId = createObservable<string | null>(null);
  const launchCount = createObservable(0);

  const events = Navigation.events();
  events.registerAppLaunchedListener(() =>
    launchCount.setValue(launchCount.getValue() + 1),
  );
  events.registerComponentDidAppearListener(({componentId}) =>
    visibleScreenId.setValue(componentId),
  );

  const registerScreen = (name: string, screen: RegisteredScreen) => {
    const Root = (props: {componentId: string; params?: object}) => {
      const {componentId, params = {}} = props;
      useEffect(() => {
        mountedScreens.set(componentId, screen);
        return () => {
          mountedScreens.delete(componentId);
        };
      }, [componentId]);
      return (
        <SafeAreaProvider>
          <screen.Component screenId={componentId} params={params} />
        </SafeAreaProvider>
      );
    };
    Navigation.registerComponent(name, () => Root);
  };

  const createLayout = (
    name: RouteName,
    params?: object,
    id?: string,
  ): Layout => ({
    component: {
      id,
      name,
      passProps: {params},
      options: getScreenOptions(screens[name]),
    },
  });

  const openScreenAbove = (
    screenId: string,
    name: RouteName,
    params?: object,
  ) => {
    const layout = createLayout(name, params);
    return screens[name].presentation === 'modal'
      ? Navigation.showModal({stack: {children: [layout]}})
      : Navigation.push(screenId, layout);
  };

  const setRoot = async (root: Layout) => {
    await Navigation.dismissAllModals();
    await Navigation.setRoot({root});
  };

  return {
    registerScreens: registeredScreens => {
      screens = registeredScreens;
      Object.entries(screens).forEach(entry => registerScreen(...entry));
    },
    subscribeToLaunch: listener => {
      if (launchCount.getValue() > 0) {
        listener();
      }
      return launchCount.subscribe(listener);
    },
    applyTheme: (theme, preference) => {
      if (preference !== themePreference) {
        themePreference = preference;
        // Alerts, pickers and the keyboard follow the native colour scheme.
        Appearance.setColorScheme(
          preference === 'system' ? 'unspecified' : preference,
        );
      }
      Navigation.setDefaultOptions(getThemeOptions(theme));
      mountedScreens.forEach(({hasDarkHeader}, screenId) =>
        Navigation.mergeOptions(
          screenId,
          getThemeOptions(theme, hasDarkHeader),
        ),
      );
    },
    setTabsRoot: tabs => {
      tabNames = tabs.map(tab => tab.name);
      const children = tabs.map(tab => ({
        stack: {
          children: [createLayout(tab.name, undefined, tab.name)],
          options: getTabOptions(tab),
        },
      }));
      return setRoot({
        bottomTabs: {id: TAB_BAR_ID, children, options: TAB_BAR_OPTIONS},
      });
    },
    setScreenRoot: name => setRoot({stack: {children: [createLayout(name)]}}),
    openScreen: (...[name, params]) => {
      const screenId = visibleScreenId.getValue();
      if (screenId) {
        openScreenAbove(screenId, name, params);
      }
    },
    closeScreen: async screenId => {
      await (mountedScreens.get(screenId)?.presentation === 'modal'
        ? Navigation.dismissModal(screenId)
        : Navigation.pop(screenId));
    },
    openTab: async (name, route) => {
      await Navigation.dismissAllModals();
      await Navigation.popToRoot(name);
      Navigation.mergeOptions(TAB_BAR_ID, {
        bottomTabs: {currentTabIndex: tabNames.indexOf(name)},
      });
      if (route) {
        await openScreenAbove(name, route[0], route[1]);
      }
    },
    getVisibleScreenId: visibleScreenId.getValue,
    subscribeToVisibleScreen: visibleScreenId.subscribe,
    setTopBar: (screenId, topBar) =>
      Navigation.mergeOptions(screenId, getTopBarOptions(topBar)),
    subscribeToTopBarPress: (screenId, listener) => {
      const subscription = events.registerNavigationButtonPressedListener(
        ({componentId, buttonId}) => {
          if (componentId === screenId) {
            listener(buttonId);
          }
        },
      );
      return () => subscription.remove();
    },
    interceptBack: createBackInterception(visibleScreenId.getValue),
  };
};
