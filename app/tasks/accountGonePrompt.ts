import {createMessages} from '../../i18n/createMessages';
import {intl} from '../../i18n/intl';
import {eraseLocalData, keepLocalData} from '../../store/account';
import {selectHasUserData} from '../../store/hasUserData';
import {subscribeToSelector} from '../../store/listeners';
import {selectIsAccountGone} from '../../store/sync/syncStatus';
import type {BackgroundTask} from '../context';

const messages = createMessages('accountGone', {
  title: 'Your data was deleted from the server',
  body: 'This usually happens on a linked device. This phone still has its own copy. If you keep it, it’s backed up again, and you’ll need a new recovery code.',
  erase: 'Erase it',
  keep: 'Keep it',
});

/** Asks whether to keep the local data, if there is any, when the account is gone. Dismissing the dialog keeps it. */
export const startAccountGonePrompt: BackgroundTask = ({store, services}) => {
  // Once per launch, or a server that refuses every token would cause a loop of new accounts.
  let canReplaceSilently = true;
  return subscribeToSelector(
    store,
    selectIsAccountGone,
    async isAccountGone => {
      if (!isAccountGone) {
        return;
      }
      if (canReplaceSilently && !selectHasUserData(store.getState())) {
        canReplaceSilently = false;
        await store.dispatch(keepLocalData());
        return;
      }
      const choice = await services.dialogs.showDialog({
        title: intl.formatMessage(messages.title),
        message: intl.formatMessage(messages.body),
        buttons: [
          {
            choice: 'erase',
            label: intl.formatMessage(messages.erase),
            style: 'destructive',
          },
          {choice: 'keep', label: intl.formatMessage(messages.keep)},
        ],
      });
      await store.dispatch(
        choice === 'erase' ? eraseLocalData() : keepLocalData(),
      );
    },
  );
};
