import {useIntl} from 'react-intl';
import {View} from 'react-native';
import type {Ship} from '../../api/generated';
import {getCompassPoint} from '../../helpers/geo';
import type {NearbyShip} from '../../helpers/nearbyShips';
import {Text} from '../Text';
import {directionMessages, shipMessages} from './messages';
import {ShipRow} from './ShipRow';
import {formatDistance} from './shipText';

type Props = NearbyShip<Ship> & {onPress: () => void};

export const NearbyShipRow = ({
  ship,
  distanceNm,
  bearingDeg,
  onPress,
}: Props) => {
  const intl = useIntl();
  return (
    <ShipRow
      ship={ship}
      onPress={onPress}
      trailing={
        <View>
          <Text variant="bodyStrong" align="right">
            {intl.formatMessage(shipMessages.distance, {
              distance: formatDistance(intl, distanceNm),
            })}
          </Text>
          <Text variant="caption" color="textMuted" align="right">
            {intl.formatMessage(directionMessages.direction, {
              point: getCompassPoint(bearingDeg, 8),
            })}
          </Text>
        </View>
      }
    />
  );
};
