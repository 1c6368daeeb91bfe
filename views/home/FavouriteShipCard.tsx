import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {Card} from '../../components/Card';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {ShipIcon} from '../../components/ships/ShipIcon';
import {formatSpeed} from '../../components/ships/shipText';
import {useShipStatusText} from '../../components/ships/useShipStatusText';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNow} from '../../components/useNow';
import {isStale} from '../../helpers/staleness';

export const FavouriteShipCard = memo(({ship}: {ship: Ship}) => {
  const intl = useIntl();
  const {openScreen} = useNavigation();
  const statusText = useShipStatusText(ship);
  const speedColor = isStale(ship, useNow()) ? 'textMuted' : 'text';
  return (
    <Touchable
      style={styles.button}
      onPress={() => openScreen('ShipDetail', {shipId: ship.id})}>
      <Card style={styles.card}>
        <View style={styles.topRow}>
          <ShipIcon ship={ship} />
          {ship.speedKn !== null && (
            <Text variant="figure" color={speedColor}>
              {formatSpeed(intl, ship.speedKn)}
              <Text variant="caption" color="textMuted">
                {`\u2009${intl.formatMessage(commonMessages.knots)}`}
              </Text>
            </Text>
          )}
        </View>
        <Text variant="control">{ship.name}</Text>
        <Text variant="caption" color="textMuted">
          {statusText}
        </Text>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {minWidth: 158, maxWidth: 230, flexGrow: 1},
  card: {flexGrow: 1, padding: 12, gap: 2},
  topRow: {
    marginBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
});
