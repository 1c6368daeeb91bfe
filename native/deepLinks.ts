import notifee, {type Event, EventType} from '@notifee/react-native';
import {Linking} from 'react-native';
import type {DeepLinks} from '../services/deepLinks';

export const deviceDeepLinks: DeepLinks = {
  subscribe: onUrl => {
    const reportUrl = (url: unknown) => {
      if (typeof url === 'string') {
        onUrl(url);
      }
    };
    const reportPress = async ({type, detail}: Event) => {
      if (type === EventType.PRESS) {
        reportUrl(detail.notification?.data?.url);
      }
    };

    Linking.getInitialURL().then(reportUrl);
    Linking.addEventListener('url', ({url}) => reportUrl(url));
    notifee
      .getInitialNotification()
      .then(initial => reportUrl(initial?.notification.data?.url));
    notifee.onForegroundEvent(reportPress);
    notifee.onBackgroundEvent(reportPress);
  },
};
