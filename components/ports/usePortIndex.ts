import {createSelector} from '@reduxjs/toolkit';
import {useListPortsQuery} from '../../api/generated';
import {createPortIndex} from '../../helpers/portSearch';
import {useAppSelector} from '../../store/hooks';
import {selectPorts, selectPortsRefreshedAt} from '../../store/ports';

const selectPortIndex = createSelector([selectPorts], createPortIndex);

/** Downloads the directory while there is no cached one, and reports how that is going. */
export const usePortsDownload = () => {
  const isLoaded = useAppSelector(selectPortsRefreshedAt) !== null;
  const {error, isFetching, refetch} = useListPortsQuery(undefined, {
    skip: isLoaded,
  });
  return {isLoaded, error: isFetching ? undefined : error, retry: refetch};
};

export const usePortIndex = () => useAppSelector(selectPortIndex);
