import {createContext, useContext, useSyncExternalStore} from 'react';
import type {ScreenOptions} from '../../services/navigator';
import type {RouteName} from '../../services/routes';
import {useServices} from '../../services/useServices';
import {useAppSelector} from '../../store/hooks';
import {selectIsForeground} from '../../store/lifecycle';

interface CurrentScreen extends ScreenOptions {
  screenId: string;
  name: RouteName;
}

export const ScreenContext = createContext<CurrentScreen | null>(null);

export const useScreen = (): CurrentScreen => {
  const screen = useContext(ScreenContext);
  if (!screen) {
    throw new Error('useScreen() was called outside ScreenContext.');
  }
  return screen;
};

/** True while this screen is the top one and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const {navigator} = useServices();
  const {screenId} = useScreen();
  const isTopScreen = useSyncExternalStore(
    navigator.subscribeToVisibleScreen,
    () => navigator.getVisibleScreenId() === screenId,
  );
  return useAppSelector(selectIsForeground) && isTopScreen;
};
