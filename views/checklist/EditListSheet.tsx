import {useIntl} from 'react-intl';
import {checklistMessages} from '../../components/checklists/messages';
import {titleSchema} from '../../components/checklists/titleSchema';
import {useNavigation} from '../../components/navigation/useNavigation';
import {renameChecklist, type Checklist} from '../../store/checklists';
import {useAppDispatch} from '../../store/hooks';
import {deleteListWithUndo} from './deleteWithUndo';
import {EditTextSheet} from './EditTextSheet';
import {messages} from './messages';

interface Props {
  list: Checklist;
  onClose: () => void;
}

export const EditListSheet = ({list, onClose}: Props) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {closeScreen} = useNavigation();

  const deleteList = async () => {
    // Closing first keeps the "gone" state out of the transition.
    await closeScreen();
    dispatch(deleteListWithUndo(list));
  };

  return (
    <EditTextSheet
      title={formatMessage(messages.editList)}
      label={formatMessage(checklistMessages.name)}
      text={list.title}
      schema={titleSchema}
      deleteLabel={formatMessage(messages.deleteList)}
      onSave={title => dispatch(renameChecklist({id: list.id, title}))}
      onDelete={deleteList}
      onClose={onClose}
    />
  );
};
