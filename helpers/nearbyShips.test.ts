import {findNearbyShips} from './nearbyShips';

const ORIGIN = {lat: 0, lon: 0};

const createShipNorthOfOrigin = (distanceNm: number) => ({
  lat: distanceNm / 60.04,
  lon: 0,
});

test('ships are sorted nearest first', () => {
  const ships = [30, 2, 18].map(createShipNorthOfOrigin);
  const distances = findNearbyShips(ships, ORIGIN).map(({distanceNm}) =>
    Math.round(distanceNm),
  );
  expect(distances).toEqual([2, 18, 30]);
});

test('ships beyond 50 nm are excluded', () => {
  const ships = [49.9, 50.1].map(createShipNorthOfOrigin);
  expect(findNearbyShips(ships, ORIGIN).map(({ship}) => ship)).toEqual([
    ships[0],
  ]);
});

test('a ship with no position is excluded', () => {
  expect(findNearbyShips([{lat: null, lon: null}], ORIGIN)).toEqual([]);
});

test('a ship across the antimeridian is found, to the east', () => {
  const [nearest] = findNearbyShips([{lat: 0, lon: -179.9}], {
    lat: 0,
    lon: 179.9,
  });
  expect(nearest?.bearingDeg).toBeCloseTo(90);
});
