import Supercluster from 'supercluster';
import type {Bounds, Coordinate} from '../../helpers/geo';
import {TILE_SIZE} from '../../helpers/mercator';

/** Above this zoom every ship has its own marker. */
export const MAX_CLUSTER_ZOOM = 13;
const CLUSTER_RADIUS_POINTS = 22;
const BUSIEST_AREA = {zoom: 5, radiusPoints: 145};
const WORLD_BBOX: [number, number, number, number] = [-180, -90, 180, 90];

type LocatedShip = Coordinate & {id: string};

/** `id` is the smallest member id, so that it survives re-indexing. */
type Extent = Bounds & {id: string};

export type ShipCluster = Coordinate & Extent & {shipCount: number};

export type ShipIndex<Ship extends LocatedShip> = Supercluster<
  {ship: Ship},
  Extent
>;

export type ShipGroups<Ship> = {ships: Ship[]; clusters: ShipCluster[]};

const mergeExtent = (target: Extent, source: Extent) => {
  target.id = source.id < target.id ? source.id : target.id;
  target.west = Math.min(target.west, source.west);
  target.south = Math.min(target.south, source.south);
  target.east = Math.max(target.east, source.east);
  target.north = Math.max(target.north, source.north);
};

export const createShipIndex = <Ship extends LocatedShip>(
  ships: readonly Ship[],
  options = {
    minZoom: 0,
    maxZoom: MAX_CLUSTER_ZOOM,
    radius: CLUSTER_RADIUS_POINTS,
  },
): ShipIndex<Ship> =>
  new Supercluster<{ship: Ship}, Extent>({
    ...options,
    extent: TILE_SIZE,
    map: ({ship: {id, lat, lon}}) => ({
      id,
      west: lon,
      south: lat,
      east: lon,
      north: lat,
    }),
    reduce: mergeExtent,
  }).load(
    ships.map(ship => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [ship.lon, ship.lat]},
      properties: {ship},
    })),
  );

const splitFeatures = <Ship extends LocatedShip>(
  features: ReturnType<ShipIndex<Ship>['getClusters']>,
): ShipGroups<Ship> => {
  const groups: ShipGroups<Ship> = {ships: [], clusters: []};
  for (const {geometry, properties} of features) {
    if ('ship' in properties) {
      groups.ships.push(properties.ship);
    } else {
      const [lon = 0, lat = 0] = geometry.coordinates;
      const {id, west, south, east, north, point_count: shipCount} = properties;
      groups.clusters.push({id, lat, lon, west, south, east, north, shipCount});
    }
  }
  return groups;
};

/** Groups the ships in `bounds`, more coarsely if needed to stay within `maxCount`. */
export const groupShips = <Ship extends LocatedShip>(
  index: ShipIndex<Ship>,
  {bounds, zoom, maxCount}: {bounds: Bounds; zoom: number; maxCount: number},
): ShipGroups<Ship> => {
  const {west, south, east, north} = bounds;
  const features = index.getClusters([west, south, east, north], zoom);
  return features.length > maxCount && zoom > 0
    ? groupShips(index, {bounds, zoom: zoom - 1, maxCount})
    : splitFeatures(features);
};

export const getCorners = ({
  west,
  south,
  east,
  north,
}: Bounds): Coordinate[] => [
  {lat: south, lon: west},
  {lat: north, lon: east},
];

/** Returns points that outline the sea area with the most ships. */
export const findBusiestArea = (
  ships: readonly LocatedShip[],
): Coordinate[] => {
  const {zoom, radiusPoints} = BUSIEST_AREA;
  const index = createShipIndex(ships, {
    minZoom: zoom,
    maxZoom: zoom,
    radius: radiusPoints,
  });
  const {clusters} = splitFeatures(index.getClusters(WORLD_BBOX, zoom));
  const [largest] = clusters.sort((a, b) => b.shipCount - a.shipCount);
  return largest ? getCorners(largest) : ships.slice(0, 1);
};
