import {computeNextRenewal} from '../../helpers/subscription';
import {
  type Billing,
  type Entitlement,
  INACTIVE_ENTITLEMENT,
  type Plan,
  type PlanId,
  type PurchaseResult,
} from '../../services/billing';

export const PLANS_WITH_TRIAL: Plan[] = [
  {
    id: 'yearly',
    displayPrice: '$29.99',
    priceMicros: 29_990_000,
    trial: {count: 7, unit: 'day'},
  },
  {id: 'weekly', displayPrice: '$2.99', priceMicros: 2_990_000, trial: null},
];

export const PLANS_WITHOUT_TRIAL = PLANS_WITH_TRIAL.map(plan => ({
  ...plan,
  trial: null,
}));

export const createActiveEntitlement = (
  plan: PlanId = 'yearly',
): Entitlement => ({
  active: true,
  plan,
  inTrial: false,
  expiresAt: computeNextRenewal(plan, new Date(), new Date()).toISOString(),
});

export interface FakeStoreState {
  entitlement: Entitlement;
  /** What `restore` finds when the on-device cache does not have it. */
  restorableEntitlement: Entitlement | null;
  plans: Plan[];
  purchaseResult: PurchaseResult | 'failed';
  /** When false, only `getEntitlement` resolves, as from the on-device cache. */
  isReachable: boolean;
}

/** A store whose account is subscribed unless `initialState` says otherwise. */
export const createFakeBilling = (
  initialState: Partial<FakeStoreState> = {},
) => {
  const state: FakeStoreState = {
    entitlement: createActiveEntitlement(),
    restorableEntitlement: null,
    plans: PLANS_WITH_TRIAL,
    purchaseResult: 'purchased',
    isReachable: true,
    ...initialState,
  };
  const listeners = new Set<() => void>();

  const assertReachable = () => {
    if (!state.isReachable) {
      throw new Error('The store is unreachable');
    }
  };

  const billing: Billing = {
    getPlans: async () => {
      assertReachable();
      return state.plans;
    },
    purchase: async planId => {
      assertReachable();
      if (state.purchaseResult === 'failed') {
        throw new Error('The payment was declined');
      }
      if (state.purchaseResult === 'purchased') {
        const inTrial = state.plans.some(
          ({id, trial}) => id === planId && trial,
        );
        state.entitlement = {...createActiveEntitlement(planId), inTrial};
      }
      return state.purchaseResult;
    },
    restore: async () => {
      assertReachable();
      state.entitlement = state.restorableEntitlement ?? state.entitlement;
      return state.entitlement;
    },
    getEntitlement: async () => state.entitlement,
    showManageSubscription: async () => assertReachable(),
    subscribe: onChange => {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };

  return {
    ...billing,
    state,
    /** Changes the entitlement as a renewal, refund or approved purchase does. */
    emitTransaction: (entitlement: Entitlement) => {
      state.entitlement = entitlement;
      listeners.forEach(listener => listener());
    },
  };
};

export const createUnsubscribedBilling = (
  initialState: Partial<FakeStoreState> = {},
) => createFakeBilling({entitlement: INACTIVE_ENTITLEMENT, ...initialState});
