import Radar from 'lucide-react-native/icons/radar';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {ErrorState} from '../../components/ErrorState';
import {FleetBanner} from '../../components/ships/FleetBanner';
import type {FleetRefresh} from '../../components/ships/useFleetRefresh';
import {useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {messages} from './messages';

interface Props {
  fleet: FleetRefresh;
  hasPositions: boolean;
  hasTileFailure: boolean;
}

/** Shows the most important problem with the map's data, if there is one. */
export const MapStatus = ({fleet, hasPositions, hasTileFailure}: Props) => {
  const {formatMessage} = useIntl();
  const isConnected = useAppSelector(selectIsConnected);
  if (!fleet.hasCache) {
    return fleet.error && !fleet.isRefreshing ? (
      <ErrorState error={fleet.error} onRetry={fleet.refresh} />
    ) : (
      <Banner
        icon={Radar}
        color="primary"
        text={formatMessage(messages.loadingShips)}
      />
    );
  }
  if (fleet.error || !isConnected) {
    return <FleetBanner error={fleet.error} />;
  }
  if (hasTileFailure) {
    return <Banner text={formatMessage(messages.tileFailure)} />;
  }
  return hasPositions ? null : (
    <Banner
      icon={Radar}
      color="primary"
      text={formatMessage(messages.noPositions)}
    />
  );
};
