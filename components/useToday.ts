import {getLocalDate} from '../helpers/dateFormat';
import {useServices} from '../services/useServices';
import {useNow} from './useNow';

/** The current `YYYY-MM-DD` date in `timeZone`, which defaults to the phone's. */
export const useToday = (timeZone?: string): string => {
  const {device} = useServices();
  return getLocalDate(useNow(), timeZone ?? device.getTimeZone());
};
