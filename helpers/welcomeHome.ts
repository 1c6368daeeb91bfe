import {addDays} from 'date-fns/addDays';
import {isSameDay} from 'date-fns/isSameDay';
import {parseISO} from 'date-fns/parseISO';
import {setHours} from 'date-fns/setHours';

const DELIVERY_HOUR = 10;

/** Android allows 50 scheduled notifications for each app, and iOS 64. */
export const MAX_SCHEDULED_COUNT = 45;

interface WelcomeCruise {
  id: string;
  returnDate: string;
  welcomeSent: boolean;
}

/** A notification that this phone has handed to the operating system. */
export interface ScheduledWelcome {
  returnDate: string;
  atMs: number;
}

export type WelcomeSchedule = Record<string, ScheduledWelcome>;

interface WelcomePlan<Cruise> {
  /** Notifications to schedule, soonest first. Those whose `at` has passed are delivered at once. */
  notifications: {cruise: Cruise; at: Date}[];
  /** Cruises whose notification has been delivered, or whose delivery time has passed. */
  sentIds: string[];
  /** Cruises whose scheduled notification must not be delivered. */
  cancelledIds: string[];
}

/** Returns 10:00 in the device's time zone on the day after `returnDate`. */
const getWelcomeTime = (returnDate: string): Date =>
  setHours(addDays(parseISO(returnDate), 1), DELIVERY_HOUR);

export const planWelcomeHome = <Cruise extends WelcomeCruise>({
  cruises,
  schedule,
  isEnabled,
  now,
}: {
  cruises: Cruise[];
  schedule: WelcomeSchedule;
  isEnabled: boolean;
  now: Date;
}): WelcomePlan<Cruise> => {
  // Compares the recorded instant, which differs from 10:00 after a time-zone change.
  const isDelivered = ({id, returnDate}: Cruise) =>
    schedule[id]?.returnDate === returnDate &&
    schedule[id].atMs <= now.getTime();

  const unsent = cruises
    .filter(cruise => !cruise.welcomeSent)
    .map(cruise => ({cruise, at: getWelcomeTime(cruise.returnDate)}))
    .sort((first, second) => first.at.getTime() - second.at.getTime());
  const notifications = unsent
    .filter(({cruise}) => isEnabled && !isDelivered(cruise))
    .filter(({at}) => at > now || isSameDay(at, now))
    .slice(0, MAX_SCHEDULED_COUNT);
  const retainedIds = [
    ...notifications.map(({cruise}) => cruise.id),
    ...cruises.filter(isDelivered).map(cruise => cruise.id),
  ];

  return {
    notifications,
    sentIds: unsent
      // With notifications off, marking a cruise would cancel a linked phone's notification.
      .filter(({cruise, at}) => (isEnabled && at <= now) || isDelivered(cruise))
      .map(({cruise}) => cruise.id),
    cancelledIds: Object.keys(schedule).filter(id => !retainedIds.includes(id)),
  };
};
