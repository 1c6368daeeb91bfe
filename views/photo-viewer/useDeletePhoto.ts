import {useIntl} from 'react-intl';
import {commonMessages} from '../../components/messages';
import {useServices} from '../../services/useServices';
import {useAppDispatch} from '../../store/hooks';
import {deletePhoto, type Photo} from '../../store/photos';
import {messages} from './messages';

/** Asks first and offers no Undo, because the files are deleted at once. */
export const useDeletePhoto = () => {
  const {formatMessage} = useIntl();
  const {dialogs} = useServices();
  const dispatch = useAppDispatch();
  return async (photo: Photo): Promise<void> => {
    const choice = await dialogs.showDialog({
      title: formatMessage(messages.deleteTitle),
      message: formatMessage(messages.deleteBody),
      buttons: [
        {
          choice: 'cancel',
          label: formatMessage(commonMessages.cancel),
          style: 'cancel',
        },
        {
          choice: 'delete',
          label: formatMessage(commonMessages.delete),
          style: 'destructive',
        },
      ],
    });
    if (choice === 'delete') {
      dispatch(deletePhoto(photo));
    }
  };
};
