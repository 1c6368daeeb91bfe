import {useRef, useSyncExternalStore} from 'react';
import {getTabs} from '../../app/tabs';
import type {Navigator, RegisteredScreen} from '../../services/navigator';

const mountOnFirstVisit = (
  navigator: Navigator,
  screen: RegisteredScreen,
): RegisteredScreen => {
  const Component: RegisteredScreen['Component'] = props => {
    const hasAppeared = useRef(false);
    const isMounted = useSyncExternalStore(
      navigator.subscribeToVisibleScreen,
      () =>
        (hasAppeared.current ||=
          navigator.getVisibleScreenId() === props.screenId),
    );
    return isMounted && <screen.Component {...props} />;
  };
  return {...screen, Component};
};

/** Mounts each tab but the first on its first visit, as a phone does. The library's mock mounts all five. */
export const withLazyTabs = (navigator: Navigator): Navigator => ({
  ...navigator,
  registerScreens: screens => {
    const lazyTabs = getTabs()
      .slice(1)
      .map(({name}) => [name, mountOnFirstVisit(navigator, screens[name])]);
    navigator.registerScreens({...screens, ...Object.fromEntries(lazyTabs)});
  },
});
