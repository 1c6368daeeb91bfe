import {useCallback, useState} from 'react';
import {
  locateDevice,
  type LocationResult,
} from '../../components/ships/useNearbyShips';
import type {Coordinate} from '../../helpers/geo';
import {useServices} from '../../services/useServices';

type NearMeState =
  | LocationResult
  | {status: 'off' | 'picking'; origin?: undefined}
  | {status: 'picked'; origin: Coordinate};

/** The steps of Near me: locating the device, or else picking a point. */
export const useNearMe = () => {
  const {location} = useServices();
  const [state, setState] = useState<NearMeState>({status: 'off'});

  const requestLocation = async () => {
    const pendingState: NearMeState = {status: 'locating'};
    setState(pendingState);
    const result = await locateDevice(location, {canPrompt: true});
    // The user may have cancelled while the fix was pending.
    setState(current => (current === pendingState ? result : current));
  };

  const pickPoint = useCallback(
    ({lat, lon}: Coordinate) =>
      setState({status: 'picked', origin: {lat, lon}}),
    [],
  );

  return {
    ...state,
    requestLocation,
    pickPoint,
    startPicking: () => setState({status: 'picking'}),
    // A sheet also reports its dismissal after the next step has replaced it.
    stop: () =>
      setState(current => (current === state ? {status: 'off'} : current)),
  };
};

export type NearMe = ReturnType<typeof useNearMe>;
