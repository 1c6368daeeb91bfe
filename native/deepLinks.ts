import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import type {DeepLinks} from '../services/deepLinks';

const getNotificationUrl = (notification?: Notification) => {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
};

export const deviceDeepLinks: DeepLinks = {
  getLaunchUrl: async () =>
    (await Linking.getInitialURL()) ??
    getNotificationUrl((await notifee.getInitialNotification())?.notification),

  subscribe: onUrl => {
    const handleNotificationEvent = async ({type, detail}: Event) => {
      const url = getNotificationUrl(detail.notification);
      if (type === EventType.PRESS && url) {
        onUrl(url);
      }
    };
    notifee.onBackgroundEvent(handleNotificationEvent);
    const unsubscribeFromNotifee = notifee.onForegroundEvent(
      handleNotificationEvent,
    );
    const linkSubscription = Linking.addEventListener('url', ({url}) =>
      onUrl(url),
    );
    return () => {
      unsubscribeFromNotifee();
      linkSubscription.remove();
    };
  },
};
