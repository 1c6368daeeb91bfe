import {useIntl} from 'react-intl';

import {useNow} from '../useNow';
import {useTimeFormatter} from '../useUnits';
import {countDaysBetween} from '../../helpers/calendarDates';
import {formatDate, getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {shipMessages} from './messages';

/** Further from today than this, a weekday would be ambiguous. */
const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** Returns a function that describes an instant in a port's time zone, or else in the phone's. */
export const usePortTime = () => {
  const {formatMessage} = useIntl();
  const {device} = useServices();
  const formatTime = useTimeFormatter();
  const now = useNow();

  return (instant: string, portTimeZone: string | undefined) => {
    const timeZone = portTimeZone ?? device.getTimeZone();
    const date = getLocalDate(instant, timeZone);
    const distanceDays = Math.abs(
      countDaysBetween(getLocalDate(now, timeZone), date),
    );
    const day = formatDate(
      date,
      distanceDays > MAX_WEEKDAY_DISTANCE_DAYS ? 'dayMonth' : 'weekday',
    );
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
