import type {Services} from '../services/services';
import type {AppStore} from '../store/store';

export interface AppContext {
  store: AppStore;
  services: Services;
}

/** Starts work that lasts as long as the app, and returns the function that stops it. */
export type BackgroundTask = (context: AppContext) => () => void;
