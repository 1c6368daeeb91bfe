import {useIntl} from 'react-intl';
import {countDaysBetween} from '../../helpers/calendarDates';
import {
  type DateStyle,
  formatDate,
  getLocalDate,
} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {useNow} from '../useNow';
import {useTimeFormatter} from '../useTimeFormatter';
import {shipMessages} from './messages';

/** Returns the shortest style that is unambiguous for a date this far from today. */
const getDateStyle = (distanceDays: number): DateStyle => {
  if (distanceDays <= 6) {
    return 'weekday';
  }
  return distanceDays <= 180 ? 'dayMonth' : 'dayMonthYear';
};

/** Returns a function that describes an instant in a port's time zone, or else in the phone's. */
export const usePortTime = () => {
  const {formatMessage} = useIntl();
  const {device} = useServices();
  const {formatTime} = useTimeFormatter();
  const now = useNow();

  return (instant: string, portTimeZone: string | undefined) => {
    const timeZone = portTimeZone ?? device.getTimeZone();
    const date = getLocalDate(instant, timeZone);
    const distanceDays = Math.abs(
      countDaysBetween(getLocalDate(now, timeZone), date),
    );
    const day = formatDate(date, getDateStyle(distanceDays));
    const clock = formatTime(instant, timeZone);
    return {
      day,
      clock,
      time: `${day} ${clock}`,
      isToday: distanceDays === 0,
      zone: formatMessage(
        portTimeZone ? shipMessages.portZone : shipMessages.userZone,
      ),
    };
  };
};
