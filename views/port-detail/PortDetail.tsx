import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/routes';
import {useAppSelector} from '../../store/hooks';
import {selectPortById} from '../../store/ports';
import {MissingPort} from './MissingPort';
import {PortOverview} from './PortOverview';

export const PortDetail = ({portId}: RouteParams['PortDetail']) => {
  const port = useAppSelector(state => selectPortById(state, portId));
  return (
    <Screen>{port ? <PortOverview port={port} /> : <MissingPort />}</Screen>
  );
};
