import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('map', {
  allLines: 'All lines',
  closestShip: 'Closest ship',
  cluster: '{shipCount} ships. Zoom in',
  collapse: 'Show the map',
  deniedTitle: 'Location is turned off',
  failedTitle: 'Couldn’t find your location',
  filterSubtitle:
    '{shipCount, plural, one {# ship} other {# ships}} on the map',
  filterTitle: 'Cruise lines',
  lineCount: '{lineCount} lines',
  loadingShips: 'Finding ships…',
  locating: 'Finding your location…',
  locationBody:
    'Pick a point on the map to see ships within {radiusNm} nautical miles of it.',
  mapLabel: 'Map of cruise ships',
  nearbySubtitle:
    '{shipCount, plural, =0 {No ships} one {# ship} other {# ships}} within {radiusNm} nautical miles',
  nearbyTitle: '{isPicked, select, true {Near this point} other {Near you}}',
  nearMe: 'Near me',
  noPositions:
    'No ship has reported a position yet. Ships appear here as soon as they do.',
  openSettings: 'Open Settings',
  origin: '{isPicked, select, true {Chosen point} other {Your location}}',
  pickAnotherPoint: 'Pick another point',
  pickCenter: 'Use the map’s centre',
  pickHint: 'Tap the map to pick a point',
  pickPoint: 'Pick a point on the map',
  ports: 'Ports',
  search: 'Search ships',
  shipCount: '{shipCount, plural, one {# ship} other {# ships}}',
  tileFailure: 'The map isn’t loading. Ships are still shown.',
});
