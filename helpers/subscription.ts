import {addDays} from 'date-fns/addDays';
import {addWeeks} from 'date-fns/addWeeks';
import {addYears} from 'date-fns/addYears';
import {isBefore} from 'date-fns/isBefore';
import {parseISO} from 'date-fns/parseISO';
import type {Entitlement, Plan, PlanId, TrialPeriod} from '../services/billing';

const OFFLINE_GRACE_DAYS = 3;
const WEEKS_PER_YEAR = 52;
const ADD_PERIODS = {weekly: addWeeks, yearly: addYears};

/** Whether a cached entitlement holds while the store cannot be reached. */
export const isValidOffline = (entitlement: Entitlement, now: Date): boolean =>
  entitlement.active &&
  (entitlement.expiresAt === null ||
    isBefore(
      now,
      addDays(parseISO(entitlement.expiresAt), OFFLINE_GRACE_DAYS),
    ));

/** Returns the first renewal after `now`. Google Play reports only the original purchase time. */
export const computeNextRenewal = (
  plan: PlanId,
  purchasedAt: Date,
  now: Date,
): Date => {
  let periodCount = 1;
  while (ADD_PERIODS[plan](purchasedAt, periodCount) <= now) {
    periodCount += 1;
  }
  return ADD_PERIODS[plan](purchasedAt, periodCount);
};

/** Parses a store's single-unit ISO 8601 duration, such as `P1W`. Weeks become days. */
export const parseTrialPeriod = (duration: string): TrialPeriod | null => {
  const [, digits, unit] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const count = Number(digits);
  switch (unit) {
    case 'D':
      return {count, unit: 'day'};
    case 'W':
      return {count: count * 7, unit: 'day'};
    case 'M':
      return {count, unit: 'month'};
    case 'Y':
      return {count, unit: 'year'};
    default:
      return null;
  }
};

/** Returns the yearly plan's saving over 52 weekly payments, rounded down, or null if there is none. */
export const computeYearlySavingPercent = (plans: Plan[]): number | null => {
  const yearly = plans.find(plan => plan.id === 'yearly');
  const weekly = plans.find(plan => plan.id === 'weekly');
  if (!yearly || !weekly) {
    return null;
  }
  const priceRatio = yearly.priceMicros / (weekly.priceMicros * WEEKS_PER_YEAR);
  const savingPercent = Math.floor(100 * (1 - priceRatio));
  return savingPercent > 0 ? savingPercent : null;
};
