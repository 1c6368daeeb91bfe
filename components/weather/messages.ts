import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('weather', {
  air: 'Air',
  attribution: 'Weather data by Open-Meteo.com (CC BY 4.0)',
  lastReading: 'Last reading. Newer weather isn’t available right now.',
  offline: 'Weather needs a connection.',
  summary: '{temperature}{temperatureUnit} · wind {windKn} kn',
  title: 'Weather at the ship',
  unavailable: 'Weather isn’t available right now.',
  waves: 'Waves',
  wavesSummary: 'waves {height} {unit}',
  wind: 'Wind from {direction}',
});

export const unitMessages = createMessages('weather.units', {
  celsius: '°C',
  fahrenheit: '°F',
  feet: 'ft',
  metres: 'm',
});

export const seaStateMessages = createMessages('weather.seaStates', {
  calm: 'Calm sea',
  smooth: 'Smooth sea',
  slight: 'Slight sea',
  moderate: 'Moderate sea',
  rough: 'Rough sea',
  veryRough: 'Very rough sea',
  high: 'High sea',
  veryHigh: 'Very high sea',
});
