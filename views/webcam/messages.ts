import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('webcam', {
  connecting: 'Connecting to the camera',
  noConnectionBody: 'You’re offline. Cameras need a connection.',
  offlineBody: 'This camera isn’t sending a picture right now.',
  offlineTitle: 'Camera offline',
  subtitle: '{port} · {time} local',
});
