import {
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  type Plan,
} from '../services/billing';
import {
  computeNextRenewal,
  computeYearlySavingPercent,
  isValidOffline,
  parseTrialPeriod,
} from './subscription';

describe('isValidOffline', () => {
  const entitlement: Entitlement = {
    active: true,
    plan: 'weekly',
    inTrial: false,
    expiresAt: '2027-06-10T12:00:00Z',
  };

  test('holds until 3 days after expiresAt', () => {
    expect(isValidOffline(entitlement, new Date('2027-06-13T11:59:59Z'))).toBe(
      true,
    );
  });

  test('ends 3 days after expiresAt', () => {
    expect(isValidOffline(entitlement, new Date('2027-06-13T12:00:00Z'))).toBe(
      false,
    );
  });

  test('holds for an active entitlement without an expiry', () => {
    expect(isValidOffline({...entitlement, expiresAt: null}, new Date())).toBe(
      true,
    );
  });

  test('does not hold for an inactive entitlement', () => {
    expect(isValidOffline(INACTIVE_ENTITLEMENT, new Date())).toBe(false);
  });
});

describe('computeNextRenewal', () => {
  test.each([
    ['weekly', '2027-06-01T12:00', '2027-06-01T12:00', '2027-06-08T12:00'],
    ['weekly', '2027-06-01T12:00', '2027-06-20T12:00', '2027-06-22T12:00'],
    ['weekly', '2027-06-01T12:00', '2027-06-08T12:00', '2027-06-15T12:00'],
    ['yearly', '2024-02-29T12:00', '2027-06-01T12:00', '2028-02-29T12:00'],
  ] as const)(
    '%s, purchased %s, at %s renews %s',
    (plan, purchasedAt, now, expected) => {
      expect(
        computeNextRenewal(plan, new Date(purchasedAt), new Date(now)),
      ).toEqual(new Date(expected));
    },
  );
});

test.each([
  ['P3D', {count: 3, unit: 'day'}],
  ['P2W', {count: 14, unit: 'day'}],
  ['P1M', {count: 1, unit: 'month'}],
  ['P1Y', {count: 1, unit: 'year'}],
  ['one week', null],
])('parseTrialPeriod(%s) is %j', (duration, expected) => {
  expect(parseTrialPeriod(duration)).toEqual(expected);
});

describe('computeYearlySavingPercent', () => {
  const createPlan = (id: Plan['id'], price: number): Plan => ({
    id,
    displayPrice: `$${price}`,
    priceMicros: price * 1e6,
    trial: null,
  });

  test('rounds down, so that the saving is never overstated', () => {
    expect(
      computeYearlySavingPercent([
        createPlan('yearly', 29.99),
        createPlan('weekly', 2.99),
      ]),
    ).toBe(80);
  });

  test('is null when the yearly plan is not cheaper', () => {
    expect(
      computeYearlySavingPercent([
        createPlan('yearly', 52),
        createPlan('weekly', 1),
      ]),
    ).toBeNull();
  });

  test('is null without a weekly plan', () => {
    expect(computeYearlySavingPercent([createPlan('yearly', 30)])).toBeNull();
  });
});
