import {createMessages} from '../i18n/createMessages';
import {intl} from '../i18n/intl';
import type {WidgetEntry} from '../services/widgetStore';
import {type CruiseDates, getCountdown} from './countdown';
import {createCruiseUrl, CRUISES_URL} from './cruiseLinks';
import {formatDate} from './dateFormat';

type WidgetContent = Omit<WidgetEntry, 'validFrom' | 'timeZone'>;

export interface WidgetCruise extends CruiseDates {
  id: string;
  shipName: string;
  /** The embark port's zone, or null to count in the device's. */
  timeZone: string | null;
}

const messages = createMessages('widget', {
  appName: 'Wakeline',
  beforeEyebrow: 'Sails in',
  unit: '{days, plural, one {day} other {days}}',
  caption: '{unit} to go',
  todayEyebrow: 'Sails',
  today: 'Today!',
  duringEyebrow: 'On board',
  during: 'Day {dayNumber} of {dayCount}',
  returnDate: 'Back {date}',
  afterEyebrow: 'Ashore',
  after: 'Welcome home',
  empty: 'Plan your next cruise',
  outdated: 'Open Wakeline to update',
});

const {formatMessage} = intl;

const BLANK_CONTENT: WidgetContent = {
  eyebrow: '',
  figure: '',
  unit: '',
  caption: '',
  message: '',
  title: '',
  detail: '',
  url: CRUISES_URL,
};

/** What the widget shows when it has no cruise, or has outlived its timeline. */
export const describeNotice = (
  notice: 'empty' | 'outdated',
): WidgetContent => ({
  ...BLANK_CONTENT,
  eyebrow: formatMessage(messages.appName),
  message: formatMessage(messages[notice]),
});

/** Returns a function that gives the widget's content on a date in the cruise's time zone. */
export const createCruiseDescriber = (
  cruise: WidgetCruise,
): ((date: string) => WidgetContent) => {
  const content = {
    ...BLANK_CONTENT,
    title: cruise.shipName,
    caption: cruise.shipName,
    detail: formatDate(cruise.departDate, 'dayMonth'),
    url: createCruiseUrl(cruise.id),
  };
  const returnDetail = formatMessage(messages.returnDate, {
    date: formatDate(cruise.returnDate, 'dayMonth'),
  });

  return date => {
    const countdown = getCountdown(cruise, date);
    switch (countdown.phase) {
      case 'before': {
        const unit = formatMessage(messages.unit, countdown);
        return {
          ...content,
          eyebrow: formatMessage(messages.beforeEyebrow),
          figure: String(countdown.days),
          unit,
          caption: formatMessage(messages.caption, {unit}),
        };
      }
      case 'today':
        return {
          ...content,
          eyebrow: formatMessage(messages.todayEyebrow),
          message: formatMessage(messages.today),
        };
      case 'during':
        return {
          ...content,
          eyebrow: formatMessage(messages.duringEyebrow),
          message: formatMessage(messages.during, countdown),
          detail: returnDetail,
        };
      case 'after':
        return {
          ...content,
          eyebrow: formatMessage(messages.afterEyebrow),
          message: formatMessage(messages.after),
          detail: returnDetail,
        };
    }
  };
};
