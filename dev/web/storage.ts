import type {KeyValueStorage, TokenStore} from '../../services/storage';

const TOKEN_KEY = 'keychain:token';

export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(key, value),
    ),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () =>
    Object.keys(localStorage).filter(key => key !== TOKEN_KEY),
};

export const tokenStore: TokenStore = {
  getToken: () => storage.getItem(TOKEN_KEY),
  setToken: token => storage.setItem(TOKEN_KEY, token),
  clearToken: () => storage.removeItem(TOKEN_KEY),
};
