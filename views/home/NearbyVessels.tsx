import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {ListCard} from '../../components/Card';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Section} from '../../components/Section';
import {NearbyShipRow} from '../../components/ships/NearbyShipRow';
import type {FleetRefresh} from '../../components/ships/useFleetRefresh';
import {useNearbyShips} from '../../components/ships/useNearbyShips';
import {SkeletonList} from '../../components/Skeleton';
import {NEARBY_RADIUS_NM} from '../../helpers/nearbyShips';
import {ActionCard} from './ActionCard';
import {FleetPlaceholder} from './FleetPlaceholder';
import {messages} from './messages';

const MAX_ROW_COUNT = 3;

export const NearbyVessels = ({fleet}: {fleet: FleetRefresh}) => {
  const {formatMessage} = useIntl();
  const {openScreen, openTab} = useNavigation();
  const {status, nearbyShips, requestLocation} = useNearbyShips();
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);
  const openMap = () => openTab('Map');

  const renderContent = () => {
    if (status === 'denied' && !hasRequestedLocation) {
      return (
        <ActionCard
          icon={LocateFixed}
          title={formatMessage(messages.locationRequestTitle)}
          subtitle={formatMessage(messages.locationRequestBody)}
          onPress={() => {
            setHasRequestedLocation(true);
            requestLocation();
          }}
        />
      );
    }
    if (status === 'denied' || status === 'failed') {
      return (
        <ActionCard
          icon={LocateOff}
          title={formatMessage(
            status === 'denied'
              ? messages.locationDeniedTitle
              : messages.locationFailedTitle,
          )}
          subtitle={formatMessage(messages.locationDeniedBody)}
          onPress={openMap}
        />
      );
    }
    if (status === 'locating') {
      return <SkeletonList rowCount={1} />;
    }
    if (!fleet.hasCache) {
      return <FleetPlaceholder fleet={fleet} />;
    }
    if (nearbyShips.length === 0) {
      return (
        <ActionCard
          icon={Radar}
          title={formatMessage(messages.noNearbyTitle, {
            radius: NEARBY_RADIUS_NM,
          })}
          subtitle={formatMessage(messages.noNearbyBody)}
          onPress={openMap}
        />
      );
    }
    return (
      <ListCard>
        {nearbyShips.slice(0, MAX_ROW_COUNT).map(nearby => (
          <NearbyShipRow
            key={nearby.ship.id}
            {...nearby}
            onPress={() => openScreen('ShipDetail', {shipId: nearby.ship.id})}
          />
        ))}
      </ListCard>
    );
  };

  return (
    <Section
      title={formatMessage(messages.nearby)}
      action={{label: formatMessage(messages.map), onPress: openMap}}>
      {renderContent()}
    </Section>
  );
};
