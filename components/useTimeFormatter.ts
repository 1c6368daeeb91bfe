import {
  formatClockTime,
  formatDate,
  getLocalDate,
  type DateStyle,
  type Instant,
} from '../helpers/dateFormat';
import {useServices} from '../services/useServices';
import {useUnits} from './useUnits';

/** Formats instants on the user's 12- or 24-hour clock. Each `timeZone` defaults to the phone's. */
export const useTimeFormatter = () => {
  const {device} = useServices();
  const {clock} = useUnits();

  /** Returns "16:32". */
  const formatTime = (
    instant: Instant,
    timeZone = device.getTimeZone(),
  ): string => formatClockTime(instant, timeZone, clock);

  /** Returns "Sat 9 Jan, 16:32" for the style `weekdayDayMonth`. */
  const formatDateTime = (
    instant: Instant,
    style: DateStyle,
    timeZone = device.getTimeZone(),
  ): string =>
    `${formatDate(getLocalDate(instant, timeZone), style)}, ${formatTime(instant, timeZone)}`;

  return {formatTime, formatDateTime};
};
