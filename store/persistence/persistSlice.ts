import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import type {KeyValueStorage} from '../../services/storage';
import {createCacheStorage} from './cacheStorage';

/** For an engine that takes and returns objects. redux-persist's types omit `deserialize`. */
export const WITHOUT_SERIALIZATION = {serialize: false, deserialize: false};

export interface PersistOptions {
  version: number;
  migrations?: MigrationManifest;
}

export interface NamedReducer<State> {
  name: string;
  reducer: Reducer<State>;
}

export const createPersistedReducer = <State>(
  {name, reducer}: NamedReducer<State>,
  config: Omit<PersistConfig<State>, 'key'>,
): Reducer<State> =>
  persistReducer(
    // After its default timeout, redux-persist overwrites the stored state with the initial one.
    {...config, key: name, timeout: 0},
    reducer,
  ) as unknown as Reducer<State>;

/** Stores a slice under a key of its own. Stored state that cannot be loaded is dropped. */
export const persistSlice = <State extends object>(
  slice: NamedReducer<State>,
  storage: KeyValueStorage,
  {version, migrations = {}}: PersistOptions,
): Reducer<State> =>
  createPersistedReducer(slice, {
    ...WITHOUT_SERIALIZATION,
    storage: createCacheStorage(storage),
    version,
    migrate: createMigrate(migrations),
  });
