import type {
  Port,
  PortCall,
  Ship,
  ShipChanges,
  Track,
} from '../../api/generated';

export const getMinutesAgo = (minuteCount: number): string =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

/** Icon of the Seas, underway between Miami and Cozumel with a recent fix. */
export const createShip = (overrides: Partial<Ship> = {}): Ship => ({
  id: '9829930',
  mmsi: '311001178',
  name: 'Icon of the Seas',
  line: 'Royal Caribbean',
  lat: 23.6,
  lon: -83.2,
  speedKn: 19.4,
  headingDeg: 246,
  destination: 'Cozumel',
  destinationPortId: 'MXCZM',
  eta: getMinutesAgo(-14 * 60),
  status: 'underway',
  updatedAt: getMinutesAgo(1),
  portId: null,
  buildYear: 2023,
  grossTonnage: 248_663,
  passengerCapacity: 5610,
  ...overrides,
});

/** The fields of a catalog ship that the feed has never reported. */
export const NO_POSITION = {
  lat: null,
  lon: null,
  speedKn: null,
  headingDeg: null,
  destination: null,
  destinationPortId: null,
  eta: null,
  status: 'unknown',
  updatedAt: null,
} satisfies Partial<Ship>;

export const createCall = (
  kind: PortCall['kind'],
  port: Port,
  minutesAgo: number,
): PortCall => ({
  kind,
  portId: port.id,
  portName: port.name,
  portTimeZone: port.timeZone,
  shipId: '9829930',
  time: getMinutesAgo(minutesAgo),
  actual: true,
});

/** A complete reply of `GET /ships/changes`. */
export const createFleetReply = (ships: Ship[]): ShipChanges => ({
  cursor: '1',
  isComplete: true,
  ships,
  positions: [],
});

export const defaultShips = [
  createShip(),
  createShip({
    id: '9682875',
    mmsi: null,
    name: 'Harmony of the Seas',
    lat: 27.2,
    lon: -78.1,
    headingDeg: 20,
  }),
  createShip({
    id: '9837456',
    mmsi: null,
    name: 'Carnival Celebration',
    line: 'Carnival',
    lat: 25.778,
    lon: -80.17,
    speedKn: 0,
    headingDeg: 110,
    status: 'docked',
    portId: 'USMIA',
  }),
];

export const shipReplies = {
  'GET /ships/changes': createFleetReply(defaultShips),
  'GET /ships/*/track': {points: []} satisfies Track,
  'GET /ships/*/calls': [] satisfies PortCall[],
};
