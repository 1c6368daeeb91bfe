import {useIntl} from 'react-intl';
import type {Dialog} from '../services/dialogs';
import {useServices} from '../services/useServices';
import {commonMessages} from './messages';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

/** Native dialogs whose first button cancels. */
export const useDialogs = () => {
  const {formatMessage} = useIntl();
  const {dialogs} = useServices();

  /** Resolves with the pressed button's `choice`, or null when cancelled or dismissed. */
  const requestChoice = async <Choice extends string>(
    dialog: Dialog<Choice>,
  ): Promise<Choice | null> => {
    const label = formatMessage(commonMessages.cancel);
    const choice = await dialogs.showDialog<Choice | 'cancel'>({
      ...dialog,
      buttons: [{choice: 'cancel', label, style: 'cancel'}, ...dialog.buttons],
    });
    return choice === 'cancel' ? null : choice;
  };

  const requestConfirmation = async ({
    confirmLabel,
    isDestructive = false,
    ...texts
  }: Confirmation): Promise<boolean> => {
    const style = isDestructive ? 'destructive' : undefined;
    const choice = await requestChoice({
      ...texts,
      buttons: [{choice: 'confirm', label: confirmLabel, style}],
    });
    return choice === 'confirm';
  };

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

  return {requestChoice, requestConfirmation, confirmDiscard};
};
