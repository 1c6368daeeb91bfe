import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('an empty keychain gives no token', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await tokenStore.getToken()).toBeNull();
});

test('the token stays readable while the phone is locked', async () => {
  await tokenStore.setToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    'token',
    expect.objectContaining({accessible: 'AccessibleAfterFirstUnlock'}),
  );
});
