import Trash from 'lucide-react-native/icons/trash';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {useNavigation} from '../../components/navigation/useNavigation';
import {useDialogs} from '../../components/useDialogs';
import type {DialogButton} from '../../services/dialogs';
import {selectCruiseChecklists} from '../../store/checklists';
import type {Cruise} from '../../store/cruises';
import {deleteCruise} from '../../store/deleteCruise';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';

type Choice = 'keepLists' | 'deleteLists';

/** Asks for confirmation and, if the cruise has checklists, whether to keep them. */
export const DeleteCruiseButton = ({cruise}: {cruise: Cruise}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {requestChoice} = useDialogs();
  const {closeScreen} = useNavigation();
  const listCount = useAppSelector(
    state => selectCruiseChecklists(state, cruise.id).length,
  );

  const confirmDeletion = async () => {
    const deleteButtons: DialogButton<Choice>[] =
      listCount > 0
        ? [
            {
              choice: 'keepLists',
              label: formatMessage(messages.deleteKeepingLists),
              style: 'destructive',
            },
            {
              choice: 'deleteLists',
              label: formatMessage(messages.deleteWithLists),
              style: 'destructive',
            },
          ]
        : // Keeps a list that arrives from another device while the dialog is open.
          [
            {
              choice: 'keepLists',
              label: formatMessage(commonMessages.delete),
              style: 'destructive',
            },
          ];
    const choice = await requestChoice({
      title: formatMessage(messages.deleteTitle, {shipName: cruise.shipName}),
      message: formatMessage(
        listCount > 0 ? messages.deleteWithListsBody : messages.deleteBody,
        {listCount},
      ),
      buttons: deleteButtons,
    });
    if (choice !== null) {
      dispatch(
        deleteCruise({id: cruise.id, keepLists: choice === 'keepLists'}),
      );
      await closeScreen();
    }
  };

  return (
    <Button
      variant="plain"
      color="danger"
      icon={Trash}
      label={formatMessage(messages.deleteCruise)}
      onPress={confirmDeletion}
    />
  );
};
