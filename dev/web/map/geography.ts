import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import detailedUrl from 'world-atlas/countries-10m.json?url';
import coarseUrl from 'world-atlas/countries-50m.json?url';
import {unwrapTrack} from '../../../helpers/geo';
import {type Point, projectCoordinate} from '../../../helpers/mercator';

/** A line on the Mercator unit square, with its bounding box. */
export type Outline = {points: Point[]; min: Point; max: Point};
export type Geography = {coasts: Outline[]; borders: Outline[]};

type Atlas = Topology<{
  land: GeometryCollection;
  countries: GeometryCollection;
}>;

const MIN_DETAILED_ZOOM = 4.5;

const createOutline = (positions: number[][]): Outline => {
  const points = unwrapTrack(
    positions.map(([lon = 0, lat = 0]) => ({lat, lon})),
  ).map(projectCoordinate);
  const [first, last] = [points[0], points.at(-1)];
  // Antarctica's coast spans the whole world: close it along the bottom edge.
  if (first && last && Math.abs(first.x - last.x) > 0.99 && first.y > 0.5) {
    points.push({x: last.x, y: 1}, {x: first.x, y: 1});
  }
  const min = {x: Infinity, y: Infinity};
  const max = {x: -Infinity, y: -Infinity};
  for (const {x, y} of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  return {points, min, max};
};

const fetchGeography = async (url: string): Promise<Geography> => {
  const atlas: Atlas = await (await fetch(url)).json();
  const rings = feature(atlas, atlas.objects.land).features.flatMap(
    ({geometry}) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b);
  return {
    coasts: rings.map(createOutline),
    borders: borders.coordinates.map(createOutline),
  };
};

const geographyByUrl = new Map<string, Promise<Geography>>();

export const getAtlasUrl = (zoom: number): string =>
  zoom < MIN_DETAILED_ZOOM ? coarseUrl : detailedUrl;

/** Loads Natural Earth coasts and borders, once per `url`. */
export const loadGeography = (url: string): Promise<Geography> => {
  const geography = geographyByUrl.get(url) ?? fetchGeography(url);
  geographyByUrl.set(url, geography);
  geography.catch(() => geographyByUrl.delete(url));
  return geography;
};
