import {useScreenCruise} from '../../components/cruises/useScreenCruise';
import type {RouteParams} from '../../services/routes';
import {CruiseContent} from './CruiseContent';

export const CruiseDetail = ({cruiseId}: RouteParams['CruiseDetail']) => {
  const cruise = useScreenCruise(cruiseId);
  return cruise && <CruiseContent cruise={cruise} />;
};
