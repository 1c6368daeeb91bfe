import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import type {LocationProvider} from '../services/location';

// An approximate position is enough for a 50 nm radius.
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 5 * 60_000,
  timeout: 15_000,
};

const getLocationPermission = () =>
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

export const deviceLocation: LocationProvider = {
  checkPermission: async () =>
    (await check(getLocationPermission())) === RESULTS.GRANTED,

  requestPermission: async () =>
    (await request(getLocationPermission())) === RESULTS.GRANTED,

  getPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        enableBackgroundLocationUpdates: false,
      });
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
        ({code, message}) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        POSITION_OPTIONS,
      );
    }),

  openSettings: () => openSettings('application'),
};
