import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('units', {
  title: 'Units',
  auto: 'Auto',
  hint: 'Auto follows your phone’s region. Speeds are in knots and distances in nautical miles.',
  temperature: 'Temperature',
  celsius: '°C',
  fahrenheit: '°F',
  length: 'Wave height',
  metres: 'Metres',
  feet: 'Feet',
  clock: 'Time',
  '12h': '12-hour',
  '24h': '24-hour',
});
