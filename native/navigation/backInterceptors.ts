import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {Navigator} from '../../services/navigator';
import {getBackOptions} from './options';

const BACK_BUTTON_ID = 'RNN.back';

export const createBackInterception = (
  getVisibleScreenId: () => string | null,
): Navigator['interceptBack'] => {
  let interceptors: {screenId: string; onBack: () => void}[] = [];

  const findLatestInterceptor = (screenId: string | null) =>
    interceptors.filter(each => each.screenId === screenId).at(-1);

  const runInterceptor = (screenId: string | null): boolean => {
    const interceptor = findLatestInterceptor(screenId);
    interceptor?.onBack();
    return interceptor !== undefined;
  };

  BackHandler.addEventListener('hardwareBackPress', () =>
    runInterceptor(getVisibleScreenId()),
  );
  Navigation.events().registerNavigationButtonPressedListener(event => {
    if (event.buttonId === BACK_BUTTON_ID) {
      runInterceptor(event.componentId);
    }
  });

  return (screenId, onBack) => {
    const interceptor = {screenId, onBack};
    interceptors.push(interceptor);
    Navigation.mergeOptions(screenId, getBackOptions(true));
    return () => {
      interceptors = interceptors.filter(each => each !== interceptor);
      if (!findLatestInterceptor(screenId)) {
        Navigation.mergeOptions(screenId, getBackOptions(false));
      }
    };
  };
};
