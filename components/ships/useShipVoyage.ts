import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {
  type Ship,
  useGetShipTrackQuery,
  useListShipCallsQuery,
} from '../../api/generated';
import {type Coordinate, hasPosition} from '../../helpers/geo';
import {getVoyageLeg} from '../../helpers/voyageLeg';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {useIsScreenVisible} from '../navigation/useScreen';
import {useNow} from '../useNow';

const POLL_INTERVAL_MS = 5 * 60_000;
const MAX_REUSED_AGE_S = 60;

const useQueryOptions = () => ({
  pollingInterval: useIsScreenVisible() ? POLL_INTERVAL_MS : 0,
  refetchOnMountOrArgChange: MAX_REUSED_AGE_S,
});

/** Returns the last 48 hours of the ship's track, joined to its current position. */
export const useShipTrack = (ship: Ship | undefined) => {
  const isLocated = ship !== undefined && hasPosition(ship);
  const {currentData} = useGetShipTrackQuery(
    isLocated ? {shipId: ship.id} : skipToken,
    useQueryOptions(),
  );
  const track = useMemo(
    (): Coordinate[] =>
      isLocated && currentData
        ? [...currentData.points, {lat: ship.lat, lon: ship.lon}]
        : [],
    [currentData, isLocated, ship],
  );
  return {track, startTime: currentData?.points[0]?.time};
};

export const useShipVoyage = (ship: Ship) => {
  const now = useNow();
  const portsById = useAppSelector(selectPortsById);
  const callsQuery = useListShipCallsQuery(
    {shipId: ship.id},
    useQueryOptions(),
  );
  const calls = callsQuery.currentData?.filter(({actual}) => actual);
  return {
    leg: getVoyageLeg({
      ship,
      calls: calls ?? [],
      getPort: portId => portsById[portId],
      now,
    }),
    calls,
    hasCallsError: callsQuery.isError,
    refetchCalls: callsQuery.refetch,
  };
};

export type ShipVoyage = ReturnType<typeof useShipVoyage>;
