import {useMemo} from 'react';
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
