// Replaces each library's native side, with the library's own Jest mock where it ships one.

const mockResolved = (value?: unknown) => jest.fn(async () => value);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: mockResolved(),
  readDir: mockResolved([]),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: (onPosition: (position: object) => void) =>
    onPosition({coords: {latitude: 25.77, longitude: -80.19}}),
}));
jest.mock('@sentry/react-native', () => ({init: jest.fn()}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: mockResolved({password: 'stub-token'}),
}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  Polyline: 'MapPolyline',
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-shared-group-preferences', () => ({
  setItem: mockResolved(),
}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

jest.mock('../../native/specs/NativeWidgets', () => ({
  reloadWidgets: jest.fn(),
}));
jest.mock('../../native/specs/NativeBilling', () => ({
  getOffers: mockResolved([
    {
      productId: 'app.wakeline.yearly',
      offerToken: '',
      displayPrice: '$29.99',
      priceMicros: 29_990_000,
    },
  ]),
  getPurchases: mockResolved([
    {
      productId: 'app.wakeline.yearly',
      purchasedAtMs: Date.now(),
      isPending: false,
    },
  ]),
  onPurchasesChanged: () => ({remove: jest.fn()}),
}));
