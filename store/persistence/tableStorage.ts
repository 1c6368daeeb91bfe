import type {PersistState, Storage} from 'redux-persist';
import {createJobQueue} from '../../helpers/jobQueue';
import type {KeyValueStorage} from '../../services/storage';
import type {RowGroup, RowValues, SyncedTable} from '../sync/syncedTable';
import {isObject, parseOrBackUp} from './backups';

type Group = RowGroup<RowValues>;
type Groups = Record<string, Group>;
type StoredTable = SyncedTable<RowValues> & {_persist?: PersistState};
type Header = Omit<StoredTable, 'groups'>;

/** SQLite before 3.32 allows 999 parameters in a statement. */
const MAX_KEYS_PER_CALL = 900;

/** Matches no account, so that the next sync uploads and pulls every row. */
const CORRUPT_HEADER: Header = {
  userId: 'unknown',
  cursor: 0,
  serverTimestamp: 0,
};

const splitKeys = (keys: string[]): string[][] =>
  Array.from({length: Math.ceil(keys.length / MAX_KEYS_PER_CALL)}, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );

const isHeader = (value: unknown): value is Header =>
  isObject(value) && typeof value.cursor === 'number';

const isGroup = (value: unknown): value is Group =>
  isObject(value) &&
  Object.values(value).every(row => isObject(row) && isObject(row.values));

/**
 * A redux-persist storage engine for one synced table. The cursor is stored under the slice's key
 * and each group under `<key>:<groupId>`, which keeps every value far below Android's 2 MB limit.
 * A save writes the cursor and the changed groups in one transaction.
 */
export const createTableStorage = (
  storage: KeyValueStorage,
): Pick<Storage, 'getItem' | 'setItem'> => {
  let savedGroups: Groups = {};
  const enqueueJob = createJobQueue();

  const loadTable = async (key: string): Promise<StoredTable | undefined> => {
    const prefix = `${key}:`;
    const keys = await storage.getAllKeys();
    const groupKeys = keys.filter(each => each.startsWith(prefix));
    const headerText = await storage.getItem(key);
    if (headerText === null && groupKeys.length === 0) {
      return undefined;
    }

    const groups: Groups = {};
    const corruptGroups: Groups = {};
    for (const someKeys of splitKeys(groupKeys)) {
      const texts = await storage.getMany(someKeys);
      for (const groupKey of someKeys) {
        const text = texts[groupKey] ?? '';
        const group = await parseOrBackUp(storage, groupKey, text, isGroup);
        const destination = group ? groups : corruptGroups;
        destination[groupKey.slice(prefix.length)] = group ?? {};
      }
    }
    savedGroups = {...groups, ...corruptGroups};

    const header = await parseOrBackUp(
      storage,
      key,
      headerText ?? '',
      isHeader,
    );
    const table = {...(header ?? CORRUPT_HEADER), groups};
    // From cursor 0, the next sync restores the server's copy of what was corrupt.
    return Object.keys(corruptGroups).length > 0
      ? {...table, cursor: 0}
      : table;
  };

  const saveTable = async (key: string, header: Header, groups: Groups) => {
    const entries = {[key]: JSON.stringify(header)};
    const removedKeys: string[] = [];
    if (groups !== savedGroups) {
      for (const groupId of Object.keys(groups)) {
        if (groups[groupId] !== savedGroups[groupId]) {
          entries[`${key}:${groupId}`] = JSON.stringify(groups[groupId]);
        }
      }
      for (const groupId of Object.keys(savedGroups)) {
        if (!groups[groupId]) {
          // Emptied within the transaction, because the removal below is not part of it.
          entries[`${key}:${groupId}`] = '{}';
          removedKeys.push(`${key}:${groupId}`);
        }
      }
    }
    await storage.setMany(entries);
    savedGroups = groups;
    await Promise.all(
      splitKeys(removedKeys).map(keys => storage.removeMany(keys)),
    );
  };

  return {
    getItem: loadTable,
    // Saves run in order. A failed one leaves `savedGroups`, so the next includes its changes.
    setItem: (key: string, {groups, ...header}: StoredTable) =>
      enqueueJob(() => saveTable(key, header, groups)),
  };
};
