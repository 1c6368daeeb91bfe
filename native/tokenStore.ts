import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../services/storage';

const service = 'app.wakeline.token';

export const tokenStore: TokenStore = {
  getToken: async () => {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  setToken: async token => {
    await setGenericPassword('account', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
  clearToken: async () => {
    await resetGenericPassword({service});
  },
};
