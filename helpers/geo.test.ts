import {
  computeBearingDeg,
  computeBounds,
  computeDistanceNm,
  containsCoordinate,
  getCompassPoint,
  unwrapTrack,
} from './geo';

const WEST_OF_ANTIMERIDIAN = {lat: 0, lon: 179.9};
const EAST_OF_ANTIMERIDIAN = {lat: 0, lon: -179.9};

test('one degree of latitude is 60 nm', () => {
  expect(computeDistanceNm({lat: 10, lon: 5}, {lat: 11, lon: 5})).toBeCloseTo(
    60,
    0,
  );
});

test('distance across the antimeridian takes the short way', () => {
  expect(
    computeDistanceNm(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN),
  ).toBeCloseTo(12, 1);
});

test.each([
  [{lat: 1, lon: 0}, 0],
  [{lat: 0, lon: 1}, 90],
  [{lat: -1, lon: 0}, 180],
  [{lat: 0, lon: -1}, 270],
])('the bearing from the origin to %j is %d', (target, expected) => {
  expect(computeBearingDeg({lat: 0, lon: 0}, target)).toBeCloseTo(expected);
});

test.each([
  [0, 16, 'N'],
  [246, 16, 'WSW'],
  [359, 16, 'N'],
  [246, 8, 'SW'],
  [340, 8, 'N'],
] as const)(
  '%d degrees on a %d-point rose is %s',
  (bearingDeg, pointCount, expected) => {
    expect(getCompassPoint(bearingDeg, pointCount)).toBe(expected);
  },
);

test('a track across the antimeridian stays continuous', () => {
  const track = unwrapTrack([WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN]);
  expect(track[1]?.lon).toBeCloseTo(180.1);
});

test('bounds enclose every point', () => {
  const points = [
    {lat: 25, lon: -80},
    {lat: 20, lon: -87},
  ];
  expect(computeBounds(points)).toEqual({
    west: -87,
    south: 20,
    east: -80,
    north: 25,
  });
});

test('bounds cross the antimeridian when that is narrower', () => {
  expect(
    computeBounds([EAST_OF_ANTIMERIDIAN, WEST_OF_ANTIMERIDIAN]),
  ).toMatchObject({west: 179.9, east: -179.9});
});

test('an empty list has no bounds', () => {
  expect(computeBounds([])).toBeNull();
});

test.each([
  [179, true],
  [-179, true],
  [0, false],
])('a box from 146 to -169 contains longitude %d: %s', (lon, expected) => {
  const bounds = {west: 146, south: -10, east: -169, north: 10};
  expect(containsCoordinate(bounds, {lat: 0, lon})).toBe(expected);
});
