const {configure} = require('@testing-library/react-native');
require('../../i18n/polyfills');

// Screens wait on a real HTTP server, which is slow on a busy machine.
configure({asyncUtilTimeout: 10_000});

// The app updates from timers and sockets, as on a phone, which no test can wrap in act().
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Native provides this global; Node 20 does not.
global.WebSocket = require('ws');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 60}),
}));

const IGNORED_WARNINGS = [
  // react-native-navigation's mock calls a deprecated function of remx on import.
  '[remx]',
  // react-native-draggable-flatlist imports it.
  'InteractionManager has been deprecated',
  // The bottom sheet looks for a native view, and the test renderer has none.
  "Couldn't find the scrollable node handle id",
];
const writeWarning = console.warn;
console.warn = (...args) => {
  if (!IGNORED_WARNINGS.some(prefix => String(args[0]).startsWith(prefix))) {
    writeWarning(...args);
  }
};
