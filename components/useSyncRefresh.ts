import {useState} from 'react';
import {useAppDispatch} from '../store/hooks';
import {runSync} from '../store/sync/runSync';

/** Pull to refresh for the user's own data. Background syncs do not set `isRefreshing`. */
export const useSyncRefresh = () => {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const syncNow = async () => {
    setIsRefreshing(true);
    await dispatch(runSync());
    setIsRefreshing(false);
  };
  return {isRefreshing, syncNow};
};
