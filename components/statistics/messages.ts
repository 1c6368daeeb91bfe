import {createMessages} from '../../i18n/createMessages';

export const figureMessages = createMessages('statistics.figures', {
  cruises: '{count, plural, one {Cruise} other {Cruises}}',
  nights: '{count, plural, one {Night} other {Nights}}',
  ports: '{count, plural, one {Port} other {Ports}}',
  countries: '{count, plural, one {Country} other {Countries}}',
  ships: '{count, plural, one {Ship} other {Ships}}',
  lines: '{count, plural, one {Line} other {Lines}}',
});
