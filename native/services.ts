import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import type {Services} from '../services/services';
import {createCrashReporter} from './crashReporter';
import {storeBilling} from './billing';
import {deviceDeepLinks} from './deepLinks';
import {NativeDatePicker} from './datePicker';
import {device, haptics, networkMonitor} from './device';
import {dialogs} from './dialogs';
import {deviceLocation} from './location';
import {googleMap} from './map';
import {NativeGradient} from './NativeGradient';
import {mediaViews} from './media';
import {createNativeNavigator} from './navigation/navigator';
import {notifeePushSender} from './pushSender';
import {tokenStore} from './tokenStore';
import {sharedWidgetStore} from './widgetStore';
import {photoFiles, photoLibrary} from './photos';
import {sharing} from './sharing';

const getApiUrl = (): string => {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set in .env; see .env.example.');
  }
  return Config.API_URL.replace(/\/$/, '');
};

export const createNativeServices = (): Services => ({
  apiUrl: getApiUrl(),
  crashReporter: createCrashReporter(Config.SENTRY_DSN),
  billing: storeBilling,
  deepLinks: deviceDeepLinks,
  DatePicker: NativeDatePicker,
  device,
  dialogs,
  Gradient: NativeGradient,
  haptics,
  location: deviceLocation,
  map: googleMap,
  media: mediaViews,
  navigator: createNativeNavigator(),
  networkMonitor,
  photoFiles,
  photoLibrary,
  sharing,
  pushSender: notifeePushSender,
  storage: createAsyncStorage('wakeline'),
  tokenStore,
  widgetStore: sharedWidgetStore,
});
