import {useCallback, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import type {FlatList} from 'react-native-gesture-handler';
import {TEMPLATES} from '../../components/checklists/templates';
import {EmptyState} from '../../components/EmptyState';
import {useTopBar} from '../../components/navigation/useTopBar';
import {Screen, ScrollContent} from '../../components/Screen';
import {SortableList} from '../../components/sortable/SortableList';
import {Text} from '../../components/Text';
import {
  addChecklistItem,
  moveChecklistItem,
  selectChecklistItemIds,
  type ChecklistItem,
} from '../../store/checklistItems';
import type {Checklist} from '../../store/checklists';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {MAX_ITEMS_PER_CHECKLIST} from '../../store/limits';
import {AddItemForm} from './AddItemForm';
import {EditItemSheet} from './EditItemSheet';
import {EditListSheet} from './EditListSheet';
import {ItemRow} from './ItemRow';
import {messages} from './messages';
import {ProgressCard} from './ProgressCard';

export const ChecklistContent = ({list}: {list: Checklist}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const listId = list.id;
  const itemIds = useAppSelector(state =>
    selectChecklistItemIds(state, listId),
  );
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);
  const [isEditingList, setIsEditingList] = useState(false);
  const listRef = useRef<FlatList<string>>(null);
  const hasUnseenItem = useRef(false);

  useTopBar({
    title: list.title,
    rightButtons: [
      {
        label: formatMessage(messages.editList),
        icon: 'ellipsis',
        onPress: () => setIsEditingList(true),
      },
    ],
  });

  const addItem = (text: string) => {
    hasUnseenItem.current = true;
    dispatch(addChecklistItem({listId, text}));
  };

  const scrollToAddedItem = (_width: number, contentHeight: number) => {
    if (hasUnseenItem.current) {
      hasUnseenItem.current = false;
      listRef.current?.scrollToOffset({offset: contentHeight});
    }
  };

  const renderItem = useCallback(
    (id: string) => <ItemRow listId={listId} id={id} onEdit={setEditedItem} />,
    [listId],
  );

  return (
    <Screen
      footer={
        itemIds.length < MAX_ITEMS_PER_CHECKLIST ? (
          <AddItemForm onAdd={addItem} />
        ) : (
          <Text variant="caption" color="textMuted" align="center">
            {formatMessage(messages.listFull, {
              maxCount: MAX_ITEMS_PER_CHECKLIST,
            })}
          </Text>
        )
      }>
      {itemIds.length > 0 ? (
        <SortableList
          ref={listRef}
          data={itemIds}
          keyExtractor={id => id}
          renderItem={renderItem}
          header={<ProgressCard list={list} />}
          onMove={(id, toIndex) =>
            dispatch(moveChecklistItem({listId, id, toIndex}))
          }
          onContentSizeChange={scrollToAddedItem}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={TEMPLATES[list.template].icon}
            title={formatMessage(messages.emptyTitle)}
            body={formatMessage(messages.emptyBody)}
          />
        </ScrollContent>
      )}
      {editedItem && (
        <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />
      )}
      {isEditingList && (
        <EditListSheet list={list} onClose={() => setIsEditingList(false)} />
      )}
    </Screen>
  );
};
