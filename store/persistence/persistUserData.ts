import {createAction, type Reducer} from '@reduxjs/toolkit';
import {createMigrate, type PersistConfig, type Storage} from 'redux-persist';
import type {KeyValueStorage} from '../../services/storage';
import type {RowValues, SyncedTable} from '../sync/syncedTable';
import {isObject, parseOrBackUp} from './backups';
import {
  createPersistedReducer,
  type NamedReducer,
  type PersistOptions,
  WITHOUT_SERIALIZATION,
} from './persistSlice';
import {createTableStorage} from './tableStorage';

/** The device's storage refused a write of user data. */
export const saveFailed = createAction('persistence/saveFailed');

export interface UserDataStorage {
  storage: KeyValueStorage;
  onSaveError: () => void;
}

/** If the stored state cannot be read or migrated, it is left for the next launch and saves fail. */
const createGuardedConfig = <State>(
  engine: Pick<Storage, 'getItem' | 'setItem'>,
  {storage, onSaveError}: UserDataStorage,
  {version, migrations = {}}: PersistOptions,
): Omit<PersistConfig<State>, 'key'> => {
  let isLoaded = false;
  return {
    version,
    writeFailHandler: onSaveError,
    migrate: async (storedState, currentVersion) => {
      const state = await createMigrate(migrations)(
        storedState,
        currentVersion,
      );
      isLoaded = true;
      return state;
    },
    storage: {
      getItem: engine.getItem,
      removeItem: key => storage.removeItem(key),
      setItem: async (key, value) => {
        if (!isLoaded) {
          throw new Error(`"${key}" was not loaded and is not overwritten.`);
        }
        await engine.setItem(key, value);
      },
    },
  };
};

/** Stores a slice that cannot be fetched again. Corrupt state is backed up before it is replaced. */
export const persistUserData = <State extends object>(
  slice: NamedReducer<State>,
  target: UserDataStorage,
  options: PersistOptions,
): Reducer<State> => {
  const {storage} = target;
  const engine = {
    getItem: async (key: string) => {
      const text = await storage.getItem(key);
      return (
        text && (await parseOrBackUp(storage, key, text, isObject)) && text
      );
    },
    setItem: (key: string, text: string) => storage.setItem(key, text),
  };
  return createPersistedReducer(
    slice,
    createGuardedConfig(engine, target, options),
  );
};

/** `persistUserData` for a synced table, which is saved group by group. */
export const persistTable = <Values extends RowValues>(
  slice: NamedReducer<SyncedTable<Values>>,
  target: UserDataStorage,
  options: PersistOptions,
): Reducer<SyncedTable<Values>> => {
  const engine = createTableStorage(target.storage);
  return createPersistedReducer(slice, {
    ...createGuardedConfig(engine, target, options),
    ...WITHOUT_SERIALIZATION,
  });
};
