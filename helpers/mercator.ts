import {
  type Bounds,
  computeBounds,
  type Coordinate,
  toDegrees,
  toRadians,
  wrapLongitude,
} from './geo';

/** `zoom` is Google's scale: the world is 256 * 2^zoom points wide. */
export type Camera = {center: Coordinate; zoom: number};
export type Point = {x: number; y: number};
export type Size = {width: number; height: number};
export type Insets = {top: number; right: number; bottom: number; left: number};

export const TILE_SIZE = 256;
const MAX_LATITUDE = 85.051129;
const EQUATOR_LENGTH_M = 40_075_017;

export const getWorldSize = (zoom: number): number => TILE_SIZE * 2 ** zoom;

export const getMetresPerPoint = ({center, zoom}: Camera): number =>
  (EQUATOR_LENGTH_M * Math.cos(toRadians(center.lat))) / getWorldSize(zoom);

/** Projects onto the Web Mercator unit square, whose origin is north-west. */
export const projectCoordinate = ({lat, lon}: Coordinate): Point => {
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(toRadians(clampedLat))) / (2 * Math.PI),
  };
};

export const unprojectPoint = ({x, y}: Point): Coordinate => ({
  lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))),
  lon: wrapLongitude((x - 0.5) * 360),
});

/** Returns the offset in points from the camera's centre, the short way round. */
export const getScreenOffset = (
  {center, zoom}: Camera,
  coordinate: Coordinate,
): Point => ({
  x: (wrapLongitude(coordinate.lon - center.lon) / 360) * getWorldSize(zoom),
  y:
    (projectCoordinate(coordinate).y - projectCoordinate(center).y) *
    getWorldSize(zoom),
});

/** The inverse of `getScreenOffset`. */
export const getCoordinateAtOffset = (
  {center, zoom}: Camera,
  offset: Point,
): Coordinate => {
  const {x, y} = projectCoordinate(center);
  const worldSize = getWorldSize(zoom);
  return unprojectPoint({
    x: x + offset.x / worldSize,
    y: y + offset.y / worldSize,
  });
};

export const getVisibleBounds = (
  camera: Camera,
  {width, height}: Size,
): Bounds => {
  const corner = {x: width / 2, y: height / 2};
  const southEast = getCoordinateAtOffset(camera, corner);
  const northWest = getCoordinateAtOffset(camera, {x: -corner.x, y: -corner.y});
  const spansWorld = width >= getWorldSize(camera.zoom);
  return {
    west: spansWorld ? -180 : northWest.lon,
    south: southEast.lat,
    east: spansWorld ? 180 : southEast.lon,
    north: northWest.lat,
  };
};

/** Returns the camera that shows `target` in the middle of the inset area. */
export const centerCamera = (target: Camera, insets: Insets): Camera => ({
  center: getCoordinateAtOffset(target, {
    x: (insets.right - insets.left) / 2,
    y: (insets.bottom - insets.top) / 2,
  }),
  zoom: target.zoom,
});

/** Returns the camera that fits `points` in the inset area, or null if empty. */
export const fitCamera = (
  points: readonly Coordinate[],
  {size, insets, maxZoom}: {size: Size; insets: Insets; maxZoom: number},
): Camera | null => {
  const bounds = computeBounds(points);
  if (!bounds) {
    return null;
  }
  const {west, south, east, north} = bounds;
  const topLeft = projectCoordinate({lat: north, lon: west});
  const bottomRight = projectCoordinate({
    lat: south,
    lon: east < west ? east + 360 : east,
  });
  const width = Math.max(1, size.width - insets.left - insets.right);
  const height = Math.max(1, size.height - insets.top - insets.bottom);
  const worldSize = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  const center = unprojectPoint({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  const zoom = Math.max(0, Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE)));
  return centerCamera({center, zoom}, insets);
};
