import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('statistics', {
  countries: 'Countries',
  cruiseCount: '{count, plural, one {# cruise} other {# cruises}}',
  lines: 'Cruise lines',
  map: 'Map of the ports you have visited',
  ships: 'Ships',
  title: 'Your cruising so far',
});
