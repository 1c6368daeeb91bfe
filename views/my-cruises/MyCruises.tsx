import {FlashList} from '@shopify/flash-list';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {AddCruiseCard} from '../../components/cruises/AddCruiseCard';
import {NextCruiseCard} from '../../components/cruises/NextCruiseCard';
import {useSplitCruises} from '../../components/cruises/useSplitCruises';
import {IconButton} from '../../components/IconButton';
import {useNavigation} from '../../components/navigation/useNavigation';
import {Screen, ScreenTitle} from '../../components/Screen';
import {SectionHeader} from '../../components/Section';
import {StatisticsCard} from '../../components/statistics/StatisticsCard';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {SCREEN_MARGIN} from '../../theme/theme';
import {CruiseRow} from './CruiseRow';
import {createLogbookEntries, type LogbookEntry} from './logbookEntries';
import {messages} from './messages';
import {NoPastCruises} from './NoPastCruises';

const EntryContent = ({entry}: {entry: LogbookEntry}) => {
  const {formatMessage} = useIntl();
  switch (entry.type) {
    case 'upcomingHeader':
      return <SectionHeader title={formatMessage(messages.upcoming)} />;
    case 'nextCruise':
      return <NextCruiseCard cruise={entry.cruise} />;
    case 'addCruise':
      return <AddCruiseCard />;
    case 'pastHeader':
      return <SectionHeader title={formatMessage(messages.past)} />;
    case 'statistics':
      return <StatisticsCard />;
    case 'noPastCruises':
      return <NoPastCruises />;
    case 'row':
      return (
        <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
          <CruiseRow cruise={entry.cruise} />
        </CardSegment>
      );
  }
};

const renderEntry = ({item: entry}: {item: LogbookEntry}) => (
  <View style={(entry.type !== 'row' || entry.isLast) && styles.spacing}>
    <EntryContent entry={entry} />
  </View>
);

export const MyCruises = () => {
  const {formatMessage} = useIntl();
  const {openScreen} = useNavigation();
  const sync = useSyncRefresh();
  const cruises = useSplitCruises();
  const entries = useMemo(() => createLogbookEntries(cruises), [cruises]);
  return (
    <Screen>
      <ScreenTitle title={formatMessage(messages.title)}>
        <IconButton
          icon={CirclePlus}
          size={28}
          label={formatMessage(messages.addCruise)}
          onPress={() => openScreen('CruiseEditor')}
        />
      </ScreenTitle>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={renderEntry}
        refreshing={sync.isRefreshing}
        onRefresh={sync.syncNow}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6},
  spacing: {paddingBottom: 10},
});
