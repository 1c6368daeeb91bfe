import notifee, {EventType} from '@notifee/react-native';
import {Linking} from 'react-native';
import {deviceDeepLinks} from './deepLinks';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const URL = 'wakeline://cruises/c1';
const notification = {data: {url: URL}};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

describe('getLaunchUrl', () => {
  test('is null after a launch from the app icon', async () => {
    expect(await deviceDeepLinks.getLaunchUrl()).toBeNull();
  });

  test('is the URL of the tapped widget', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(URL);
    expect(await deviceDeepLinks.getLaunchUrl()).toBe(URL);
  });

  test('is the URL of the tapped notification', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({notification, pressAction: {id: 'default'}});
    expect(await deviceDeepLinks.getLaunchUrl()).toBe(URL);
  });
});

describe('subscribe', () => {
  const onUrl = jest.fn();

  beforeEach(() => {
    deviceDeepLinks.subscribe(onUrl);
  });

  test('reports a URL opened while the app runs', () => {
    jest.mocked(Linking.addEventListener).mock.calls[0]?.[1]({url: URL});
    expect(onUrl).toHaveBeenCalledWith(URL);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a notification tap from %s',
    method => {
      jest
        .mocked(notifee[method])
        .mock.calls[0]?.[0]({type: EventType.PRESS, detail: {notification}});
      expect(onUrl).toHaveBeenCalledWith(URL);
    },
  );

  test('ignores the delivery of a notification', () => {
    jest
      .mocked(notifee.onForegroundEvent)
      .mock.calls[0]?.[0]({type: EventType.DELIVERED, detail: {notification}});
    expect(onUrl).not.toHaveBeenCalled();
  });
});
