import type {KeyValueStorage} from '../../services/storage';

export const removeByPrefix = async (
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<void> => {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(keyPrefix)));
};
