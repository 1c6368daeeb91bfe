import SearchX from 'lucide-react-native/icons/search-x';
import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {useFavouriteButton} from '../../components/favourites/useFavourite';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {useShareShipButton} from '../../components/sharing/useShareShipButton';
import {
  type FleetRefresh,
  useFleetRefresh,
} from '../../components/ships/useFleetRefresh';
import {useLiveShip} from '../../components/ships/useLiveShip';
import {SkeletonBlock, SkeletonList} from '../../components/Skeleton';
import type {RouteParams} from '../../services/routes';
import {AddToCruisesButton} from './AddToCruisesButton';
import {messages} from './messages';
import {ShipSections} from './ShipSections';

const LoadedShip = ({ship, fleet}: {ship: Ship; fleet: FleetRefresh}) => {
  const share = useShareShipButton(ship);
  const star = useFavouriteButton({
    kind: 'ship',
    refId: ship.id,
    name: ship.name,
  });
  useTopBar({title: ship.name, rightButtons: [share, star]});
  return (
    <Screen footer={<AddToCruisesButton shipId={ship.id} />}>
      <ScrollContent>
        <ShipSections ship={ship} refreshError={fleet.error} />
      </ScrollContent>
    </Screen>
  );
};

const MissingShip = ({fleet}: {fleet: FleetRefresh}) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  if (fleet.error && !fleet.isRefreshing) {
    return <ErrorState error={fleet.error} onRetry={fleet.refresh} />;
  }
  if (!fleet.hasCache || fleet.isRefreshing) {
    return (
      <>
        <SkeletonBlock width="100%" height={340} />
        <SkeletonList />
      </>
    );
  }
  return (
    <Card>
      <EmptyState
        icon={SearchX}
        title={formatMessage(messages.notFoundTitle)}
        body={formatMessage(messages.notFoundBody)}>
        <Button
          variant="tinted"
          label={formatMessage(messages.searchShips)}
          onPress={() => openScreen('Search')}
        />
      </EmptyState>
    </Card>
  );
};

export const ShipDetail = ({shipId}: RouteParams['ShipDetail']) => {
  const fleet = useFleetRefresh();
  const ship = useLiveShip(shipId);
  if (ship) {
    return <LoadedShip ship={ship} fleet={fleet} />;
  }
  return (
    <Screen>
      <ScrollContent>
        <MissingShip fleet={fleet} />
      </ScrollContent>
    </Screen>
  );
};
