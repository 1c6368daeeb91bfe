import {useState} from 'react';

/** Shows the spinner after a pull until `isFetching` ends, and not for a background poll. */
export const usePullToRefresh = (refresh: () => void, isFetching: boolean) => {
  const [phase, setPhase] = useState<'idle' | 'pulled' | 'fetching'>('idle');
  if (phase === 'pulled' && isFetching) {
    setPhase('fetching');
  } else if (phase === 'fetching' && !isFetching) {
    setPhase('idle');
  }
  return {
    isRefreshing: phase !== 'idle',
    onRefresh: () => {
      setPhase('pulled');
      refresh();
    },
  };
};
