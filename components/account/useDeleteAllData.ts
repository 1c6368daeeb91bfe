import {useState} from 'react';
import {useIntl} from 'react-intl';
import {hasErrorKind} from '../../api/errors';
import {useServices} from '../../services/useServices';
import {deleteAllData} from '../../store/account';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsConnected} from '../../store/lifecycle';
import {showToast} from '../toast/toast';
import {useDialogs} from '../useDialogs';
import {deletionMessages as messages} from './messages';

/** "Delete all my data": the confirmation, the request and its outcome. */
export const useDeleteAllData = () => {
  const {formatMessage} = useIntl();
  const {dialogs} = useServices();
  const {requestConfirmation} = useDialogs();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const [isDeleting, setIsDeleting] = useState(false);

  const showFailure = (isOffline: boolean) =>
    dialogs.showDialog({
      title: formatMessage(
        isOffline ? messages.offlineTitle : messages.failedTitle,
      ),
      message: formatMessage(
        isOffline ? messages.offlineBody : messages.failedBody,
      ),
      buttons: [{choice: 'ok', label: formatMessage(messages.ok)}],
    });

  const confirmDeletion = () =>
    requestConfirmation({
      title: formatMessage(messages.confirmTitle),
      message: formatMessage(messages.confirmBody),
      confirmLabel: formatMessage(messages.confirm),
      isDestructive: true,
    });

  const requestDeletion = async () => {
    if (!isConnected) {
      await showFailure(true);
      return;
    }
    if (!(await confirmDeletion())) {
      return;
    }
    setIsDeleting(true);
    try {
      await dispatch(deleteAllData());
      showToast({text: formatMessage(messages.deleted)});
    } catch (error) {
      showFailure(hasErrorKind(error, 'unreachable'));
    } finally {
      setIsDeleting(false);
    }
  };

  return {
    label: formatMessage(isDeleting ? messages.deleting : messages.action),
    isDeleting,
    requestDeletion,
  };
};
