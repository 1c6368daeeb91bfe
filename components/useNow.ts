import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const MINUTE_MS = 60_000;

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

const subscribeToMinutes = (listener: () => void) => {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = () => {
    timer = setTimeout(
      () => {
        listener();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  scheduleTick();
  // Timers do not run while the app is suspended.
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
};

/** The start of the current minute, in epoch milliseconds. A fresh timestamp can be later than it. */
export const useNow = (): number =>
  useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
