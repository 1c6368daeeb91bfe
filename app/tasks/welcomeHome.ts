import {createCruiseUrl} from '../../helpers/cruiseLinks';
import {createJobQueue} from '../../helpers/jobQueue';
import {planWelcomeHome} from '../../helpers/welcomeHome';
import {createMessages} from '../../i18n/createMessages';
import {intl} from '../../i18n/intl';
import {markWelcomeSent, selectCruises} from '../../store/cruises';
import {appForegrounded} from '../../store/lifecycle';
import {addAppListener} from '../../store/listeners';
import {requestPushPermission} from '../../store/requestPushPermission';
import {selectPushEnabled} from '../../store/settings';
import {userDataErased} from '../../store/userData';
import {
  selectWelcomeSchedule,
  setWelcomeSchedule,
} from '../../store/welcomeHome';
import type {AppContext, BackgroundTask} from '../context';

const messages = createMessages('welcomeHome', {
  title: 'Welcome home',
  body: 'How was {shipName}? Add your memories while they’re fresh.',
});

const updateNotifications = async ({
  store,
  services: {pushSender},
}: AppContext) => {
  const hasCruises = selectCruises(store.getState()).length > 0;
  if (hasCruises && selectPushEnabled(store.getState())) {
    await store.dispatch(requestPushPermission());
  }

  const state = store.getState();
  const {notifications, sentIds, cancelledIds} = planWelcomeHome({
    cruises: selectCruises(state),
    schedule: selectWelcomeSchedule(state),
    isEnabled: selectPushEnabled(state),
    now: new Date(),
  });

  // Recorded before the next await, so that a concurrent edit of the dates is not marked as sent.
  const scheduleEntries = notifications.map(({cruise, at}) => [
    cruise.id,
    {returnDate: cruise.returnDate, atMs: at.getTime()},
  ]);
  store.dispatch(setWelcomeSchedule(Object.fromEntries(scheduleEntries)));
  sentIds.forEach(cruiseId => store.dispatch(markWelcomeSent(cruiseId)));

  for (const cruiseId of cancelledIds) {
    await pushSender.cancel(cruiseId);
  }
  for (const {cruise, at} of notifications) {
    await pushSender.schedule(cruise.id, at, {
      title: intl.formatMessage(messages.title),
      body: intl.formatMessage(messages.body, {shipName: cruise.shipName}),
      url: createCruiseUrl(cruise.id),
    });
  }
};

/** Keeps one welcome-home notification scheduled for each cruise that has not had one. */
export const startWelcomeHome: BackgroundTask = context => {
  const enqueueJob = createJobQueue();
  enqueueJob(() => updateNotifications(context));
  return context.store.dispatch(
    addAppListener({
      predicate: (action, state, previousState) =>
        appForegrounded.match(action) ||
        userDataErased.match(action) ||
        selectCruises(state) !== selectCruises(previousState) ||
        selectPushEnabled(state) !== selectPushEnabled(previousState),
      effect: action => {
        enqueueJob(() =>
          userDataErased.match(action)
            ? context.services.pushSender.cancelAll()
            : updateNotifications(context),
        );
      },
    }),
  );
};
