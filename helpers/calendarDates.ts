import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {getLocalDate} from './dateFormat';
import {getSupportedZone} from './timeZones';

// Dates are `YYYY-MM-DD` strings. `Date.parse` reads them as UTC, where every day has 24 hours.

export const addDaysToDate = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10);

/** Negative when `endDate` is before `startDate`. */
export const countDaysBetween = (startDate: string, endDate: string): number =>
  (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;

/** Returns the first instant of `date` in `timeZone`, in epoch milliseconds. */
export const getStartOfDateMs = (date: string, timeZone: string): number => {
  const midnightMs = fromZonedTime(
    `${date}T00:00`,
    getSupportedZone(timeZone),
  ).getTime();
  // Where daylight saving skips 00:00 (Havana, Santiago), the date starts at 01:00.
  return getLocalDate(midnightMs, timeZone) < date
    ? midnightMs + millisecondsInHour
    : midnightMs;
};
