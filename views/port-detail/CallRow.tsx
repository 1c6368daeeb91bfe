import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {CallSource} from '../../api/generated';
import {ListRow} from '../../components/ListRow';
import {useNavigation} from '../../components/navigation/useNavigation';
import {ShipIcon} from '../../components/ships/ShipIcon';
import {Text} from '../../components/Text';
import {selectShipById} from '../../store/fleet';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const UNCACHED_SHIP = {line: '', headingDeg: null, updatedAt: null};

interface Props {
  shipId: string;
  shipName: string;
  subtitle: string;
  when?: {time: string; caption: string; source: CallSource};
}

/** A ship, and at the end of the row, the time of its call. */
export const CallRow = ({shipId, shipName, subtitle, when}: Props) => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const ship = useAppSelector(state => selectShipById(state, shipId));
  return (
    <ListRow
      leading={<ShipIcon ship={ship ?? UNCACHED_SHIP} />}
      title={shipName}
      subtitle={subtitle}
      trailing={
        when && (
          <View style={styles.when}>
            <Text variant="bodyStrong">
              {when.source === 'usualStay'
                ? formatMessage(messages.estimatedTime, {time: when.time})
                : when.time}
            </Text>
            <Text variant="caption" color="textMuted">
              {when.caption}
            </Text>
          </View>
        )
      }
      onPress={() => openScreen('ShipDetail', {shipId})}
    />
  );
};

const styles = StyleSheet.create({
  when: {marginLeft: 'auto', alignItems: 'flex-end'},
});
