import type {KeyValueStorage} from '../../services/storage';
import {removeByPrefix} from './removeByPrefix';

const BACKUP_KEY_PREFIX = 'corrupt:';

/** Parses a stored value. One that is not valid is copied to a backup key, and gives undefined. */
export const parseOrBackUp = async <Value>(
  storage: KeyValueStorage,
  key: string,
  text: string,
  isValid: (value: unknown) => value is Value,
): Promise<Value | undefined> => {
  const value = parseJson(text);
  if (isValid(value)) {
    return value;
  }
  await storage.setItem(BACKUP_KEY_PREFIX + key, text);
  return undefined;
};

export const removeBackups = (storage: KeyValueStorage) =>
  removeByPrefix(storage, BACKUP_KEY_PREFIX);

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};
