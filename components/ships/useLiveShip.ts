import {useEffect, useState} from 'react';
import type {Ship} from '../../api/generated';
import {watchShip} from '../../api/watchShip';
import {useServices} from '../../services/useServices';
import {isOlderFix, selectShipById, shipReceived} from '../../store/fleet';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {useIsScreenVisible} from '../navigation/useScreen';

/**
 * Returns the cached ship, kept current over the WebSocket while the calling
 * screen is visible. Only the last update is written to the fleet cache, since
 * each write re-clusters the map and stores the whole fleet.
 */
export const useLiveShip = (shipId: string | null): Ship | undefined => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const cachedShip = useAppSelector(state => selectShipById(state, shipId));
  const isConnected = useAppSelector(selectIsConnected);
  const isActive = useIsScreenVisible() && isConnected;
  const [liveShip, setLiveShip] = useState<Ship>();

  useEffect(() => {
    if (shipId === null || !isActive) {
      return;
    }
    let lastShip: Ship | undefined;
    const stopWatching = watchShip(services, shipId, ship => {
      lastShip = ship;
      setLiveShip(ship);
    });
    return () => {
      stopWatching();
      if (lastShip) {
        dispatch(shipReceived(lastShip));
      }
    };
  }, [dispatch, isActive, services, shipId]);

  const isLiveCurrent =
    liveShip?.id === shipId &&
    !(cachedShip && isOlderFix(liveShip, cachedShip));
  return isLiveCurrent ? liveShip : cachedShip;
};
