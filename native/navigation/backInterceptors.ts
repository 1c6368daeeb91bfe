import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {Navigator} from '../../services/navigator';

const BACK_BUTTON_ID = 'RNN.back';

interface BackInterception extends Pick<Navigator, 'interceptBack'> {
  isIntercepted(screenId: string): boolean;
}

/** `onChange` is called when a screen gains or loses an interceptor. */
export const createBackInterception = (
  getVisibleScreenId: () => string | null,
  onChange: (screenId: string) => void,
): BackInterception => {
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

  return {
    isIntercepted: screenId => findLatestInterceptor(screenId) !== undefined,
    interceptBack: (screenId, onBack) => {
      const interceptor = {screenId, onBack};
      interceptors.push(interceptor);
      onChange(screenId);
      return () => {
        interceptors = interceptors.filter(each => each !== interceptor);
        onChange(screenId);
      };
    },
  };
};
