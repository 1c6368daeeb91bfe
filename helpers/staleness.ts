import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

const STALE_AGE_MS = 30 * millisecondsInMinute;
const UNKNOWN_STATUS_AGE_MS = millisecondsInDay;
const YEAR_MS = 365 * millisecondsInDay;

type Report = {updatedAt: string | null};
type Instant = Date | number;

export type Age = {unit: 'minute' | 'hour' | 'day' | 'year'; count: number};

/** A timestamp ahead of the device's clock has age 0, a missing one Infinity. */
const getAgeMs = (timestamp: string | null, now: Instant): number =>
  timestamp === null
    ? Infinity
    : Math.max(0, Number(now) - Date.parse(timestamp));

/** True if the last fix is over 30 minutes old, or there is none. */
export const isStale = (ship: Report, now: Instant): boolean =>
  getAgeMs(ship.updatedAt, now) > STALE_AGE_MS;

/** Returns `ship.status`, or 'unknown' once the last fix is over 24 hours old. */
export const getCurrentStatus = <Status extends string>(
  ship: Report & {status: Status},
  now: Instant,
): Status | 'unknown' =>
  getAgeMs(ship.updatedAt, now) > UNKNOWN_STATUS_AGE_MS
    ? 'unknown'
    : ship.status;

/** Returns the age of `timestamp`, rounded down in its largest whole unit. */
export const getAge = (timestamp: string, now: Instant): Age => {
  const ageMs = getAgeMs(timestamp, now);
  if (ageMs < millisecondsInHour) {
    return {unit: 'minute', count: Math.floor(ageMs / millisecondsInMinute)};
  }
  if (ageMs < millisecondsInDay) {
    return {unit: 'hour', count: Math.floor(ageMs / millisecondsInHour)};
  }
  if (ageMs < YEAR_MS) {
    return {unit: 'day', count: Math.floor(ageMs / millisecondsInDay)};
  }
  return {unit: 'year', count: Math.floor(ageMs / YEAR_MS)};
};
