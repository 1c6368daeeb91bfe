import type {Billing} from '../../services/billing';
import {
  createFakeBilling,
  createUnsubscribedBilling,
  PLANS_WITHOUT_TRIAL,
} from '../../test/fakes/billing';

const SCENARIOS: Record<string, Billing> = {
  new: createUnsubscribedBilling(),
  ineligible: createUnsubscribedBilling({plans: PLANS_WITHOUT_TRIAL}),
  cancelled: createUnsubscribedBilling({purchaseResult: 'cancelled'}),
  pending: createUnsubscribedBilling({purchaseResult: 'pending'}),
  failed: createUnsubscribedBilling({purchaseResult: 'failed'}),
  unreachable: createUnsubscribedBilling({isReachable: false}),
  loading: {
    ...createUnsubscribedBilling(),
    getPlans: () => new Promise(() => {}),
  },
};

const scenarioName = new URLSearchParams(window.location.search).get('billing');

/** Subscribed, unless the page's `billing` query parameter names a Paywall scenario. */
export const previewBilling =
  SCENARIOS[scenarioName ?? ''] ?? createFakeBilling();
