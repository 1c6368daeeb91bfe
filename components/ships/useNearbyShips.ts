import {useEffect, useMemo, useState} from 'react';
import type {Coordinate} from '../../helpers/geo';
import {findNearbyShips} from '../../helpers/nearbyShips';
import type {LocationProvider} from '../../services/location';
import {useServices} from '../../services/useServices';
import {selectShips} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {useIsScreenVisible} from '../navigation/useScreen';

/** `denied` includes a permission that was never requested. */
export type LocationResult =
  | {status: 'locating' | 'denied' | 'failed'; origin?: undefined}
  | {status: 'located'; origin: Coordinate};

export const locateDevice = async (
  location: LocationProvider,
  {canPrompt}: {canPrompt: boolean},
): Promise<LocationResult> => {
  try {
    const isGranted = await (canPrompt
      ? location.requestPermission()
      : location.checkPermission());
    return isGranted
      ? {status: 'located', origin: await location.getPosition()}
      : {status: 'denied'};
  } catch {
    return {status: 'failed'};
  }
};

/** Finds the ships near the device whenever the screen appears. Only `requestLocation` prompts. */
export const useNearbyShips = () => {
  const {location} = useServices();
  const ships = useAppSelector(selectShips);
  const isVisible = useIsScreenVisible();
  const [result, setResult] = useState<LocationResult>({status: 'locating'});

  useEffect(() => {
    if (isVisible) {
      locateDevice(location, {canPrompt: false}).then(setResult);
    }
  }, [isVisible, location]);

  const requestLocation = async () => {
    setResult({status: 'locating'});
    setResult(await locateDevice(location, {canPrompt: true}));
  };

  const {status, origin} = result;
  const nearbyShips = useMemo(
    () => (origin ? findNearbyShips(ships, origin) : []),
    [origin, ships],
  );
  return {status, nearbyShips, requestLocation};
};
