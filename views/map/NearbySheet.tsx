import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import type {Ship} from '../../api/generated';
import {Button} from '../../components/Button';
import {NearbyShipRow} from '../../components/ships/NearbyShipRow';
import {Text} from '../../components/Text';
import type {Coordinate} from '../../helpers/geo';
import {findNearbyShips, NEARBY_RADIUS_NM} from '../../helpers/nearbyShips';
import {ListSheet} from './ListSheet';
import {messages} from './messages';

interface Props {
  ships: Ship[];
  origin: Coordinate;
  isPicked: boolean;
  collapsedHeight: number;
  onShipPress: (ship: Ship & Coordinate) => void;
  onPickPoint: () => void;
  onClose: () => void;
}

/** Lists the ships within 50 nm of `origin`, or else the closest one. */
export const NearbySheet = ({
  ships,
  origin,
  isPicked,
  onShipPress,
  onPickPoint,
  ...sheetProps
}: Props) => {
  const {formatMessage} = useIntl();
  const nearbyShips = useMemo(
    () => findNearbyShips(ships, origin),
    [origin, ships],
  );
  const isEmpty = nearbyShips.length === 0;
  const rows = isEmpty
    ? findNearbyShips(ships, origin, Infinity).slice(0, 1)
    : nearbyShips;
  return (
    <ListSheet
      title={formatMessage(messages.nearbyTitle, {isPicked})}
      subtitle={formatMessage(messages.nearbySubtitle, {
        shipCount: nearbyShips.length,
        radiusNm: NEARBY_RADIUS_NM,
      })}
      {...sheetProps}>
      {isEmpty && rows.length > 0 && (
        <Text variant="label" color="textMuted" style={styles.label}>
          {formatMessage(messages.closestShip)}
        </Text>
      )}
      {rows.map(row => (
        <NearbyShipRow
          key={row.ship.id}
          {...row}
          onPress={() => onShipPress(row.ship)}
        />
      ))}
      <Button
        variant="tinted"
        label={formatMessage(messages.pickAnotherPoint)}
        style={styles.button}
        onPress={onPickPoint}
      />
    </ListSheet>
  );
};

const styles = StyleSheet.create({
  label: {paddingHorizontal: 14, paddingTop: 12},
  button: {marginHorizontal: 14, marginTop: 8},
});
