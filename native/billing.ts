import {computeNextRenewal, parseTrialPeriod} from '../helpers/subscription';
import {
  type Billing,
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  type Plan,
  PLAN_IDS,
  type PlanId,
  type PurchaseResult,
} from '../services/billing';
import NativeBilling, {
  type StoreOffer,
  type StorePurchase,
} from './specs/NativeBilling';

/** The same identifiers in App Store Connect and the Play Console. */
const PRODUCT_IDS: Record<PlanId, string> = {
  weekly: 'app.wakeline.weekly',
  yearly: 'app.wakeline.yearly',
};

/** Google Play lists a product's base plan and its trial as separate offers. */
const selectOffer = (offers: StoreOffer[], plan: PlanId) => {
  const planOffers = offers.filter(
    offer => offer.productId === PRODUCT_IDS[plan],
  );
  return planOffers.find(offer => offer.trialPeriod) ?? planOffers[0];
};

const createPlan = (id: PlanId, offer: StoreOffer): Plan => ({
  id,
  displayPrice: offer.displayPrice,
  priceMicros: offer.priceMicros,
  trial: offer.trialPeriod ? parseTrialPeriod(offer.trialPeriod) : null,
});

const createEntitlement = (
  plan: PlanId,
  purchase: StorePurchase,
): Entitlement => {
  const now = new Date();
  // The App Store keeps listing an expired purchase during its billing grace period.
  const expiresAt =
    purchase.expiresAtMs === undefined
      ? computeNextRenewal(plan, new Date(purchase.purchasedAtMs), now)
      : new Date(Math.max(purchase.expiresAtMs, now.getTime()));
  return {
    active: true,
    plan,
    inTrial: purchase.isTrial ?? false,
    expiresAt: expiresAt.toISOString(),
  };
};

/**
 * Google Play refunds a purchase that is not acknowledged within 3 days. A
 * failure does not withhold access: the next entitlement check tries again.
 */
const acknowledgePurchases = (purchases: StorePurchase[]) =>
  Promise.allSettled(
    purchases
      .flatMap(purchase => purchase.unacknowledgedToken ?? [])
      .map(token => NativeBilling.acknowledgePurchase(token)),
  );

const getEntitlement = async (): Promise<Entitlement> => {
  const purchases = await NativeBilling.getPurchases();
  const paidPurchases = purchases.filter(purchase => !purchase.isPending);
  acknowledgePurchases(paidPurchases);

  for (const plan of PLAN_IDS) {
    const purchase = paidPurchases.find(
      ({productId}) => productId === PRODUCT_IDS[plan],
    );
    if (purchase) {
      return createEntitlement(plan, purchase);
    }
  }
  return INACTIVE_ENTITLEMENT;
};

export const storeBilling: Billing = {
  getPlans: async () => {
    const productIds = Object.values(PRODUCT_IDS);
    const offers = await NativeBilling.getOffers(productIds);
    const plans = PLAN_IDS.flatMap(id => {
      const offer = selectOffer(offers, id);
      return offer ? [createPlan(id, offer)] : [];
    });
    if (plans.length === 0) {
      throw new Error(`The store has no offer for ${productIds.join(', ')}`);
    }
    return plans;
  },

  purchase: async plan => {
    const productId = PRODUCT_IDS[plan];
    const offer = selectOffer(await NativeBilling.getOffers([productId]), plan);
    if (!offer) {
      throw new Error(`The store has no offer for ${productId}`);
    }
    const result = await NativeBilling.purchase(productId, offer.offerToken);
    return result as PurchaseResult;
  },

  restore: async () => {
    await NativeBilling.syncPurchases();
    return getEntitlement();
  },

  getEntitlement,

  showManageSubscription: () => NativeBilling.showManageSubscriptions(),

  subscribe: onChange => {
    const subscription = NativeBilling.onPurchasesChanged(onChange);
    return () => subscription.remove();
  },
};
