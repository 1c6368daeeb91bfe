import {useIntl} from 'react-intl';
import {commonMessages} from '../../components/messages';
import {useDialogs} from '../../components/useDialogs';
import {useAppDispatch} from '../../store/hooks';
import {deletePhoto, type Photo} from '../../store/photos';
import {messages} from './messages';

/** Asks first and offers no Undo, because the files are deleted at once. */
export const useDeletePhoto = () => {
  const {formatMessage} = useIntl();
  const {requestConfirmation} = useDialogs();
  const dispatch = useAppDispatch();
  return async (photo: Photo): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: formatMessage(messages.deleteTitle),
      message: formatMessage(messages.deleteBody),
      confirmLabel: formatMessage(commonMessages.delete),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deletePhoto(photo));
    }
  };
};
