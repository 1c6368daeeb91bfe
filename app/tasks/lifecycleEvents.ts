import {AppState} from 'react-native';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
  selectIsConnected,
  selectIsForeground,
} from '../../store/lifecycle';
import type {BackgroundTask} from '../context';

/** Dispatches an action when the app enters or leaves the foreground, or the network changes. */
export const startLifecycleEvents: BackgroundTask = ({store, services}) => {
  const appStateSubscription = AppState.addEventListener('change', status => {
    // iOS is 'inactive' while a system prompt covers the app.
    const isForeground = status !== 'background';
    if (isForeground !== selectIsForeground(store.getState())) {
      store.dispatch(isForeground ? appForegrounded() : appBackgrounded());
    }
  });
  const unsubscribeFromNetwork = services.networkMonitor.subscribe(
    isConnected => {
      if (isConnected !== selectIsConnected(store.getState())) {
        store.dispatch(isConnected ? connectionRestored() : connectionLost());
      }
    },
  );
  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
};
