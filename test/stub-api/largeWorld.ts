import type {Port, Ship} from '../../api/generated';
import type {Coordinate} from '../../helpers/geo';
import {createPort} from './ports';
import {createShip} from './ships';

/** An even, repeatable spread over a box (the R2 low-discrepancy sequence). */
const spreadPoint = (index: number, center: Coordinate, spanDeg: number) => ({
  lat: center.lat + (((index * 0.754877666) % 1) - 0.5) * spanDeg,
  lon: center.lon + (((index * 0.569840291) % 1) - 0.5) * spanDeg,
});

export const CROWDED_CENTER = {lat: 22, lon: -78};

/** Every other point is in one crowded sea area, as real fleets are. */
const getPoint = (index: number): Coordinate =>
  index % 2 === 0
    ? spreadPoint(index, CROWDED_CENTER, 24)
    : spreadPoint(index, {lat: 0, lon: 0}, 130);

export const createManyShips = (count: number): (Ship & Coordinate)[] =>
  Array.from({length: count}, (_, index) => ({
    ...createShip({
      id: `${1_000_000 + index}`,
      name: `Ship ${index}`,
      line: `Line ${index % 40}`,
    }),
    ...getPoint(index),
  }));

export const createManyPorts = (count: number): Port[] =>
  Array.from({length: count}, (_, index) =>
    createPort({
      id: `X-${index}`,
      name: `Port ${index}`,
      cruiseTier: Math.floor(index / 2) % 4,
      ...getPoint(index + 50_000),
    }),
  );
