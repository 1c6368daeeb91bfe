import {useGetPortCallsQuery, type PortCalls} from '../../api/generated';
import {useIsScreenVisible} from '../../components/navigation/useScreen';
import {useFleetRefresh} from '../../components/ships/useFleetRefresh';
import {useNow} from '../../components/useNow';
import {selectShips} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {listCachedArrivals, listCachedDockedShips} from './cachedPortCalls';

const POLL_INTERVAL_MS = 60_000;

/** The server's answer, else what the fleet cache knows. A list is undefined while it loads. */
export const usePortCalls = (portId: string) => {
  const fleet = useFleetRefresh();
  const ships = useAppSelector(selectShips);
  const now = useNow();
  const {data, error, isFetching, refetch} = useGetPortCallsQuery(
    {portId},
    {
      pollingInterval: useIsScreenVisible() ? POLL_INTERVAL_MS : 0,
      refetchOnFocus: true,
      refetchOnMountOrArgChange: true,
    },
  );
  const calls: Partial<PortCalls> = data ?? {
    docked: fleet.hasCache
      ? listCachedDockedShips(ships, portId, now)
      : undefined,
    expected: error ? listCachedArrivals(ships, portId, now) : undefined,
  };
  const dockedIds = new Set(calls.docked?.map(ship => ship.shipId));

  return {
    ...calls,
    dockedShips: ships.filter(ship => dockedIds.has(ship.id)),
    error: error ?? fleet.error,
    isPartial: !data,
    hasNothingToShow: !!error && !calls.docked,
    isFetching,
    refresh: () => {
      refetch();
      fleet.refresh();
    },
  };
};
