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
import {embarkTimeZonesSlice} from './embarkTimeZones';
import {entitlementSlice} from './entitlement';
import {fleetSlice} from './fleet';
import {lifecycleSlice} from './lifecycle';
import {persistSlice} from './persistence/persistSlice';
import {persistUserData, saveFailed} from './persistence/persistUserData';
import {photoFilesSlice} from './photoFiles';
import {photoUploadsSlice} from './photoUploads';
import {portsSlice} from './ports';
import {quotesSlice} from './quotes';
import {settingsSlice} from './settings';
import {editTimestampMiddleware} from './sync/editTimestamps';
import {syncStatusSlice} from './sync/syncStatus';
import {createTableReducers} from './sync/tableReducers';
import {unsavedFormsSlice} from './unsavedForms';
import {usageSlice} from './usage';
import {welcomeHomeSlice} from './welcomeHome';
import {widgetConfigSlice} from './widgetConfig';

const createRootReducer = (storage: KeyValueStorage, onSaveError: () => void) =>
  combineReducers({
    ...createTableReducers({storage, onSaveError}),
    syncStatus: syncStatusSlice.reducer,
    api: baseApi.reducer,
    embarkTimeZones: persistSlice(embarkTimeZonesSlice, storage, {version: 1}),
    fleet: persistSlice(fleetSlice, storage, {version: 1}),
    entitlement: persistSlice(entitlementSlice, storage, {version: 1}),
    lifecycle: lifecycleSlice.reducer,
    photoFiles: photoFilesSlice.reducer,
    photoUploads: persistSlice(photoUploadsSlice, storage, {version: 1}),
    ports: persistSlice(portsSlice, storage, {version: 1}),
    quotes: persistUserData(quotesSlice, {storage, onSaveError}, {version: 1}),
    unsavedForms: unsavedFormsSlice.reducer,
    usage: persistSlice(usageSlice, storage, {version: 1}),
    settings: persistUserData(
      settingsSlice,
      {storage, onSaveError},
      {version: 1},
    ),
    welcomeHome: persistUserData(
      welcomeHomeSlice,
      {storage, onSaveError},
      {version: 1},
    ),
    widgetConfig: persistUserData(
      widgetConfigSlice,
      {storage, onSaveError},
      {version: 1},
    ),
  });

export const createAppStore = (services: Services) => {
  const extra: Dependencies = {services, session: createSession(services)};
  const reportSaveError = (): void => {
    store.dispatch(saveFailed());
  };
  const store = configureStore({
    reducer: createRootReducer(services.storage, reportSaveError),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks walk thousands of cached ships and ports on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware({extra}).middleware)
        .concat(baseApi.middleware, editTimestampMiddleware),
  });
  return store;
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
