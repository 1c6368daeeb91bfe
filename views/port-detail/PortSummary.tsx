import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {MiniMap} from '../../components/map/MiniMap';
import {Text} from '../../components/Text';
import {useNow} from '../../components/useNow';
import {useTimeFormatter} from '../../components/useTimeFormatter';
import {formatTimeZone} from '../../helpers/dateFormat';
import type {Port} from '../../store/ports';
import {messages} from './messages';

/** Other ids are the server's own, and mean nothing to a traveller. */
const UN_LOCODE_PATTERN = /^[A-Z0-9]{5}$/;

interface Props {
  port: Port;
  dockedShips: Ship[];
}

export const PortSummary = ({port, dockedShips}: Props) => {
  const {formatMessage} = useIntl();
  const time = useTimeFormatter().formatTime(useNow(), port.timeZone);
  const zone = formatTimeZone(port.timeZone);
  const {name, country} = port;
  const coordinates = formatMessage(messages.coordinates, {
    lat: Math.abs(port.lat).toFixed(2),
    lon: Math.abs(port.lon).toFixed(2),
    isSouth: port.lat < 0,
    isWest: port.lon < 0,
  });

  return (
    <Card>
      <MiniMap
        accessibilityLabel={formatMessage(messages.map, {port: name})}
        ports={[port]}
        ships={dockedShips}
        height={150}
        maxZoom={10}
      />
      <View style={styles.details}>
        <View style={styles.row}>
          <Text role="heading" variant="cardTitle" style={styles.name}>
            {name === country
              ? name
              : formatMessage(messages.nameWithCountry, {name, country})}
          </Text>
          <Text
            variant="section"
            aria-label={formatMessage(messages.localTime, {time})}>
            {time}
          </Text>
        </View>
        <View style={styles.row}>
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {UN_LOCODE_PATTERN.test(port.id)
              ? `${coordinates} · ${port.id}`
              : coordinates}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {zone}
          </Text>
        </View>
        {port.terminals.length > 0 && (
          <View
            role="group"
            aria-label={formatMessage(messages.terminals)}
            style={styles.terminals}>
            {port.terminals.map(terminal => (
              <Chip key={terminal} label={terminal} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  details: {padding: 14},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: {flexGrow: 1, flexBasis: '60%'},
  caption: {flexShrink: 1},
  terminals: {marginTop: 10, flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
