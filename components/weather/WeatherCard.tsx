import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {hasErrorKind} from '../../api/errors';
import type {Coordinate} from '../../helpers/geo';
import {Card} from '../Card';
import {InlineError} from '../InlineError';
import {commonMessages} from '../messages';
import {Section} from '../Section';
import {formatAge} from '../ships/shipText';
import {SkeletonBlock} from '../Skeleton';
import {Text} from '../Text';
import {useNow} from '../useNow';
import {messages} from './messages';
import {useWeather} from './useWeather';
import {WeatherFigures} from './WeatherFigures';

interface Props extends Coordinate {
  /** Defaults to "Weather at the ship". */
  title?: string;
}

/** A titled section with the current weather at a point. */
export const WeatherCard = ({lat, lon, title}: Props) => {
  const intl = useIntl();
  const {formatMessage} = intl;
  const now = useNow();
  const {data: weather, error, isFetching, refetch} = useWeather({lat, lon});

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
      note={weather && formatAge(intl, weather.observedAt, now)}>
      {renderContent()}
    </Section>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10},
  attribution: {fontSize: 11, lineHeight: 15},
  skeleton: {flexDirection: 'row', justifyContent: 'space-between'},
});
