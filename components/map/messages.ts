import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('mapMarkers', {
  port: 'Port of {name}',
});
