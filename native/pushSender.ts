import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import type {PushSender} from '../services/pushSender';

/** Notifee rejects a trigger that is no longer in the future when it validates it. */
const MIN_TRIGGER_DELAY_MS = 1000;

const getNotificationId = (cruiseId: string) => `welcome-home-${cruiseId}`;

export const notifeePushSender: PushSender = {
  register: async () => {
    const {authorizationStatus} = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  schedule: async (cruiseId, at, {title, body, url}) => {
    const id = getNotificationId(cruiseId);
    const channelId = await notifee.createChannel({
      id: 'welcome-home',
      name: title,
    });
    const notification: Notification = {
      id,
      title,
      body,
      data: {url},
      android: {
        channelId,
        smallIcon: 'ic_ship',
        // Without a press action, a tap does not open the app.
        pressAction: {id: 'default'},
      },
    };

    if (at.getTime() - Date.now() < MIN_TRIGGER_DELAY_MS) {
      await notifee.cancelTriggerNotification(id);
      await notifee.displayNotification(notification);
      return;
    }
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      // An inexact alarm needs no permission, fires in Doze and is restored after a reboot.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  },

  cancel: cruiseId => notifee.cancelNotification(getNotificationId(cruiseId)),

  cancelAll: () => notifee.cancelAllNotifications(),

  openSettings: () => Linking.openSettings(),
};
