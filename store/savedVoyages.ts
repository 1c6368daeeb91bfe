import type {Voyage} from '../api/generated';
import type {KeyValueStorage} from '../services/storage';
import {removeByPrefix} from './persistence/removeByPrefix';

const KEY_PREFIX = 'voyage:v1:';

/** Each route has a key of its own, as together they would exceed Android's value size limit. */
const getStorageKey = (cruiseId: string) => KEY_PREFIX + cruiseId;

export interface SavedVoyage {
  /** Identifies the ship, dates and embark port that `voyage` was requested for. */
  requestKey: string;
  voyage: Voyage;
}

/** A value that cannot be read counts as missing, since the server has it too. */
export const loadSavedVoyage = (
  storage: KeyValueStorage,
  cruiseId: string,
): Promise<SavedVoyage | null> =>
  storage
    .getItem(getStorageKey(cruiseId))
    .then(text => JSON.parse(text ?? 'null'))
    .catch(() => null);

export const saveVoyage = (
  storage: KeyValueStorage,
  cruiseId: string,
  savedVoyage: SavedVoyage,
): Promise<void> =>
  storage.setItem(getStorageKey(cruiseId), JSON.stringify(savedVoyage));

export const deleteSavedVoyage = (
  storage: KeyValueStorage,
  cruiseId: string,
): Promise<void> => storage.removeItem(getStorageKey(cruiseId));

export const deleteAllSavedVoyages = (
  storage: KeyValueStorage,
): Promise<void> => removeByPrefix(storage, KEY_PREFIX);
