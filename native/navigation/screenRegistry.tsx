import {useLayoutEffect} from 'react';
import {Navigation, type Layout} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {RegisteredScreen} from '../../services/navigator';
import type {RouteName} from '../../services/routes';
import {getScreenOptions} from './options';

type Screens = Record<RouteName, RegisteredScreen>;

/** Registers the screens with the library, and tracks their mounted instances by id. */
export const createScreenRegistry = () => {
  let screens: Screens;
  const mountedScreens = new Map<string, RegisteredScreen>();

  const registerScreen = (name: string, screen: RegisteredScreen) => {
    const Root = (props: {componentId: string; params?: object}) => {
      const {componentId, params = {}} = props;
      // A layout effect, so that the screen's own effects see the current entry.
      useLayoutEffect(() => {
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

  return {
    mountedScreens,
    registerScreens: (registeredScreens: Screens) => {
      screens = registeredScreens;
      Object.entries(screens).forEach(entry => registerScreen(...entry));
    },
    isModal: (name: RouteName) => screens[name].presentation === 'modal',
    createLayout: (name: RouteName, params?: object, id?: string): Layout => ({
      component: {
        id,
        name,
        passProps: {params},
        options: getScreenOptions(screens[name]),
      },
    }),
  };
};
