import {
  createManyPorts,
  createManyShips,
  CROWDED_CENTER,
} from '../../test/stub-api/largeWorld';
import {createPort} from '../../test/stub-api/ports';
import {createShipIndex, findBusiestArea} from './shipClusters';
import {selectVisibleMarkers} from './visibleMarkers';

const size = {width: 430, height: 932};
const ORIGIN = {lat: 0, lon: 0};

const createShipsAt = (...longitudes: number[]) =>
  longitudes.map((lon, index) => ({id: `${index}`, lat: 0, lon}));

const selectAround = (
  ships: ReturnType<typeof createShipsAt>,
  zoom: number,
  center = ORIGIN,
) =>
  selectVisibleMarkers(createShipIndex(ships), [], {
    camera: {center, zoom},
    size,
  });

test('3,000 ships and 4,000 ports give at most 148 markers at every zoom', () => {
  const index = createShipIndex(createManyShips(3000));
  const ports = createManyPorts(4000);
  const counts = Array.from({length: 33}, (_, step) => {
    const camera = {center: CROWDED_CENTER, zoom: step / 2};
    const {ships, clusters, portPins} = selectVisibleMarkers(index, ports, {
      camera,
      size,
    });
    return ships.length + clusters.length + portPins.length;
  });
  expect(Math.max(...counts)).toBeLessThanOrEqual(148);
});

test('300 ships at one point stay clustered at the highest zoom', () => {
  const {clusters} = selectAround(createShipsAt(...Array(300).fill(0)), 16);
  expect(clusters).toMatchObject([{shipCount: 300}]);
});

test('neighbouring ships form a cluster when zoomed out', () => {
  expect(selectAround(createShipsAt(0, 0.1, 0.2), 4)).toMatchObject({
    ships: [],
    clusters: [{shipCount: 3}],
  });
});

test('neighbouring ships separate when zoomed in', () => {
  expect(selectAround(createShipsAt(0, 0.1, 0.2), 10).ships).toHaveLength(3);
});

test('a view across the antimeridian includes ships on both sides only', () => {
  const {ships} = selectAround(createShipsAt(179, -179, 0), 6, {
    lat: 0,
    lon: 180,
  });
  expect(ships.map(({lon}) => lon)).toEqual([179, -179]);
});

test.each([
  [3, 3, false],
  [3, 4, true],
  [2, 5, false],
  [2, 6, true],
  [0, 8, false],
  [0, 9, true],
])(
  'a port of tier %d at zoom %d is shown: %s',
  (cruiseTier, zoom, expected) => {
    const port = createPort({...ORIGIN, cruiseTier});
    const {portPins} = selectVisibleMarkers(createShipIndex([]), [port], {
      camera: {center: ORIGIN, zoom},
      size,
    });
    expect(portPins.length === 1).toBe(expected);
  },
);

test('the busiest area is the one with the most ships', () => {
  const corners = findBusiestArea(createShipsAt(-80, -81, 20, 21, 22));
  expect(corners.map(({lon}) => lon)).toEqual([20, 22]);
});
