import {millisecondsInHour} from 'date-fns/constants';
import type {DockedShip, PortEvent, Ship} from '../../api/generated';
import {getCurrentPortId} from '../../helpers/shipsInPort';
import {getCurrentStatus} from '../../helpers/staleness';

const EXPECTED_PERIOD_MS = 48 * millisecondsInHour;

/** The docked ships according to the fleet cache, which knows no arrival or departure times. */
export const listCachedDockedShips = (
  ships: readonly Ship[],
  portId: string,
  now: number,
): DockedShip[] =>
  ships.flatMap(({id, name, passengerCapacity, updatedAt, ...ship}) =>
    updatedAt && getCurrentPortId({...ship, updatedAt}, now) === portId
      ? {
          shipId: id,
          shipName: name,
          passengerCapacity,
          updatedAt,
          since: null,
          departure: null,
        }
      : [],
  );

/** The arrivals of the next 48 hours that the cached ships' own ETAs announce. */
export const listCachedArrivals = (
  ships: readonly Ship[],
  portId: string,
  now: number,
): PortEvent[] =>
  ships
    .filter(
      ship =>
        ship.destinationPortId === portId &&
        ship.portId !== portId &&
        getCurrentStatus(ship, now) !== 'unknown',
    )
    .flatMap(({id, name, eta}): PortEvent[] => {
      const dueInMs = eta === null ? -1 : Date.parse(eta) - now;
      return eta && dueInMs >= 0 && dueInMs <= EXPECTED_PERIOD_MS
        ? [
            {
              portId,
              shipId: id,
              shipName: name,
              kind: 'arrival',
              time: eta,
              actual: false,
              source: 'aisEta',
              origin: null,
            },
          ]
        : [];
    })
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
