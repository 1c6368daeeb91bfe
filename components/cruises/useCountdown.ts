import {useMemo} from 'react';
import {
  getCountdown,
  getCruiseTimeZone,
  splitCruises,
} from '../../helpers/countdown';
import {getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {selectCruises, type Cruise} from '../../store/cruises';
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

/** Returns the upcoming cruises, soonest first, and the past ones, newest first. */
export const useSplitCruises = () => {
  const now = useNow();
  const cruises = useAppSelector(selectCruises);
  const timeZones = useAppSelector(selectEmbarkTimeZones);
  const deviceTimeZone = useServices().device.getTimeZone();
  return useMemo(() => {
    // Cached per time zone, because each conversion is a slow Intl call on Hermes.
    const todayByTimeZone: Record<string, string> = {};
    return splitCruises(cruises, cruise => {
      const timeZone = getCruiseTimeZone(cruise, timeZones, deviceTimeZone);
      return (todayByTimeZone[timeZone] ??= getLocalDate(now, timeZone));
    });
  }, [cruises, deviceTimeZone, now, timeZones]);
};
