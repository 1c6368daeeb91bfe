import {useCallback, useEffect, useState} from 'react';
import {REQUEST_TIMEOUT_MS} from '../../api/request';
import {useIsScreenVisible} from '../../components/navigation/useScreen';

/** Google Maps reports no tile errors, so a failure is a load that times out. */
export const useTileStatus = () => {
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  useEffect(() => {
    if (isVisible && status === 'loading') {
      const timer = setTimeout(
        () =>
          setStatus(current => (current === 'loading' ? 'failed' : current)),
        REQUEST_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isVisible, status]);

  const onTilesLoad = useCallback(() => setStatus('loaded'), []);
  return {hasTileFailure: status === 'failed', onTilesLoad};
};
