import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {commonMessages} from '../../components/messages';
import {SortableRow} from '../../components/sortable/SortableRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../services/useServices';
import {
  selectChecklistItem,
  toggleChecklistItem,
  type ChecklistItem,
  type ChecklistItemKey,
} from '../../store/checklistItems';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createThemedStyles, useTheme} from '../../theme/useTheme';
import {deleteItemWithUndo} from './deleteWithUndo';
import {messages} from './messages';

const ROW_HEIGHT = 48;

interface Props extends ChecklistItemKey {
  onEdit: (item: ChecklistItem) => void;
}

/** Selects its own item, so that a tick does not re-render the list. */
export const ItemRow = memo(({listId, id, onEdit}: Props) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const item = useAppSelector(state =>
    selectChecklistItem(state, {listId, id}),
  );
  if (!item) {
    return null;
  }

  const toggleItem = () => {
    haptics.playImpact();
    dispatch(toggleChecklistItem({listId, id}));
  };

  return (
    <SortableRow
      name={item.text}
      removeLabel={formatMessage(commonMessages.delete)}
      onRemove={() => dispatch(deleteItemWithUndo(item))}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={item.text}
          aria-checked={item.done}
          style={styles.checkbox}
          onPress={toggleItem}>
          <View style={[styles.circle, item.done && styles.doneCircle]}>
            {item.done && (
              <Check size={15} strokeWidth={2.6} color={colors.onPrimary} />
            )}
          </View>
        </Touchable>
        <Touchable
          aria-label={formatMessage(messages.editItemLabel, {text: item.text})}
          style={styles.textButton}
          onPress={() => onEdit(item)}>
          <Text
            color={item.done ? 'textMuted' : 'text'}
            style={item.done && styles.doneText}>
            {item.text}
          </Text>
        </Touchable>
      </View>
    </SortableRow>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {minHeight: ROW_HEIGHT, flexDirection: 'row'},
  checkbox: {paddingLeft: 14, paddingRight: 12, justifyContent: 'center'},
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.textMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  doneCircle: {borderColor: colors.success, backgroundColor: colors.success},
  textButton: {flex: 1, paddingVertical: 10, justifyContent: 'center'},
  doneText: {textDecorationLine: 'line-through'},
}));
