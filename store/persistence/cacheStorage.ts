import {shallowEqual} from 'react-redux';
import type {PersistState, Storage} from 'redux-persist';
import type {KeyValueStorage} from '../../services/storage';

type StoredSlice = Record<string, unknown> & {_persist?: PersistState};

const mapValues = (object: object, transform: (value: string) => unknown) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

const getComparableFields = (slice: StoredSlice) => ({
  ...slice,
  _persist: slice._persist?.version,
});

/**
 * A redux-persist storage engine that takes objects, keeps the library's format, and skips
 * the write of unchanged state. The library writes every slice back as soon as it has loaded.
 */
export const createCacheStorage = (storage: KeyValueStorage): Storage => {
  let storedFields = {};
  return {
    getItem: async (key: string) => {
      const text = await storage.getItem(key);
      if (text === null) {
        return undefined;
      }
      const slice = mapValues(JSON.parse(text), JSON.parse);
      storedFields = getComparableFields(slice);
      return slice;
    },
    setItem: async (key: string, slice: StoredSlice) => {
      const fields = getComparableFields(slice);
      if (!shallowEqual(fields, storedFields)) {
        storedFields = fields;
        const text = JSON.stringify(mapValues(slice, JSON.stringify));
        await storage.setItem(key, text);
      }
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
};
