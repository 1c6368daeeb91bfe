import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi, type Dependencies} from '../api/baseApi';
import {createSession} from '../api/session';
import type {Services} from '../services/services';
import type {KeyValueStorage} from '../services/storage';
import {fleetSlice} from './fleet';
import {lifecycleSlice} from './lifecycle';
import {persistSlice} from './persistence/persistSlice';
import {portsSlice} from './ports';
import {settingsSlice} from './settings';

const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    api: baseApi.reducer,
    fleet: persistSlice(fleetSlice, storage, {version: 1}),
    lifecycle: lifecycleSlice.reducer,
    ports: persistSlice(portsSlice, storage, {version: 1}),
    settings: persistSlice(settingsSlice, storage, {version: 1}),
  });

export const createAppStore = (services: Services) => {
  const extra: Dependencies = {services, session: createSession(services)};
  return configureStore({
    reducer: createRootReducer(services.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks walk thousands of cached ships and ports on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({extra}).middleware)
        .concat(baseApi.middleware),
  });
};

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
