import {Appearance} from 'react-native';
import {subscribeToSelector} from '../../store/listeners';
import {selectThemePreference} from '../../store/settings';
import {resolveTheme} from '../../theme/theme';
import type {BackgroundTask} from '../context';

/** Keeps the native bars in the current theme. */
export const startNativeTheme: BackgroundTask = ({store, services}) => {
  const applyTheme = () => {
    const preference = selectThemePreference(store.getState());
    const theme = resolveTheme(preference, Appearance.getColorScheme());
    services.navigator.applyTheme(theme, preference);
  };
  const appearanceSubscription = Appearance.addChangeListener(applyTheme);
  const unsubscribe = subscribeToSelector(
    store,
    selectThemePreference,
    applyTheme,
  );
  return () => {
    appearanceSubscription.remove();
    unsubscribe();
  };
};
