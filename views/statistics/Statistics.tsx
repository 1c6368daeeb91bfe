import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {MiniMap} from '../../components/map/MiniMap';
import {useTopBar} from '../../components/navigation/useTopBar';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {Section} from '../../components/Section';
import {CountFigure} from '../../components/statistics/CountFigure';
import {useStatistics} from '../../components/statistics/useStatistics';
import {Text} from '../../components/Text';
import type {NameCount} from '../../helpers/statistics';
import {messages} from './messages';

const MAX_RANKING_LENGTH = 10;

const Ranking = ({title, counts}: {title: string; counts: NameCount[]}) => {
  const {formatMessage} = useIntl();
  const highestCount = counts[0]?.cruiseCount;
  return (
    highestCount !== undefined && (
      <Section title={title}>
        <Card isPadded style={styles.column}>
          {counts.slice(0, MAX_RANKING_LENGTH).map(({name, cruiseCount}) => (
            <View key={name} style={styles.entry}>
              <View style={styles.labels}>
                <Text variant="bodyStrong" style={styles.name}>
                  {name}
                </Text>
                <Text variant="caption" color="textMuted">
                  {formatMessage(messages.cruiseCount, {count: cruiseCount})}
                </Text>
              </View>
              <ProgressBar label={name} fraction={cruiseCount / highestCount} />
            </View>
          ))}
        </Card>
      </Section>
    )
  );
};

export const Statistics = () => {
  const {formatMessage} = useIntl();
  const {cruiseCount, nightCount, portCount, ports, countries, ships, lines} =
    useStatistics();
  const figures = [
    {name: 'cruises', count: cruiseCount},
    {name: 'nights', count: nightCount},
    {name: 'ports', count: portCount},
    {name: 'countries', count: countries.length},
    {name: 'ships', count: ships.length},
    {name: 'lines', count: lines.length},
  ] as const;
  useTopBar({title: formatMessage(messages.title)});
  return (
    <Screen>
      <ScrollContent>
        <Card>
          <MiniMap
            accessibilityLabel={formatMessage(messages.map)}
            ports={ports}
            height={260}
            maxZoom={5}
          />
          <View style={styles.figures}>
            {figures.map(figure => (
              <View key={figure.name} style={styles.figure}>
                <CountFigure {...figure} />
              </View>
            ))}
          </View>
        </Card>
        <Ranking title={formatMessage(messages.countries)} counts={countries} />
        <Ranking title={formatMessage(messages.ships)} counts={ships} />
        <Ranking title={formatMessage(messages.lines)} counts={lines} />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  column: {gap: 14},
  figures: {padding: 14, flexDirection: 'row', flexWrap: 'wrap', rowGap: 14},
  figure: {minWidth: '33.3%', paddingRight: 8},
  entry: {gap: 6},
  labels: {flexDirection: 'row', alignItems: 'center', gap: 12},
  name: {flex: 1},
});
