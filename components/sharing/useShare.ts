import {useIntl} from 'react-intl';
import type {Sharing} from '../../services/sharing';
import {useServices} from '../../services/useServices';
import {showToast} from '../toast/toast';
import {sharingMessages} from './messages';

/** Returns a function that runs a share action, and tells the user if it fails. */
export const useShare = () => {
  const {formatMessage} = useIntl();
  const {sharing} = useServices();
  return async (share: (service: Sharing) => Promise<void>): Promise<void> => {
    try {
      await share(sharing);
    } catch {
      showToast({text: formatMessage(sharingMessages.failed)});
    }
  };
};
