import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {device, networkMonitor} from './device';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({
  getTemperatureUnit: () => 'fahrenheit',
  usesMetricSystem: () => false,
  uses24HourClock: () => false,
}));

test('units follow the phone’s settings', () => {
  expect(device.getLocaleUnits()).toEqual({
    temperature: 'fahrenheit',
    length: 'feet',
    clock: '12h',
  });
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);
  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  reportState({isConnected} as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
