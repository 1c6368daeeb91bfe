import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import {countDaysBetween, getStartOfDateMs} from './calendarDates';

const WELCOME_HOME_DAY_COUNT = 7;

export interface CruiseDates {
  departDate: string;
  returnDate: string;
}

/** `today` is the departure date; `during` lasts until the end of the return date. */
export type Countdown =
  | {phase: 'before'; days: number}
  | {phase: 'today' | 'during'; dayNumber: number; dayCount: number}
  | {phase: 'after'};

interface TimeLeft {
  days: number;
  hours: number;
  minutes: number;
}

export const countNights = ({departDate, returnDate}: CruiseDates): number =>
  countDaysBetween(departDate, returnDate);

/** `today` is the `YYYY-MM-DD` date in the cruise's time zone. */
export const getCountdown = (cruise: CruiseDates, today: string): Countdown => {
  if (today < cruise.departDate) {
    return {phase: 'before', days: countDaysBetween(today, cruise.departDate)};
  }
  if (today > cruise.returnDate) {
    return {phase: 'after'};
  }
  return {
    phase: today === cruise.departDate ? 'today' : 'during',
    dayNumber: countDaysBetween(cruise.departDate, today) + 1,
    dayCount: countNights(cruise) + 1,
  };
};

/** True during the week after the return date, when "Welcome home" still applies. */
export const hasJustEnded = (cruise: CruiseDates, today: string): boolean =>
  today > cruise.returnDate &&
  countDaysBetween(cruise.returnDate, today) <= WELCOME_HOME_DAY_COUNT;

/** Returns the time until `departDate` starts in `timeZone`, or zero after that. */
export const getTimeLeft = (
  departDate: string,
  timeZone: string,
  nowMs: number,
): TimeLeft => {
  const remainingMs = getStartOfDateMs(departDate, timeZone) - nowMs;
  const minuteCount = Math.max(
    0,
    Math.ceil(remainingMs / millisecondsInMinute),
  );
  return {
    days: Math.floor(minuteCount / minutesInDay),
    hours: Math.floor((minuteCount % minutesInDay) / minutesInHour),
    minutes: minuteCount % minutesInHour,
  };
};

/**
 * Returns the upcoming cruises, soonest first, and the past ones, newest first.
 * `getToday` returns the current date in the cruise's time zone.
 */
export const splitCruises = <Cruise extends CruiseDates>(
  cruises: readonly Cruise[],
  getToday: (cruise: Cruise) => string,
): {upcoming: Cruise[]; past: Cruise[]} => {
  const sorted = [...cruises].sort((first, second) =>
    countDaysBetween(second.departDate, first.departDate),
  );
  const isPast = (cruise: Cruise) => cruise.returnDate < getToday(cruise);
  return {
    upcoming: sorted.filter(cruise => !isPast(cruise)),
    past: sorted.filter(isPast).reverse(),
  };
};

export type TimeZonesByPortId = Record<string, string | undefined>;

/** Returns the embark port's time zone, or `deviceTimeZone` when there is no port or its zone is unknown. */
export const getCruiseTimeZone = (
  {embarkPortId}: {embarkPortId: string | null},
  timeZones: TimeZonesByPortId,
  deviceTimeZone: string,
): string => (embarkPortId && timeZones[embarkPortId]) || deviceTimeZone;
