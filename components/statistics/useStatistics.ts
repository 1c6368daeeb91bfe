import {useMemo} from 'react';
import {computeStatistics, type Statistics} from '../../helpers/statistics';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {useSplitCruises} from '../cruises/useSplitCruises';

/** The statistics of the finished cruises. */
export const useStatistics = (): Statistics => {
  const {past} = useSplitCruises();
  const portsById = useAppSelector(selectPortsById);
  return useMemo(() => computeStatistics(past, portsById), [past, portsById]);
};
