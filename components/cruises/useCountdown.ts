import {getCountdown, getCruiseTimeZone} from '../../helpers/countdown';
import {getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {type Cruise} from '../../store/cruises';
import {selectEmbarkTimeZones} from '../../store/embarkTimeZones';
import {useAppSelector} from '../../store/hooks';
import {useNow} from '../useNow';

/** Returns the cruise's countdown, with the time zone, date and instant it was computed for. */
export const useCountdown = (cruise: Cruise) => {
  const now = useNow();
  const timeZone = getCruiseTimeZone(
    cruise,
    useAppSelector(selectEmbarkTimeZones),
    useServices().device.getTimeZone(),
  );
  const today = getLocalDate(now, timeZone);
  return {countdown: getCountdown(cruise, today), timeZone, today, now};
};
