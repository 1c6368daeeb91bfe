import {
  computeBearingDeg,
  computeDistanceNm,
  type Coordinate,
  hasPosition,
} from './geo';

export const NEARBY_RADIUS_NM = 50;

export type NearbyShip<Ship> = {
  ship: Ship & Coordinate;
  distanceNm: number;
  /** From the origin to the ship. */
  bearingDeg: number;
};

/** Returns the ships within `radiusNm` of `origin`, nearest first. */
export const findNearbyShips = <
  Ship extends {lat: number | null; lon: number | null},
>(
  ships: readonly Ship[],
  origin: Coordinate,
  radiusNm = NEARBY_RADIUS_NM,
): NearbyShip<Ship>[] =>
  ships
    .filter(hasPosition)
    .map(ship => ({ship, distanceNm: computeDistanceNm(origin, ship)}))
    .filter(({distanceNm}) => distanceNm <= radiusNm)
    .sort((a, b) => a.distanceNm - b.distanceNm)
    .map(item => ({...item, bearingDeg: computeBearingDeg(origin, item.ship)}));
