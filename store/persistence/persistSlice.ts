import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';
import type {KeyValueStorage} from '../../services/storage';

interface PersistOptions {
  version: number;
  migrations?: MigrationManifest;
}

/** Stores a slice under a key of its own. */
export const persistSlice = <State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  storage: KeyValueStorage,
  {version, migrations = {}}: PersistOptions,
): Reducer<State> =>
  persistReducer(
    {
      key: slice.name,
      storage,
      version,
      migrate: createMigrate(migrations),
      // After its default timeout, redux-persist overwrites the stored state with the initial one.
      timeout: 0,
    },
    slice.reducer,
  ) as unknown as Reducer<State>;
