import type {KeyValueStorage, TokenStore} from '../../services/storage';

export const createMemoryStorage = (
  initialItems: Record<string, string> = {},
): KeyValueStorage => {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => items.set(key, value)),
    removeMany: async keys => keys.forEach(key => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
};

export const createMemoryTokenStore = (): TokenStore => {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    clearToken: async () => {
      storedToken = null;
    },
  };
};
