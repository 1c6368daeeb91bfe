import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship} from '../../api/generated';
import {Card} from '../../components/Card';
import {FigureRow} from '../../components/Figure';
import {MiniMap} from '../../components/map/MiniMap';
import {ShipStatusPill} from '../../components/ships/ShipStatusPill';
import {formatLineAndAge} from '../../components/ships/shipText';
import {
  type ShipVoyage,
  useShipTrack,
} from '../../components/ships/useShipVoyage';
import {Text} from '../../components/Text';
import {useNow} from '../../components/useNow';
import type {Coordinate} from '../../helpers/geo';
import {useAppSelector} from '../../store/hooks';
import {selectPortsById} from '../../store/ports';
import {LegSummary} from './LegSummary';
import {messages} from './messages';
import {DistanceFigure, HeadingFigure, SpeedFigure} from './ShipFigures';

/** With no port to show, the map zooms out until a coast is likely in view. */
const OPEN_SEA_ZOOM = 5;
const COAST_ZOOM = 8;

interface Props {
  ship: Ship & Coordinate;
  voyage: ShipVoyage;
}

const VoyageMap = ({ship, voyage: {leg, calls = []}}: Props) => {
  const {formatMessage} = useIntl();
  const portsById = useAppSelector(selectPortsById);
  const {track, startTime} = useShipTrack(ship);
  const destinationPort = leg.destination?.port;
  const portsOnTrack = calls
    .filter(({time}) => startTime && Date.parse(time) >= Date.parse(startTime))
    .map(({portId}) => portsById[portId]);
  const ports = new Set([destinationPort, leg.origin?.port, ...portsOnTrack]);
  return (
    <MiniMap
      accessibilityLabel={formatMessage(messages.mapLabel, {name: ship.name})}
      ships={[ship]}
      ports={[...ports].filter(port => port !== undefined)}
      track={track}
      plannedRoute={destinationPort && [ship, destinationPort]}
      maxZoom={ship.portId || destinationPort ? COAST_ZOOM : OPEN_SEA_ZOOM}
    />
  );
};

export const VoyageCard = ({ship, voyage}: Props) => {
  const {distanceToGoNm} = voyage.leg;
  return (
    <Card>
      <VoyageMap ship={ship} voyage={voyage} />
      <View style={styles.body}>
        <View style={styles.statusRow}>
          <ShipStatusPill ship={ship} />
          <Text variant="caption" color="textMuted" style={styles.age}>
            {formatLineAndAge(useIntl(), ship, useNow())}
          </Text>
        </View>
        <LegSummary leg={voyage.leg} />
        <FigureRow>
          <SpeedFigure ship={ship} />
          <HeadingFigure ship={ship} />
          {distanceToGoNm !== null && (
            <DistanceFigure distanceNm={distanceToGoNm} />
          )}
        </FigureRow>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  body: {padding: 14, gap: 12},
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  age: {flexShrink: 1},
});
