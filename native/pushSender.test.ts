import {AlarmType, AuthorizationStatus} from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {notifeePushSender} from './pushSender';

// Only the native side is replaced, so Notifee's own argument validation runs.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  const methods = [
    'addListener',
    'removeListeners',
    'requestPermission',
    'createChannel',
    'createTriggerNotification',
    'displayNotification',
    'cancelAllNotificationsWithIds',
    'cancelAllNotifications',
  ];
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.NotifeeApiModule = Object.fromEntries(
    methods.map(name => [name, jest.fn(async () => {})]),
  );
  return reactNative;
});

const nativeModule = NativeModules.NotifeeApiModule;
const content = {
  title: 'Welcome home',
  body: 'How was Noordam?',
  url: 'wakeline://cruises/c1',
};
const TOMORROW = new Date(Date.now() + 86_400_000);

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.NOT_DETERMINED, false],
])(
  'register maps authorization status %i to %s',
  async (authorizationStatus, expected) => {
    nativeModule.requestPermission.mockResolvedValueOnce({authorizationStatus});
    expect(await notifeePushSender.register()).toBe(expected);
  },
);

test('a future notification uses an alarm that needs no exact-alarm permission', async () => {
  await notifeePushSender.schedule('c1', TOMORROW, content);
  expect(nativeModule.createTriggerNotification.mock.calls[0][1]).toMatchObject(
    {
      timestamp: TOMORROW.getTime(),
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
});

test('a notification has a channel, a press action and its deep link', async () => {
  await notifeePushSender.schedule('c1', TOMORROW, content);
  expect(nativeModule.createTriggerNotification.mock.calls[0][0]).toMatchObject(
    {
      body: content.body,
      data: {url: content.url},
      android: {channelId: 'welcome-home', pressAction: {id: 'default'}},
    },
  );
});

test('a notification whose time has passed is displayed at once', async () => {
  await notifeePushSender.schedule('c1', new Date(0), content);
  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('cancel uses the id that the notification was scheduled under', async () => {
  await notifeePushSender.schedule('c1', TOMORROW, content);
  await notifeePushSender.cancel('c1');
  const {id} = nativeModule.createTriggerNotification.mock.calls[0][0];
  expect(nativeModule.cancelAllNotificationsWithIds.mock.calls[0][0]).toEqual([
    id,
  ]);
});

test('cancelAll removes scheduled and delivered notifications', async () => {
  await notifeePushSender.cancelAll();
  expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
});
