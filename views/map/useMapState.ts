import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import type {Ship} from '../../api/generated';
import {
  type Bounds,
  containsCoordinate,
  type Coordinate,
} from '../../helpers/geo';
import {getVisibleBounds, type Size} from '../../helpers/mercator';
import {NEARBY_RADIUS_NM} from '../../helpers/nearbyShips';
import {selectLocatedShips} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {filterByLines} from './lineFilter';
import {findBusiestArea, getCorners, MAX_CLUSTER_ZOOM} from './shipClusters';
import {useMapCamera} from './useMapCamera';
import {useNearMe} from './useNearMe';

const LIST_SHEET_HEIGHT_FRACTION = 0.44;
const MAX_OVERVIEW_ZOOM = 5.3;
const NM_PER_DEGREE_OF_LATITUDE = 60;

/** The northern and southern ends of the Near me circle. */
const getNearbyExtent = ({lat, lon}: Coordinate): Coordinate[] =>
  [-1, 1].map(sign => ({
    lat: lat + (sign * NEARBY_RADIUS_NM) / NM_PER_DEGREE_OF_LATITUDE,
    lon,
  }));

/** The Map screen's selection, filter and Near me state, and the camera that follows them. */
export const useMapState = (size: Size) => {
  const camera = useMapCamera(size);
  const {fitPoints} = camera;
  const nearMe = useNearMe();
  const ships = useAppSelector(selectLocatedShips);
  const [selectedShipId, setSelectedShipId] = useState<string | null>(null);
  const [selectedLines, setSelectedLines] = useState<string[]>([]);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const shownShips = useMemo(
    () => filterByLines(ships, selectedLines),
    [selectedLines, ships],
  );
  const listSheetHeight = Math.round(size.height * LIST_SHEET_HEIGHT_FRACTION);

  const hasPositions = ships.length > 0;
  const showFirstView = useEffectEvent(() =>
    fitPoints(findBusiestArea(ships), {maxZoom: MAX_OVERVIEW_ZOOM}),
  );
  useLayoutEffect(() => showFirstView(), [hasPositions]);

  const showNearbyArea = useEffectEvent((origin: Coordinate) =>
    fitPoints(getNearbyExtent(origin), {
      maxZoom: MAX_CLUSTER_ZOOM,
      bottomInset: listSheetHeight,
    }),
  );
  useEffect(() => {
    if (nearMe.origin) {
      showNearbyArea(nearMe.origin);
    }
  }, [nearMe.origin]);

  const selectShip = useCallback((ship: Ship) => {
    setSelectedShipId(ship.id);
    setIsFilterOpen(false);
  }, []);

  const bottomInset = isFilterOpen || nearMe.origin ? listSheetHeight : 0;
  const expandCluster = useCallback(
    (bounds: Bounds) => {
      setSelectedShipId(null);
      fitPoints(getCorners(bounds), {
        maxZoom: MAX_CLUSTER_ZOOM + 1,
        bottomInset,
      });
    },
    [bottomInset, fitPoints],
  );

  const selectLines = (lines: string[]) => {
    setSelectedLines(lines);
    const matchingShips = filterByLines(ships, lines);
    const bounds = getVisibleBounds(camera.current, size);
    if (!matchingShips.some(ship => containsCoordinate(bounds, ship))) {
      fitPoints(findBusiestArea(matchingShips), {
        maxZoom: MAX_OVERVIEW_ZOOM,
        bottomInset,
      });
    }
  };

  const closeSheets = () => {
    setSelectedShipId(null);
    setIsFilterOpen(false);
  };

  const openFilter = () => {
    setSelectedShipId(null);
    nearMe.stop();
    setIsFilterOpen(true);
  };

  const toggleNearMe = () => {
    closeSheets();
    if (nearMe.status === 'off') {
      setSelectedLines([]);
      nearMe.requestLocation();
    } else {
      nearMe.stop();
    }
  };

  return {
    camera,
    nearMe,
    ships,
    shownShips,
    selectedShipId,
    selectedLines,
    isFilterOpen,
    listSheetHeight,
    selectShip,
    expandCluster,
    selectLines,
    closeSheets,
    openFilter,
    toggleNearMe,
  };
};

export type MapState = ReturnType<typeof useMapState>;
