import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {useNavigation} from '../../components/navigation/useNavigation';
import {ShipRow} from '../../components/ships/ShipRow';
import {formatSpeed} from '../../components/ships/shipText';
import {useNow} from '../../components/useNow';
import {isStale} from '../../helpers/staleness';
import {messages} from './messages';

/** Opens the ship. Adds the speed to the status of one that is underway to a destination. */
export const FavouriteShipRow = ({ship}: {ship: Ship}) => {
  const intl = useIntl();
  const now = useNow();
  const {openScreen} = useNavigation();
  const {destination, speedKn, status} = ship;
  const isUnderway = status === 'underway' && !isStale(ship, now);
  const subtitle =
    isUnderway && destination && speedKn !== null
      ? intl.formatMessage(messages.speedToDestination, {
          speed: formatSpeed(intl, speedKn),
          destination,
        })
      : undefined;
  return (
    <ShipRow
      ship={ship}
      subtitle={subtitle}
      onPress={() => openScreen('ShipDetail', {shipId: ship.id})}
    />
  );
};
