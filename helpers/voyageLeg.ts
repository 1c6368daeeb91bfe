import {millisecondsInHour} from 'date-fns/constants';
import type {Port, PortCall, Ship} from '../api/generated';
import {computeDistanceNm, hasPosition} from './geo';

/** Crews leave an old ETA in place, so one this far in the past is dropped. */
const MAX_ETA_OVERDUE_MS = millisecondsInHour;

export type LegOrigin = {
  name: string;
  timeZone: string;
  /** Missing until the port directory has loaded. */
  port: Port | undefined;
  isInPort: boolean;
  /** The arrival while in port, else the departure. */
  time: string | null;
};

export type LegDestination = {
  name: string;
  /** Missing if the crew's text names no known port. */
  port: Port | undefined;
  eta: string | null;
};

export type VoyageLeg = {
  origin: LegOrigin | null;
  destination: LegDestination | null;
  /** Along the great circle, which ignores land. */
  distanceToGoNm: number | null;
  /** From 0 to 1. */
  progress: number | null;
};

type LegSources = {
  ship: Ship;
  /** Newest first. */
  calls: readonly PortCall[];
  getPort: (portId: string) => Port | undefined;
  now: Date | number;
};

const findOrigin = ({ship, calls, getPort}: LegSources): LegOrigin | null => {
  const lastCall = calls.find(({actual}) => actual);
  const currentPort = ship.portId === null ? undefined : getPort(ship.portId);
  if (currentPort) {
    const isRecorded =
      lastCall?.kind === 'arrival' && lastCall.portId === currentPort.id;
    const {name, timeZone} = currentPort;
    return {
      name,
      timeZone,
      port: currentPort,
      isInPort: true,
      time: isRecorded ? lastCall.time : null,
    };
  }
  if (!lastCall) {
    return null;
  }
  return {
    name: lastCall.portName,
    timeZone: lastCall.portTimeZone,
    port: getPort(lastCall.portId),
    isInPort: lastCall.kind === 'arrival',
    time: lastCall.time,
  };
};

const findDestination = ({
  ship,
  getPort,
  now,
}: LegSources): LegDestination | null => {
  const {destination, destinationPortId, portId, eta} = ship;
  const hasArrived = portId !== null && portId === destinationPortId;
  if (destination === null || hasArrived) {
    return null;
  }
  const isEtaCurrent =
    eta !== null && Number(now) - Date.parse(eta) < MAX_ETA_OVERDUE_MS;
  return {
    name: destination,
    port: destinationPortId === null ? undefined : getPort(destinationPortId),
    eta: isEtaCurrent ? eta : null,
  };
};

/** Describes the leg that a ship is sailing, or is about to sail. */
export const getVoyageLeg = (sources: LegSources): VoyageLeg => {
  const {ship} = sources;
  const origin = findOrigin(sources);
  const destination = findDestination(sources);
  if (!destination?.port || !hasPosition(ship)) {
    return {origin, destination, distanceToGoNm: null, progress: null};
  }
  const distanceToGoNm = computeDistanceNm(ship, destination.port);
  if (!origin?.port) {
    return {origin, destination, distanceToGoNm, progress: null};
  }
  const sailedNm = origin.isInPort ? 0 : computeDistanceNm(origin.port, ship);
  const progress = sailedNm === 0 ? 0 : sailedNm / (sailedNm + distanceToGoNm);
  return {origin, destination, distanceToGoNm, progress};
};
