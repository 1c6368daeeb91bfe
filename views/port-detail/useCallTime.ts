import {useIntl} from 'react-intl';
import {useTimeFormatter} from '../../components/useTimeFormatter';
import {useToday} from '../../components/useToday';
import {countDaysBetween} from '../../helpers/calendarDates';
import {formatDate, getLocalDate} from '../../helpers/dateFormat';
import {messages} from './messages';

const DAY_MESSAGES = new Map([
  [-1, messages.yesterday],
  [0, messages.today],
  [1, messages.tomorrow],
]);

/** Returns a function that describes an instant by the port's own clock and calendar. */
export const useCallTime = (timeZone: string) => {
  const {formatMessage} = useIntl();
  const {formatTime} = useTimeFormatter();
  const today = useToday(timeZone);
  return (instant: string) => {
    const date = getLocalDate(instant, timeZone);
    const dayMessage = DAY_MESSAGES.get(countDaysBetween(today, date));
    return {
      time: formatTime(instant, timeZone),
      day: dayMessage
        ? formatMessage(dayMessage)
        : formatDate(date, 'weekdayDayMonth'),
      isToday: date === today,
    };
  };
};
