import {containsCoordinate} from './geo';
import {
  fitCamera,
  getCoordinateAtOffset,
  getScreenOffset,
  getVisibleBounds,
} from './mercator';

const size = {width: 400, height: 300};
const insets = {top: 20, right: 20, bottom: 20, left: 20};
const options = {size, insets, maxZoom: 10};

test('a screen offset converts back to its coordinate', () => {
  const camera = {center: {lat: 58, lon: -134}, zoom: 6};
  const offset = getScreenOffset(camera, {lat: 55, lon: -131});
  expect(getCoordinateAtOffset(camera, offset)).toEqual({
    lat: expect.closeTo(55),
    lon: expect.closeTo(-131),
  });
});

test('a fitted camera shows every point', () => {
  const points = [
    {lat: 25.8, lon: -80.2},
    {lat: 20.5, lon: -86.9},
  ];
  const bounds = getVisibleBounds(fitCamera(points, options)!, size);
  expect(points.filter(point => containsCoordinate(bounds, point))).toEqual(
    points,
  );
});

test('a camera fitted across the antimeridian is centred on it', () => {
  const camera = fitCamera(
    [
      {lat: 0, lon: 178},
      {lat: 0, lon: -179},
    ],
    options,
  );
  expect(camera?.center.lon).toBeCloseTo(179.5);
});

test('a single point is fitted at maxZoom', () => {
  expect(fitCamera([{lat: 1, lon: 2}], options)?.zoom).toBe(10);
});

test('a bottom inset moves the content up by half its height', () => {
  const point = {lat: 1, lon: 2};
  const camera = fitCamera([point], {
    ...options,
    insets: {...insets, bottom: 120},
  });
  expect(getScreenOffset(camera!, point).y).toBeCloseTo(-50);
});

test('a viewport wider than the world spans every longitude', () => {
  const bounds = getVisibleBounds({center: {lat: 0, lon: 40}, zoom: 0}, size);
  expect(bounds).toMatchObject({west: -180, east: 180});
});
