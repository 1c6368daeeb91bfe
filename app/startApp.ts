import {persistStore} from 'redux-persist';
import type {Services} from '../services/services';
import {createAppStore, type AppStore} from '../store/store';
import {createScreens} from './createScreens';
import {backgroundTasks} from './tasks/backgroundTasks';

export interface RunningApp {
  store: AppStore;
  /** Stops the background tasks and resolves when pending state is stored. */
  stop(): Promise<void>;
}

export const startApp = (services: Services): RunningApp => {
  services.crashReporter.start();
  const store = createAppStore(services);
  const context = {store, services};
  services.navigator.registerScreens(createScreens(context));

  let stopFunctions: (() => void)[] = [];
  const persistor = persistStore(store, null, () => {
    stopFunctions = backgroundTasks.map(startTask => startTask(context));
  });

  return {
    store,
    stop: async () => {
      stopFunctions.forEach(stopTask => stopTask());
      await persistor.flush();
    },
  };
};
