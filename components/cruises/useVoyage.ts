import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import {useGetVoyageQuery, type Voyage} from '../../api/generated';
import {countNights} from '../../helpers/countdown';
import {useServices} from '../../services/useServices';
import type {Cruise} from '../../store/cruises';
import {
  loadSavedVoyage,
  saveVoyage,
  type SavedVoyage,
} from '../../store/savedVoyages';
import {useIsScreenVisible} from '../navigation/useScreen';
import {useCountdown} from './useCountdown';

const MAX_VOYAGE_NIGHTS = 400;
const REFRESH_INTERVAL_MS = 15 * 60_000;
const MAX_REUSED_AGE_S = 60;

interface VoyageState {
  voyage: Voyage | undefined;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

/** The route that the cruise's ship has sailed since embarkation. It is kept on the device once loaded. */
export const useVoyage = (cruise: Cruise): VoyageState => {
  const {storage} = useServices();
  const {phase} = useCountdown(cruise).countdown;
  const isVisible = useIsScreenVisible();
  const {id, shipId, departDate, returnDate, embarkPortId} = cruise;
  const request =
    shipId && phase !== 'before' && countNights(cruise) <= MAX_VOYAGE_NIGHTS
      ? {
          shipId,
          departDate,
          returnDate,
          embarkPortId: embarkPortId ?? undefined,
        }
      : skipToken;
  const requestKey = [shipId, departDate, returnDate, embarkPortId].join();

  const {currentData, error, isFetching, refetch} = useGetVoyageQuery(request, {
    refetchOnMountOrArgChange: MAX_REUSED_AGE_S,
    refetchOnFocus: phase !== 'after',
    pollingInterval: isVisible && phase !== 'after' ? REFRESH_INTERVAL_MS : 0,
  });
  const fetchedRoute = currentData?.route.length ? currentData : undefined;

  const [saved, setSaved] = useState<SavedVoyage | null>(null);
  useEffect(() => {
    loadSavedVoyage(storage, id).then(setSaved);
  }, [storage, id]);
  useEffect(() => {
    if (fetchedRoute) {
      saveVoyage(storage, id, {requestKey, voyage: fetchedRoute});
    }
  }, [storage, id, requestKey, fetchedRoute]);

  const savedRoute =
    saved?.requestKey === requestKey ? saved.voyage : undefined;
  const voyage = fetchedRoute ?? savedRoute ?? currentData;
  return {
    voyage,
    isLoading: !voyage && isFetching,
    error: voyage ? undefined : error,
    retry: refetch,
  };
};
