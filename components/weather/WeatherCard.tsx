import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {hasErrorKind} from '../../api/errors';
import {useGetWeatherQuery} from '../../api/generated';
import type {Coordinate} from '../../helpers/geo';
import {getAge} from '../../helpers/staleness';
import {Card} from '../Card';
import {InlineError} from '../InlineError';
import {commonMessages} from '../messages';
import {useIsScreenVisible} from '../navigation/useScreen';
import {Section} from '../Section';
import {SkeletonBlock} from '../Skeleton';
import {Text} from '../Text';
import {useNow} from '../useNow';
import {messages} from './messages';
import {WeatherFigures} from './WeatherFigures';

const POLL_INTERVAL_MS = 10 * 60_000;
const CELLS_PER_DEGREE = 4;

/** Snaps to the server's grid, so that a moving ship causes a request per cell and not per fix. */
const roundToGrid = (degrees: number): number =>
  Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;

interface Props extends Coordinate {
  /** Defaults to "Weather at the ship". */
  title?: string;
}

/** A titled section with the current weather at a point. */
export const WeatherCard = ({lat, lon, title}: Props) => {
  const {formatMessage} = useIntl();
  const now = useNow();
  const isVisible = useIsScreenVisible();
  const {
    data: weather,
    error,
    isFetching,
    refetch,
  } = useGetWeatherQuery(
    {lat: roundToGrid(lat), lon: roundToGrid(lon)},
    {pollingInterval: isVisible ? POLL_INTERVAL_MS : 0, refetchOnFocus: true},
  );

  const renderContent = () => {
    if (weather) {
      return (
        <Card isPadded style={styles.card}>
          <WeatherFigures weather={weather} />
          {(weather.isStale || !!error) && (
            <Text variant="caption" color="warning">
              {formatMessage(messages.lastReading)}
            </Text>
          )}
          <Text variant="caption" color="textMuted" style={styles.attribution}>
            {formatMessage(messages.attribution)}
          </Text>
        </Card>
      );
    }
    if (error && !isFetching) {
      const isOffline = hasErrorKind(error, 'unreachable');
      const message = isOffline ? messages.offline : messages.unavailable;
      return <InlineError text={formatMessage(message)} onRetry={refetch} />;
    }
    return (
      <Card isPadded>
        <View
          accessible
          role="progressbar"
          aria-label={formatMessage(commonMessages.loading)}
          style={styles.skeleton}>
          <SkeletonBlock width="30%" height={88} />
          <SkeletonBlock width="30%" height={88} />
          <SkeletonBlock width="30%" height={88} />
        </View>
      </Card>
    );
  };

  return (
    <Section
      title={title ?? formatMessage(messages.title)}
      note={
        weather && formatMessage(messages.age, getAge(weather.observedAt, now))
      }>
      {renderContent()}
    </Section>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10},
  attribution: {fontSize: 11, lineHeight: 15},
  skeleton: {flexDirection: 'row', justifyContent: 'space-between'},
});
