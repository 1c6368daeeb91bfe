import {showToast} from '../../components/toast/toast';
import {createMessages} from '../../i18n/createMessages';
import {intl} from '../../i18n/intl';
import {appBackgrounded} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {flushStore} from '../../store/persistence/flushStore';
import {saveFailed} from '../../store/persistence/persistUserData';
import type {BackgroundTask} from '../context';

const messages = createMessages('persistence', {
  saveFailed:
    'Couldn’t save on this phone. Free up some storage, and stay online until your changes sync.',
});

/** redux-persist writes from a timer, and timers stop in the background. */
export const startBackgroundFlush: BackgroundTask = ({store}) =>
  store.dispatch(
    addAppListener({
      actionCreator: appBackgrounded,
      effect: () => store.dispatch(flushStore()),
    }),
  );

export const startSaveFailureNotice: BackgroundTask = ({store}) =>
  store.dispatch(
    addAppListener({
      actionCreator: saveFailed,
      effect: () => showToast({text: intl.formatMessage(messages.saveFailed)}),
    }),
  );
