import {selectFleetRefreshedAt} from '../../store/fleet';
import {useRefreshFleetQuery} from '../../store/fleetRefresh';
import {useAppSelector} from '../../store/hooks';
import {useIsScreenVisible} from '../navigation/useScreen';

const REFRESH_INTERVAL_MS = 60_000;

/** A screen that appears reuses a refresh that is younger than this. */
const MAX_REUSED_AGE_S = 20;

export type FleetRefresh = {
  /** False until the first refresh after installation has succeeded. */
  hasCache: boolean;
  isRefreshing: boolean;
  /** The failure of the latest refresh. */
  error: unknown;
  refresh: () => void;
};

/** Refreshes the fleet cache every 60 seconds while the calling screen is visible. */
export const useFleetRefresh = (): FleetRefresh => {
  const hasCache = useAppSelector(
    state => selectFleetRefreshedAt(state) !== null,
  );
  const {error, isFetching, isUninitialized, refetch} = useRefreshFleetQuery(
    undefined,
    {
      skip: !useIsScreenVisible(),
      pollingInterval: REFRESH_INTERVAL_MS,
      refetchOnMountOrArgChange: MAX_REUSED_AGE_S,
    },
  );
  const refresh = () => {
    if (!isUninitialized) {
      refetch();
    }
  };
  return {hasCache, isRefreshing: isFetching, error, refresh};
};
