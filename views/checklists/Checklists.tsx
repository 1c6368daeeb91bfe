import {FlashList} from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {ChecklistRow} from '../../components/checklists/ChecklistRow';
import {checklistMessages} from '../../components/checklists/messages';
import {NewChecklistSheet} from '../../components/checklists/NewChecklistSheet';
import {EmptyState} from '../../components/EmptyState';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/Section';
import {formatDate} from '../../helpers/dateFormat';
import {useAppSelector} from '../../store/hooks';
import {SCREEN_MARGIN} from '../../theme/theme';
import {selectChecklistEntries, type ChecklistEntry} from './checklistEntries';
import {messages} from './messages';

export const Checklists = () => {
  const {formatMessage} = useIntl();
  const entries = useAppSelector(selectChecklistEntries);
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: formatMessage(checklistMessages.newChecklist),
    onPress: () => setIsCreating(true),
  };
  useTopBar({
    title: formatMessage(messages.title),
    rightButtons: entries.length > 0 ? [{...createAction, icon: 'plus'}] : [],
  });

  const renderEntry = ({item: entry}: {item: ChecklistEntry}) =>
    entry.type === 'list' ? (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        <ChecklistRow list={entry.list} />
      </CardSegment>
    ) : (
      <View style={styles.header}>
        <SectionHeader
          title={entry.cruise?.shipName ?? formatMessage(messages.standalone)}
          note={
            entry.cruise
              ? formatDate(entry.cruise.departDate, 'dayMonthYear')
              : undefined
          }
        />
      </View>
    );

  return (
    <Screen>
      <FlashList
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={renderEntry}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={ListChecks}
            title={formatMessage(messages.emptyTitle)}
            body={formatMessage(messages.emptyBody)}>
            <Button {...createAction} />
          </EmptyState>
        }
      />
      {isCreating && (
        <NewChecklistSheet
          cruiseId={null}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  header: {paddingTop: 12, paddingBottom: 8},
});
