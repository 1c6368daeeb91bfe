import {useListPortsQuery} from '../../api/generated';
import {useAppSelector} from '../../store/hooks';
import {selectPortsRefreshedAt} from '../../store/ports';

/** Downloads the directory while there is no cached one, and reports how that is going. */
export const usePortsDownload = () => {
  const isLoaded = useAppSelector(selectPortsRefreshedAt) !== null;
  const {error, isFetching, refetch} = useListPortsQuery(undefined, {
    skip: isLoaded,
  });
  return {isLoaded, error: isFetching ? undefined : error, retry: refetch};
};
