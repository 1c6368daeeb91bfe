import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Ship, Voyage} from '../../api/generated';
import {Card} from '../../components/Card';
import {
  formatCountdown,
  formatNights,
} from '../../components/cruises/countdownText';
import {useCountdown} from '../../components/cruises/useCountdown';
import {Figure, FigureRow} from '../../components/Figure';
import {MiniMap} from '../../components/map/MiniMap';
import {ProgressBar} from '../../components/ProgressBar';
import {SkeletonBlock} from '../../components/Skeleton';
import {CountFigure} from '../../components/statistics/CountFigure';
import {Text} from '../../components/Text';
import {countNights} from '../../helpers/countdown';
import {formatDateRange} from '../../helpers/dateFormat';
import {hasPosition, type Coordinate} from '../../helpers/geo';
import type {ItineraryEntry} from '../../helpers/itinerary';
import {joinDetails} from '../../helpers/joinDetails';
import type {Cruise} from '../../store/cruises';
import {messages} from './messages';

interface Props {
  cruise: Cruise;
  itinerary: ItineraryEntry[];
  voyage: Voyage | undefined;
  /** Only while the cruise is under way. */
  ship: Ship | undefined;
  isLoading: boolean;
}

const SailedFigures = ({cruise, voyage}: {cruise: Cruise; voyage: Voyage}) => {
  const {formatMessage, formatNumber} = useIntl();
  const portCount = new Set(voyage.stops.map(stop => stop.portId)).size;
  if (voyage.distanceNm === null) {
    return (
      <Text variant="caption" color="textMuted">
        {formatMessage(messages.noRoute)}
      </Text>
    );
  }
  return (
    <FigureRow>
      <Figure
        value={formatNumber(voyage.distanceNm)}
        label={formatMessage(
          voyage.hasGaps ? messages.atLeastMiles : messages.miles,
        )}
      />
      <CountFigure name="nights" count={countNights(cruise)} />
      <CountFigure name="ports" count={portCount} />
    </FigureRow>
  );
};

const RouteMap = ({itinerary, voyage, ship}: Props) => {
  const {formatMessage} = useIntl();
  const position = ship && hasPosition(ship) ? [ship] : [];
  const track: Coordinate[] = [
    ...(voyage?.route ?? []).map(([lat, lon]) => ({lat, lon})),
    ...position,
  ];
  const nextPorts = itinerary.filter(entry => entry.status === 'next');
  const ports = new Map(itinerary.map(({port}) => [port.id, port]));
  return (
    <MiniMap
      accessibilityLabel={formatMessage(messages.map)}
      height={228}
      maxZoom={7}
      ships={position}
      ports={[...ports.values()]}
      track={track}
      plannedRoute={[...position, ...nextPorts.map(({port}) => port)]}
    />
  );
};

/** The map of the cruise, above its dates and its progress or distance. */
export const RouteCard = (props: Props) => {
  const {cruise, voyage, isLoading} = props;
  const intl = useIntl();
  const {countdown} = useCountdown(cruise);
  const dates = formatDateRange(cruise.departDate, cruise.returnDate);
  const isUnderWay = 'dayNumber' in countdown;
  const title = isUnderWay ? formatCountdown(intl, countdown) : dates;
  const hasDistance = countdown.phase === 'after' && !!voyage?.distanceNm;
  return (
    <Card>
      <RouteMap {...props} />
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="cardTitle" style={styles.text}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.text}>
            {joinDetails([
              isUnderWay ? dates : cruise.line,
              isUnderWay || hasDistance ? null : formatNights(intl, cruise),
              cruise.cabin &&
                intl.formatMessage(messages.cabin, {cabin: cruise.cabin}),
            ])}
          </Text>
        </View>
        {isUnderWay && (
          <ProgressBar
            label={title}
            fraction={countdown.dayNumber / countdown.dayCount}
          />
        )}
        {countdown.phase === 'after' && isLoading && (
          <SkeletonBlock width="70%" height={44} />
        )}
        {countdown.phase === 'after' && voyage && (
          <SailedFigures cruise={cruise} voyage={voyage} />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {padding: 14, gap: 10},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1},
});
