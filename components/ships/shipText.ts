import type {IntlShape} from 'react-intl';
import type {Ship} from '../../api/generated';
import {joinDetails} from '../../helpers/joinDetails';
import {getAge, isStale} from '../../helpers/staleness';
import {shipMessages, statusMessages} from './messages';

/** Returns "just now", "12 min ago", "3 h ago" or "2 days ago". */
export const formatAge = (
  intl: IntlShape,
  timestamp: string,
  now: number,
): string => intl.formatMessage(shipMessages.age, getAge(timestamp, now));

export const formatSpeed = (intl: IntlShape, speedKn: number): string =>
  intl.formatNumber(speedKn, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

/** Keeps one decimal below 10 nm. */
export const formatDistance = (intl: IntlShape, distanceNm: number): string =>
  intl.formatNumber(distanceNm, {
    maximumFractionDigits: distanceNm < 10 ? 1 : 0,
  });

/** Returns "Last seen 3 h ago" or "No position yet", or null for a recent fix. */
export const formatStaleness = (
  intl: IntlShape,
  ship: Ship,
  now: number,
): string | null => {
  if (ship.updatedAt === null) {
    return intl.formatMessage(shipMessages.noPosition);
  }
  return isStale(ship, now)
    ? intl.formatMessage(shipMessages.lastSeen, {
        age: formatAge(intl, ship.updatedAt, now),
      })
    : null;
};

/** Returns "Royal Caribbean · updated 1 min ago", or the line and its staleness. */
export const formatLineAndAge = (
  intl: IntlShape,
  ship: Ship,
  now: number,
): string => {
  const age = ship.updatedAt && formatAge(intl, ship.updatedAt, now);
  const freshness =
    formatStaleness(intl, ship, now) ??
    intl.formatMessage(shipMessages.updated, {age});
  return joinDetails([ship.line, freshness]);
};

/** Describes a ship with a recent fix. `portName` is the name of `ship.portId`. */
export const formatActivity = (
  intl: IntlShape,
  ship: Ship,
  portName: string | undefined,
): string => {
  if (portName && ship.status !== 'underway') {
    const message =
      ship.status === 'anchored'
        ? shipMessages.anchoredOff
        : shipMessages.dockedIn;
    return intl.formatMessage(message, {port: portName});
  }
  const status = intl.formatMessage(statusMessages[ship.status]);
  if (ship.status !== 'underway') {
    return status;
  }
  if (ship.destination) {
    return intl.formatMessage(shipMessages.toDestination, {
      destination: ship.destination,
    });
  }
  return ship.speedKn === null
    ? status
    : intl.formatMessage(shipMessages.statusAtSpeed, {
        status,
        speed: formatSpeed(intl, ship.speedKn),
      });
};
