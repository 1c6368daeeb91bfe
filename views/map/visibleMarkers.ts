import {
  createObstacles,
  layoutPortPins,
  type MapPort,
  type PortPin,
} from '../../components/map/portLabels';
import {
  type Bounds,
  containsCoordinate,
  type Coordinate,
} from '../../helpers/geo';
import {type Camera, getVisibleBounds, type Size} from '../../helpers/mercator';
import {groupShips, type ShipGroups, type ShipIndex} from './shipClusters';

// Phones drop frames near 200 markers. With the selected ship and the Near me
// origin, these two limits keep the total under 150.
const MAX_SHIP_MARKER_COUNT = 110;
const MAX_PORT_MARKER_COUNT = 36;
const MAX_PORT_CANDIDATE_COUNT = 120;

/** Markers this many points outside the screen are ready before a pan shows them. */
const OVERSCAN_POINTS = 80;

/** Indexed by `cruiseTier`: major hubs appear first, other harbours last. */
const MIN_ZOOM_BY_CRUISE_TIER = [8.5, 7, 5.8, 3.8];

const SHIP_RADIUS = 10;
const CLUSTER_RADIUS = 17;

type RankedPort = MapPort & {cruiseTier: number};

type VisibleMarkers<Ship, Port> = ShipGroups<Ship> & {
  portPins: PortPin<Port>[];
};

type Viewport = {camera: Camera; size: Size; selectedShip?: Coordinate};

const selectPorts = <Port extends RankedPort>(
  ports: readonly Port[],
  bounds: Bounds,
  zoom: number,
): Port[] =>
  ports
    .filter(
      port =>
        zoom >= (MIN_ZOOM_BY_CRUISE_TIER[port.cruiseTier] ?? 0) &&
        containsCoordinate(bounds, port),
    )
    .sort((a, b) => b.cruiseTier - a.cruiseTier)
    .slice(0, MAX_PORT_CANDIDATE_COUNT);

/** Returns the ships, clusters and port pins to mount for one camera position. */
export const selectVisibleMarkers = <
  Ship extends Coordinate & {id: string},
  Port extends RankedPort,
>(
  shipIndex: ShipIndex<Ship>,
  ports: readonly Port[],
  {camera, size, selectedShip}: Viewport,
): VisibleMarkers<Ship, Port> => {
  const bounds = getVisibleBounds(camera, {
    width: size.width + 2 * OVERSCAN_POINTS,
    height: size.height + 2 * OVERSCAN_POINTS,
  });
  const {ships, clusters} = groupShips(shipIndex, {
    bounds,
    zoom: Math.floor(camera.zoom),
    maxCount: MAX_SHIP_MARKER_COUNT,
  });
  const obstacles = [
    ...createObstacles(ships, SHIP_RADIUS),
    ...createObstacles(clusters, CLUSTER_RADIUS),
    ...createObstacles(selectedShip ? [selectedShip] : [], CLUSTER_RADIUS),
  ];
  const portPins = layoutPortPins(
    selectPorts(ports, bounds, camera.zoom),
    camera,
    {obstacles},
  )
    .filter(({labelOffset}) => labelOffset !== null)
    .slice(0, MAX_PORT_MARKER_COUNT);
  return {ships, clusters, portPins};
};
