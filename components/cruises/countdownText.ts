import type {IntlShape} from 'react-intl';
import {
  countNights,
  type Countdown,
  type CruiseDates,
} from '../../helpers/countdown';
import {countdownMessages, cruiseMessages} from './messages';

/** Returns "30 days", "Today!", "Day 2 of 8" or "Welcome home". */
export const formatCountdown = (
  intl: IntlShape,
  countdown: Countdown,
): string =>
  intl.formatMessage(countdownMessages[countdown.phase], {
    ...countdown,
    unit: (chunks: string[]) => chunks.join(''),
  });

export const formatNights = (intl: IntlShape, cruise: CruiseDates): string =>
  intl.formatMessage(cruiseMessages.nights, {count: countNights(cruise)});
