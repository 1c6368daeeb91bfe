const {configure} = require('@testing-library/react-native');

// Screens wait on a real HTTP server, which is slow on a busy machine.
configure({asyncUtilTimeout: 10_000});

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

// react-native-navigation's mock calls a deprecated function of remx on import.
const writeWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('[remx]')) {
    writeWarning(...args);
  }
};
