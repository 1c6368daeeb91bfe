import {useMemo} from 'react';
import {getCruiseTimeZone, splitCruises} from '../../helpers/countdown';
import {getLocalDate} from '../../helpers/dateFormat';
import {useServices} from '../../services/useServices';
import {selectCruises} from '../../store/cruises';
import {selectEmbarkTimeZones} from '../../store/embarkTimeZones';
import {useAppSelector} from '../../store/hooks';
import {useNow} from '../useNow';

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
