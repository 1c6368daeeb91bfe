import {useEffect, useMemo, useState} from 'react';

import type {Ship} from '../../api/generated';
import type {Coordinate} from '../../helpers/geo';
import {findNearbyShips, type NearbyShip} from '../../helpers/nearbyShips';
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

/** Returns the cached ships within 50 nm of `origin`, nearest first. */
export const useShipsAround = (
  origin: Coordinate | undefined,
): NearbyShip<Ship>[] => {
  const ships = useAppSelector(selectShips);
  return useMemo(
    () => (origin ? findNearbyShips(ships, origin) : []),
    [origin, ships],
  );
};

/** Finds the ships near the device whenever the screen appears. Never prompts. */
export const useNearbyShips = () => {
  const {location} = useServices();
  const isVisible = useIsScreenVisible();
  const [result, setResult] = useState<LocationResult>({status: 'locating'});

  useEffect(() => {
    if (isVisible) {
      locateDevice(location, {canPrompt: false}).then(setResult);
    }
  }, [isVisible, location]);

  return {status: result.status, nearbyShips: useShipsAround(result.origin)};
};
