import {Appearance, Keyboard} from 'react-native';
import {Navigation, type Layout} from 'react-native-navigation';
import {createObservable} from '../../helpers/observable';
import type {Navigator} from '../../services/navigator';
import type {RouteName, TabName} from '../../services/routes';
import {themes, type ThemePreference} from '../../theme/theme';
import {createBackInterception} from './backInterceptors';
import {
  getBackOptions,
  getTabOptions,
  getThemeOptions,
  getTopBarOptions,
  TAB_BAR_OPTIONS,
} from './options';
import {createScreenRegistry} from './screenRegistry';
import {createTransitionGuard} from './transitionGuard';

const TAB_BAR_ID = 'tab-bar';

export const createNativeNavigator = (): Navigator => {
  let tabNames: TabName[] = [];
  let currentTheme = themes.light;
  let themePreference: ThemePreference = 'system';
  const {mountedScreens, registerScreens, isModal, createLayout} =
    createScreenRegistry();
  const runTransition = createTransitionGuard();
  const visibleScreenId = createObservable<string | null>(null);
  const launchCount = createObservable(0);

  const events = Navigation.events();
  events.registerAppLaunchedListener(() =>
    launchCount.setValue(launchCount.getValue() + 1),
  );
  events.registerComponentDidAppearListener(({componentId}) =>
    visibleScreenId.setValue(componentId),
  );

  const updateBackButton = (screenId: string) => {
    if (mountedScreens.get(screenId)?.presentation === 'push') {
      Navigation.mergeOptions(
        screenId,
        getBackOptions(currentTheme, isIntercepted(screenId)),
      );
    }
  };
  const {interceptBack, isIntercepted} = createBackInterception(
    visibleScreenId.getValue,
    updateBackButton,
  );

  const openScreenAbove = (
    screenId: string,
    name: RouteName,
    params?: object,
  ) => {
    // Android would leave the keyboard open over the new screen.
    Keyboard.dismiss();
    const layout = createLayout(name, params);
    return isModal(name)
      ? Navigation.showModal({stack: {children: [layout]}})
      : Navigation.push(screenId, layout);
  };

  const setRoot = async (root: Layout) => {
    // Defaults are dropped when they are set before the launch event or without an activity.
    Navigation.setDefaultOptions(getThemeOptions(currentTheme));
    await Navigation.dismissAllModals();
    await Navigation.setRoot({root});
  };

  return {
    registerScreens,
    subscribeToLaunch: listener => {
      if (launchCount.getValue() > 0) {
        listener();
      }
      return launchCount.subscribe(listener);
    },
    applyTheme: (theme, preference) => {
      currentTheme = theme;
      if (preference !== themePreference) {
        themePreference = preference;
        // Alerts, pickers and the keyboard follow the native colour scheme.
        Appearance.setColorScheme(
          preference === 'system' ? 'unspecified' : preference,
        );
      }
      Navigation.setDefaultOptions(getThemeOptions(theme));
      // A tab is mounted on its first visit, but has its bar item from the start.
      for (const screenId of new Set([...tabNames, ...mountedScreens.keys()])) {
        const hasDarkHeader = mountedScreens.get(screenId)?.hasDarkHeader;
        Navigation.mergeOptions(
          screenId,
          getThemeOptions(theme, hasDarkHeader),
        );
        updateBackButton(screenId);
      }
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
    setScreenRoot: name => {
      tabNames = [];
      return setRoot({stack: {children: [createLayout(name)]}});
    },
    openScreen: (...[name, params]) => {
      const screenId = visibleScreenId.getValue();
      if (screenId) {
        runTransition(`open from ${screenId}`, () =>
          openScreenAbove(screenId, name, params),
        );
      }
    },
    closeScreen: async screenId => {
      const screen = mountedScreens.get(screenId);
      if (screen) {
        await runTransition(`close ${screenId}`, () =>
          screen.presentation === 'modal'
            ? Navigation.dismissModal(screenId)
            : Navigation.pop(screenId),
        );
      }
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
    interceptBack,
  };
};
