import type {Page} from '@playwright/test';
import type {Ship, Track} from '../../api/generated';
import {stubPorts} from '../stub-api/ports';
import {
  createCall,
  createFleetReply,
  createShip,
  getMinutesAgo,
  NO_POSITION,
} from '../stub-api/ships';

type Row = [
  name: string,
  line: string,
  lat: number,
  lon: number,
  headingDeg: number | null,
  overrides?: Partial<Ship>,
];

const dockAt = (portId: string): Partial<Ship> => ({
  status: 'docked',
  speedKn: 0,
  portId,
});
const NO_DESTINATION = {destination: null, destinationPortId: null, eta: null};

// prettier-ignore
const ROWS: Row[] = [
  ['Icon of the Seas', 'Royal Caribbean', 23.6, -83.2, 246],
  ['Harmony of the Seas', 'Royal Caribbean', 29.1, -77.9, 20],
  ['Rhapsody of the Seas', 'Royal Caribbean', 25.83, -77.95, 190, {status: 'anchored', speedKn: 0.2}],
  ['Enchantment of the Seas', 'Royal Caribbean', 25.2, -85.1, 85, {updatedAt: getMinutesAgo(190)}],
  ['Enchanted Princess', 'Princess', 26.085, -80.115, 5, dockAt('USPEF')],
  ['Celebrity Ascent', 'Celebrity', 26.092, -80.118, 180, dockAt('USPEF')],
  ['Carnival Celebration', 'Carnival', 25.779, -80.172, 110, dockAt('USMIA')],
  ['MSC Seascape', 'MSC', 25.774, -80.16, 290, dockAt('USMIA')],
  ['Norwegian Aqua', 'Norwegian', 25.95, -79.88, 60, {...NO_DESTINATION, speedKn: 14.2}],
  ['Disney Wish', 'Disney', 28.41, -80.63, 270, dockAt('USPCV')],
  ['Mardi Gras', 'Carnival', 28.415, -80.62, 90, dockAt('USPCV')],
  ['Utopia of the Seas', 'Royal Caribbean', 28.408, -80.61, 85, dockAt('USPCV')],
  ['Disney Treasure', 'Disney', 27.1, -78.9, 140],
  ['Carnival Jubilee', 'Carnival', 26.3, -86.6, 205],
  ['Norwegian Escape', 'Norwegian', 27.9, -87.3, 330],
  ['Sun Princess', 'Princess', 26.2, -75.9, 120],
  ['Eurodam', 'Holland America', 22.9, -77.4, 300],
  ['Carnival Vista', 'Carnival', 21.6, -86.0, 25],
  ['Norwegian Prima', 'Norwegian', 20.2, -83.9, 105],
  ['MSC Divina', 'MSC', 18.9, -79.6, 100],
  ['Viking Sea', 'Viking', 24.2, -75.0, null, {...NO_DESTINATION, speedKn: null}],
  ['飛鳥Ⅲ Asuka the Third, Grand Voyager of the Southern Seas', 'NYK Asuka Cruises International', 22.6, -87.8, 75, {destination: 'PILOT STATION NO 2 FOR ORDERS', destinationPortId: null}],
  ['Hanseatic Spirit', 'Hapag-Lloyd', 0, 0, null, NO_POSITION],
];

export const caribbeanShips = ROWS.map(
  ([name, line, lat, lon, headingDeg, overrides], index) =>
    createShip({
      id: `${9829930 + index}`,
      name,
      line,
      lat,
      lon,
      headingDeg,
      ...overrides,
    }),
);

// prettier-ignore
const TRACK_FROM_MIAMI = [[25.77, -80.17], [25.7, -80.0], [25.1, -80.08], [24.6, -80.6], [24.2, -81.7]] as const;

const track: Track = {
  points: TRACK_FROM_MIAMI.map(([lat, lon], index) => ({
    lat,
    lon,
    time: getMinutesAgo(720 - index * 120),
  })),
};

const calls = [
  createCall('departure', stubPorts.miami, 696),
  createCall('arrival', stubPorts.miami, 1272),
  createCall('departure', stubPorts.nassau, 2106),
  createCall('arrival', stubPorts.nassau, 2664),
];

/** Replaces the fleet with fixed ships. Only Icon of the Seas has a track and calls. */
export const stubFleet = async (page: Page, ships = caribbeanShips) => {
  await page.routeWebSocket('**/ships/live', () => {});
  await page.route('**/ships/changes*', route =>
    route.fulfill({json: createFleetReply(ships)}),
  );
  await page.route('**/ships/*/track*', route =>
    route.fulfill({json: {points: []}}),
  );
  await page.route('**/ships/*/calls', route => route.fulfill({json: []}));
  await page.route('**/ships/9829930/track*', route =>
    route.fulfill({json: track}),
  );
  await page.route('**/ships/9829930/calls', route =>
    route.fulfill({json: calls}),
  );
};
