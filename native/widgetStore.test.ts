import {NativeModules} from 'react-native';
import type {WidgetSnapshot} from '../services/widgetStore';
import NativeWidgets from './specs/NativeWidgets';
import {sharedWidgetStore} from './widgetStore';

jest.mock('./specs/NativeWidgets', () => ({reloadWidgets: jest.fn()}));
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNReactNativeSharedGroupPreferences = {
    setItem: jest.fn(),
  };
  return reactNative;
});

const {setItem} = NativeModules.RNReactNativeSharedGroupPreferences;
const snapshot = {cruiseName: 'Noordam', style: 'ocean'} as WidgetSnapshot;

/** The library's native side reports success as a null error code. */
const answerWith = (errorCode: number | null) =>
  setItem.mockImplementation((...args: unknown[]) =>
    (args[4] as (code: number | null) => void)(errorCode),
  );

beforeEach(() => {
  jest.clearAllMocks();
  answerWith(null);
});

test("stores the snapshot as JSON in the App Group and Android's private preferences", async () => {
  await sharedWidgetStore.writeSnapshot(snapshot);
  expect(setItem).toHaveBeenCalledWith(
    'widgetSnapshot',
    JSON.stringify(snapshot),
    'group.app.wakeline',
    {useAndroidSharedPreferences: true},
    expect.any(Function),
  );
});

test('reloads the widgets after storing', async () => {
  await sharedWidgetStore.writeSnapshot(snapshot);
  expect(NativeWidgets.reloadWidgets).toHaveBeenCalledTimes(1);
});

test('rejects without reloading when the App Group is unavailable', async () => {
  answerWith(0);
  await expect(sharedWidgetStore.writeSnapshot(snapshot)).rejects.toBe(0);
  expect(NativeWidgets.reloadWidgets).not.toHaveBeenCalled();
});
