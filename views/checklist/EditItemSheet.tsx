import {useIntl} from 'react-intl';
import {
  editChecklistItem,
  type ChecklistItem,
} from '../../store/checklistItems';
import {useAppDispatch} from '../../store/hooks';
import {deleteItemWithUndo} from './deleteWithUndo';
import {EditTextSheet} from './EditTextSheet';
import {itemTextSchema} from './itemTextSchema';
import {messages} from './messages';

interface Props {
  item: ChecklistItem;
  onClose: () => void;
}

export const EditItemSheet = ({item, onClose}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  return (
    <EditTextSheet
      title={formatMessage(messages.editItem)}
      label={formatMessage(messages.item)}
      text={item.text}
      schema={itemTextSchema.required(formatMessage(messages.itemRequired))}
      deleteLabel={formatMessage(messages.deleteItem)}
      onSave={text => dispatch(editChecklistItem({...item, text}))}
      onDelete={() => dispatch(deleteItemWithUndo(item))}
      onClose={onClose}
    />
  );
};
