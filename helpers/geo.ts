export type Coordinate = {lat: number; lon: number};

/** `west` is greater than `east` when the box crosses the antimeridian. */
export type Bounds = {west: number; south: number; east: number; north: number};

export const METRES_PER_NM = 1852;
const EARTH_RADIUS_NM = 3440.065;

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

export const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Maps `degrees` into [0, 360). */
const wrapAngle = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Maps `lon` into [-180, 180). */
export const wrapLongitude = (lon: number): number =>
  wrapAngle(lon + 180) - 180;

export const hasPosition = <T extends {lat: number | null; lon: number | null}>(
  item: T,
): item is T & Coordinate => item.lat !== null && item.lon !== null;

/** Returns the great-circle distance, by the haversine formula. */
export const computeDistanceNm = (from: Coordinate, to: Coordinate): number => {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** Returns the initial great-circle bearing, in [0, 360). */
export const computeBearingDeg = (from: Coordinate, to: Coordinate): number => {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return wrapAngle(toDegrees(Math.atan2(east, north)));
};

/** Returns the nearest point of a compass rose with `pointCount` points. */
export const getCompassPoint = (
  bearingDeg: number,
  pointCount: 8 | 16 = 16,
): CompassPoint => {
  const sector = Math.round((wrapAngle(bearingDeg) / 360) * pointCount);
  const index = (sector % pointCount) * (COMPASS_POINTS.length / pointCount);
  return COMPASS_POINTS[index] ?? 'N';
};

/**
 * Shifts longitudes by multiples of 360 so that consecutive points are at most
 * 180 degrees apart: 179.9, -179.9 becomes 179.9, 180.1.
 */
export const unwrapTrack = (track: readonly Coordinate[]): Coordinate[] => {
  let previousLon = track[0]?.lon ?? 0;
  return track.map(({lat, lon}) => {
    previousLon += wrapLongitude(lon - previousLon);
    return {lat, lon: previousLon};
  });
};

/** Returns the narrowest box around `points`, or null if there are none. */
export const computeBounds = (points: readonly Coordinate[]): Bounds | null => {
  const longitudes = points.map(({lon}) => lon).sort((a, b) => a - b);
  let west = longitudes[0];
  let east = longitudes.at(-1);
  if (west === undefined || east === undefined) {
    return null;
  }

  // The box is the complement of the widest gap between adjacent longitudes.
  let widestGap = west + 360 - east;
  let previousLon = west;
  for (const lon of longitudes) {
    if (lon - previousLon > widestGap) {
      widestGap = lon - previousLon;
      west = lon;
      east = previousLon;
    }
    previousLon = lon;
  }

  const south = points.reduce((min, {lat}) => Math.min(min, lat), 90);
  const north = points.reduce((max, {lat}) => Math.max(max, lat), -90);
  return {west, south, east, north};
};

export const containsCoordinate = (
  {west, south, east, north}: Bounds,
  {lat, lon}: Coordinate,
): boolean =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east);
