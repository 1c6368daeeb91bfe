import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('about', {
  title: 'About',
  appName: 'Wakeline',
  version: 'Version {version}',
  privacyPolicy: 'Privacy policy',
  terms: 'Terms of use',
  licences: 'Open-source licences',
  timeZone: 'Your time zone',
  credits: 'Where the data comes from',
  positions: 'Ship positions',
  positionsSource:
    'AIS signals that the ships broadcast. They can be late or missing, so never use Wakeline for navigation.',
  ports: 'Ports',
  portsSource:
    'Wakeline’s own list of cruise ports, and the World Port Index of the US National Geospatial-Intelligence Agency. Terminal locations are approximate.',
  weather: 'Weather',
  weatherSource: 'Open-Meteo.com, under the CC BY 4.0 licence.',
  maps: 'Maps',
  mapsSource: 'Google Maps.',
  webcams: 'Webcams',
  webcamsSource: 'Each camera’s picture belongs to its operator.',
});
