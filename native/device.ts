import NetInfo from '@react-native-community/netinfo';
import {PixelRatio} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import {
  getTemperatureUnit,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type {Device, Haptics, NetworkMonitor} from '../services/device';

export const device: Device = {
  getAppVersion: getVersion,
  getFontScale: () => PixelRatio.getFontScale(),
  getTimeZone,
  getLocaleUnits: () => ({
    temperature: getTemperatureUnit(),
    length: usesMetricSystem() ? 'metres' : 'feet',
    clock: uses24HourClock() ? '24h' : '12h',
  }),
};

export const haptics: Haptics = {
  playImpact: () => trigger('impactLight'),
};

export const networkMonitor: NetworkMonitor = {
  subscribe: listener => {
    // The default reachability check polls a Google host from iOS.
    NetInfo.configure({reachabilityShouldRun: () => false});
    // isConnected is null until the state is known.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};
