import {INACTIVE_ENTITLEMENT} from '../services/billing';
import {storeBilling} from './billing';
import NativeBilling, {
  type StoreOffer,
  type StorePurchase,
} from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  purchase: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  onPurchasesChanged: jest.fn(),
}));

const nativeModule = jest.mocked(NativeBilling);
const NOW = new Date('2027-06-20T12:00:00Z');

const baseOffer: StoreOffer = {
  productId: 'app.wakeline.yearly',
  offerToken: 'base',
  displayPrice: '29,99 €',
  priceMicros: 29_990_000,
};
const trialOffer = {...baseOffer, offerToken: 'trial', trialPeriod: 'P1W'};
const playPurchase: StorePurchase = {
  productId: 'app.wakeline.weekly',
  purchasedAtMs: Date.parse('2027-06-01T12:00:00Z'),
  isPending: false,
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({now: NOW});
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getPlans', () => {
  test("returns the store's price and the trial that the account is eligible for", async () => {
    nativeModule.getOffers.mockResolvedValue([baseOffer, trialOffer]);
    expect(await storeBilling.getPlans()).toEqual([
      {
        id: 'yearly',
        displayPrice: '29,99 €',
        priceMicros: 29_990_000,
        trial: {count: 7, unit: 'day'},
      },
    ]);
  });

  test('returns no trial for an ineligible account', async () => {
    nativeModule.getOffers.mockResolvedValue([baseOffer]);
    expect(await storeBilling.getPlans()).toMatchObject([{trial: null}]);
  });

  test('rejects when the store knows neither product', async () => {
    nativeModule.getOffers.mockResolvedValue([]);
    await expect(storeBilling.getPlans()).rejects.toThrow('no offer');
  });
});

describe('purchase', () => {
  beforeEach(() => {
    nativeModule.getOffers.mockResolvedValue([baseOffer, trialOffer]);
  });

  test('buys the trial offer when there is one', async () => {
    await storeBilling.purchase('yearly');
    expect(nativeModule.purchase).toHaveBeenCalledWith(
      'app.wakeline.yearly',
      'trial',
    );
  });

  test.each(['purchased', 'pending', 'cancelled'])(
    'reports a %s result',
    async result => {
      nativeModule.purchase.mockResolvedValue(result);
      expect(await storeBilling.purchase('yearly')).toBe(result);
    },
  );

  test('rejects a plan that the store does not offer', async () => {
    await expect(storeBilling.purchase('weekly')).rejects.toThrow(
      'app.wakeline.weekly',
    );
  });
});

describe('getEntitlement', () => {
  const getEntitlementFor = (...purchases: StorePurchase[]) => {
    nativeModule.getPurchases.mockResolvedValue(purchases);
    return storeBilling.getEntitlement();
  };

  test('is inactive without a purchase', async () => {
    expect(await getEntitlementFor()).toEqual(INACTIVE_ENTITLEMENT);
  });

  test('is inactive while the payment is pending', async () => {
    expect(await getEntitlementFor({...playPurchase, isPending: true})).toEqual(
      INACTIVE_ENTITLEMENT,
    );
  });

  test("uses the App Store's expiry and trial state", async () => {
    const expiresAt = '2027-06-25T08:00:00.000Z';
    expect(
      await getEntitlementFor({
        ...playPurchase,
        expiresAtMs: Date.parse(expiresAt),
        isTrial: true,
      }),
    ).toEqual({
      active: true,
      plan: 'weekly',
      inTrial: true,
      expiresAt,
    });
  });

  test("stays active during the App Store's billing grace period", async () => {
    expect(
      await getEntitlementFor({
        ...playPurchase,
        expiresAtMs: Date.parse('2027-06-10'),
      }),
    ).toMatchObject({
      active: true,
      expiresAt: NOW.toISOString(),
    });
  });

  test('expires at the next renewal when Google Play gives no expiry', async () => {
    expect(await getEntitlementFor(playPurchase)).toMatchObject({
      active: true,
      expiresAt: '2027-06-22T12:00:00.000Z',
    });
  });

  test('acknowledges only paid, unacknowledged purchases', async () => {
    await getEntitlementFor(
      playPurchase,
      {...playPurchase, unacknowledgedToken: 'paid'},
      {...playPurchase, unacknowledgedToken: 'unpaid', isPending: true},
    );
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  test('is active although the acknowledgement fails', async () => {
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('offline'));
    expect(
      await getEntitlementFor({...playPurchase, unacknowledgedToken: 'paid'}),
    ).toMatchObject({active: true});
  });
});

test('restore reads the purchases after synchronising them', async () => {
  nativeModule.syncPurchases.mockImplementation(async () => {
    nativeModule.getPurchases.mockResolvedValue([playPurchase]);
  });
  expect(await storeBilling.restore()).toMatchObject({active: true});
});

test("subscribe reports the store's transaction updates", () => {
  const onChange = jest.fn();
  storeBilling.subscribe(onChange);
  nativeModule.onPurchasesChanged.mock.calls[0]?.[0]();
  expect(onChange).toHaveBeenCalledTimes(1);
});
