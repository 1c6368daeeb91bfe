import {Buffer} from 'node:buffer';
import * as Sentry from '@sentry/react-native';
import {NativeModules} from 'react-native';
import {createCrashReporter} from './crashReporter';

const DSN = 'http://key@127.0.0.1/1';

// The JavaScript SDK is real. The mock is its native module, which uploads the envelopes.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({
      id: 'app.wakeline',
      version: '1.0.0',
      build: '1',
    }),
    fetchNativeDeviceContexts: async () => ({
      user: {id: 'private-installation-id'},
      contexts: {
        app: {device_app_hash: 'private-hash'},
        device: {model: 'Phone 1', name: 'private-phone-name'},
        os: {name: 'iOS', version: '18.0'},
      },
      breadcrumbs: [{message: 'private-native-breadcrumb'}],
    }),
    fetchNativeSdkInfo: async () => null,
    fetchModules: async () => null,
    addBreadcrumb: () => {},
    addListener: () => {},
    disableNativeFramesTracking: () => {},
    removeListeners: () => {},
    setContext: () => {},
    setExtra: () => {},
    setTag: () => {},
    setUser: () => {},
  };
  return reactNative;
});

const {initNativeSdk, captureEnvelope} = NativeModules.RNSentry;

/** Reports an error among user data, and returns the envelope that would be uploaded. */
const captureUploadedEnvelope = async (): Promise<string> => {
  createCrashReporter(DSN).start();
  Sentry.setUser({email: 'private@example.com'});
  Sentry.setExtra('location', 'private-location');
  Sentry.addBreadcrumb({message: 'GET /ships/search?q=private-query'});
  Sentry.captureException(new TypeError('Cannot parse "private memory"'));
  await Sentry.flush();
  return Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString();
};

beforeEach(() => jest.clearAllMocks());

test('without a DSN the native SDK is not started', () => {
  createCrashReporter('').start();

  expect(initNativeSdk).not.toHaveBeenCalled();
});

test('a report has the error type, stack and device model', async () => {
  const [, , event] = (await captureUploadedEnvelope()).split('\n');

  expect(JSON.parse(event!)).toMatchObject({
    release: 'app.wakeline@1.0.0+1',
    contexts: {device: {model: 'Phone 1'}},
    exception: {
      values: [{type: 'TypeError', stacktrace: {frames: expect.any(Array)}}],
    },
  });
});

test('a report has no user, location, breadcrumb or error message', async () => {
  expect(await captureUploadedEnvelope()).not.toMatch(/private[-@ ]/);
});

test('the native SDK sends no report that would bypass the scrubbing', () => {
  createCrashReporter(DSN).start();

  expect(initNativeSdk.mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
    enableWatchdogTerminationTracking: false,
  });
});
