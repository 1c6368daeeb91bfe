import {useMemo} from 'react';
import {formatClockTime, type Instant} from '../helpers/dateFormat';
import type {Units} from '../helpers/units';
import {useServices} from '../services/useServices';
import {useAppSelector} from '../store/hooks';
import {selectUnitOverrides} from '../store/settings';

export const useUnits = (): Units => {
  const {device} = useServices();
  const overrides = useAppSelector(selectUnitOverrides);
  return useMemo(
    () => ({...device.getLocaleUnits(), ...overrides}),
    [device, overrides],
  );
};

/** Returns a function that formats a time of day on the user's 12- or 24-hour clock. `timeZone` defaults to the phone's. */
export const useTimeFormatter = () => {
  const {device} = useServices();
  const {clock} = useUnits();
  return (instant: Instant, timeZone = device.getTimeZone()): string =>
    formatClockTime(instant, timeZone, clock);
};
