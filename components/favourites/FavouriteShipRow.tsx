import {useIntl} from 'react-intl';
import type {Ship} from '../../api/generated';
import {isStale} from '../../helpers/staleness';
import {useNavigation} from '../navigation/useNavigation';
import {ShipRow} from '../ships/ShipRow';
import {formatSpeed} from '../ships/shipText';
import {useNow} from '../useNow';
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
