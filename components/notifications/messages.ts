import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('notifications', {
  title: 'Notifications',
  subtitle: 'A welcome home after each cruise',
  blockedTitle: 'Notifications are blocked',
  blockedBody:
    'Allow notifications for Wakeline in your phone’s settings, then turn this on again.',
  openSettings: 'Open Settings',
});
