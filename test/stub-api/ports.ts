import type {
  DockedShip,
  Port,
  PortCalls,
  PortEvent,
  Weather,
  Webcam,
} from '../../api/generated';
import {getMinutesAgo} from './ships';

export const createPort = (overrides: Partial<Port>): Port => ({
  id: 'MXCZM',
  name: 'Cozumel',
  aliases: [],
  country: 'Mexico',
  countryCode: 'MX',
  region: 'caribbean',
  lat: 20.51,
  lon: -86.95,
  timeZone: 'America/Cancun',
  terminals: [],
  cruiseTier: 3,
  ...overrides,
});

// prettier-ignore
export const stubPorts = {
  cozumel: createPort({terminals: ['Punta Langosta', 'Puerta Maya']}),
  miami: createPort({id: 'USMIA', name: 'Miami', country: 'United States', countryCode: 'US', region: 'us-east-gulf', lat: 25.778, lon: -80.173, timeZone: 'America/New_York'}),
  nassau: createPort({id: 'BSNAS', name: 'Nassau', country: 'Bahamas', countryCode: 'BS', region: 'bahamas-bermuda', lat: 25.08, lon: -77.34, timeZone: 'America/Nassau'}),
  charlotteAmalie: createPort({id: 'VICHA', name: 'Charlotte Amalie', aliases: ['St. Thomas'], country: 'U.S. Virgin Islands', countryCode: 'VI', lat: 18.335, lon: -64.925, timeZone: 'America/St_Thomas'}),
  juneau: createPort({id: 'USJNU', name: 'Juneau', country: 'United States', countryCode: 'US', region: 'alaska', lat: 58.296, lon: -134.405, timeZone: 'America/Juneau'}),
  sydney: createPort({id: 'AUSYD', name: 'Sydney', country: 'Australia', countryCode: 'AU', region: 'australia-new-zealand', lat: -33.858, lon: 151.21, timeZone: 'Australia/Sydney'}),
  malaga: createPort({id: 'ESAGP', name: 'Málaga', country: 'Spain', countryCode: 'ES', region: 'mediterranean', lat: 36.71, lon: -4.41, timeZone: 'Europe/Madrid', cruiseTier: 2}),
  kusadasi: createPort({id: 'TRKUS', name: 'Kuşadası', country: 'Türkiye', countryCode: 'TR', region: 'mediterranean', lat: 37.864, lon: 27.254, timeZone: 'Europe/Istanbul', cruiseTier: 2}),
};

export const emptyPortCalls: PortCalls = {docked: [], expected: [], recent: []};

export const createPortEvent = (overrides: Partial<PortEvent>): PortEvent => ({
  portId: stubPorts.cozumel.id,
  shipId: '9829930',
  shipName: 'Icon of the Seas',
  kind: 'arrival',
  time: getMinutesAgo(-14 * 60),
  actual: false,
  source: 'aisEta',
  origin: 'Miami',
  ...overrides,
});

export const createDockedShip = (
  overrides: Partial<DockedShip>,
): DockedShip => ({
  shipId: '9837456',
  shipName: 'Carnival Celebration',
  passengerCapacity: 5374,
  updatedAt: getMinutesAgo(1),
  since: getMinutesAgo(120),
  departure: null,
  ...overrides,
});

export const createWebcam = (overrides: Partial<Webcam>): Webcam => ({
  id: 'pier',
  portId: stubPorts.cozumel.id,
  title: 'Cruise pier',
  streamUrl: 'https://cameras.example/pier.m3u8',
  kind: 'hls',
  refreshSec: 60,
  ...overrides,
});

export const createWeather = (overrides: Partial<Weather> = {}): Weather => ({
  lat: 22,
  lon: -85,
  tempC: 26.2,
  windKn: 14.1,
  windDirDeg: 68,
  waveM: 1.2,
  observedAt: new Date().toISOString(),
  isStale: false,
  ...overrides,
});

export const portReplies = {
  'GET /ports': Object.values(stubPorts),
  'GET /ports/*/calls': emptyPortCalls,
  'GET /ports/*/webcams': [],
  'GET /weather': () => createWeather(),
};
