import {useIntl} from 'react-intl';
import {useServices} from '../../services/useServices';
import {commonMessages} from '../messages';
import {useBackInterceptor} from './useBackInterceptor';
import {useNavigation} from './useNavigation';

/** Asks before an edited form closes. Returns the handler for a Cancel button. */
export const useDiscardGuard = (hasChanges: boolean): (() => Promise<void>) => {
  const {formatMessage} = useIntl();
  const {dialogs} = useServices();
  const {closeScreen} = useNavigation();

  const confirmDiscard = async (): Promise<boolean> => {
    const choice = await dialogs.showDialog({
      title: formatMessage(commonMessages.discardTitle),
      buttons: [
        {
          choice: 'keep',
          label: formatMessage(commonMessages.keepEditing),
          style: 'cancel',
        },
        {
          choice: 'discard',
          label: formatMessage(commonMessages.discard),
          style: 'destructive',
        },
      ],
    });
    return choice === 'discard';
  };

  const requestClose = async () => {
    if (!hasChanges || (await confirmDiscard())) {
      await closeScreen();
    }
  };
  useBackInterceptor(hasChanges, requestClose);
  return requestClose;
};
