import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';

import {deviceLocation} from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('checkPermission never prompts', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');
  expect(await deviceLocation.checkPermission()).toBe(false);
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
] as const)('requestPermission on %s asks for %s', async (os, expected) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await deviceLocation.requestPermission();
  platform.restore();
  expect(request).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('the result %s resolves to %s', async (result, expected) => {
  jest.mocked(request).mockResolvedValueOnce(result);
  expect(await deviceLocation.requestPermission()).toBe(expected);
});

test('getPosition resolves to the coordinate of the fix', async () => {
  (Geolocation.getCurrentPosition as jest.Mock).mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 25.7, longitude: -80.1}}),
  );
  expect(await deviceLocation.getPosition()).toEqual({lat: 25.7, lon: -80.1});
});

test('getPosition rejects when the fix times out', async () => {
  (Geolocation.getCurrentPosition as jest.Mock).mockImplementation(
    (_onSuccess, onError) =>
      onError({code: 3, message: 'Location request timed out'}),
  );
  await expect(deviceLocation.getPosition()).rejects.toThrow('code 3');
});
