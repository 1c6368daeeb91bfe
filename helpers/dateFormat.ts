import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {toZonedTime} from 'date-fns-tz/toZonedTime';
import {getSupportedZone} from './timeZones';
import type {Units} from './units';

/** An ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = string | number;

const DATE_PATTERNS = {
  /** 9 Feb */
  dayMonth: 'd MMM',
  /** 9 Feb 2027 */
  dayMonthYear: 'd MMM yyyy',
  /** Tue */
  weekday: 'EEE',
  /** Tue 9 Feb */
  weekdayDayMonth: 'EEE d MMM',
  /** Feb */
  month: 'MMM',
  /** February 2027 */
  monthYear: 'MMMM yyyy',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a `YYYY-MM-DD` date. The result does not depend on any time zone. */
export const formatDate = (date: string, style: DateStyle): string =>
  format(parseISO(date), DATE_PATTERNS[style]);

/** Returns "9–16 Jan 2027", "28 Jan – 4 Feb 2027" or "28 Dec 2026 – 4 Jan 2027". */
export const formatDateRange = (startDate: string, endDate: string): string => {
  const end = formatDate(endDate, 'dayMonthYear');
  const hasSamePrefix = (length: number) =>
    endDate.startsWith(startDate.slice(0, length));
  if (startDate === endDate) {
    return end;
  }
  if (hasSamePrefix('YYYY-MM'.length)) {
    return `${parseISO(startDate).getDate()}–${end}`;
  }
  const style = hasSamePrefix('YYYY'.length) ? 'dayMonth' : 'dayMonthYear';
  return `${formatDate(startDate, style)} – ${end}`;
};

/** date-fns-tz has a function of this name, but it loads all 300 modules of date-fns at launch. */
export const formatInTimeZone = (
  instant: Instant,
  timeZone: string,
  pattern: string,
): string =>
  format(toZonedTime(new Date(instant), getSupportedZone(timeZone)), pattern);

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export const getLocalDate = (instant: Instant, timeZone: string): string =>
  formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');

export const formatClockTime = (
  instant: Instant,
  timeZone: string,
  clock: Units['clock'],
): string =>
  formatInTimeZone(instant, timeZone, clock === '24h' ? 'HH:mm' : 'h:mm aaa');

/** Returns "America/New York" for `America/New_York`. */
export const formatTimeZone = (timeZone: string): string =>
  timeZone.replace(/_/g, ' ');
