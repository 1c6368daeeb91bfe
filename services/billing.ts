export const PLAN_IDS = ['yearly', 'weekly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'month' | 'year';
}

export interface Plan {
  id: PlanId;
  /** The recurring price, formatted by the store in the account's currency. */
  displayPrice: string;
  priceMicros: number;
  /** Null when the plan has no free trial or the account is not eligible. */
  trial: TrialPeriod | null;
}

export interface Entitlement {
  active: boolean;
  plan: PlanId | null;
  inTrial: boolean;
  expiresAt: string | null;
}

export const INACTIVE_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  inTrial: false,
  expiresAt: null,
};

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** The app stores' subscription billing. Each method rejects on a store error. */
export interface Billing {
  /** Requires a connection to the store. Resolves with at least one plan. */
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** May answer from the store's on-device cache, which misses renewals while offline. */
  getEntitlement(): Promise<Entitlement>;
  showManageSubscription(): Promise<void>;
  /** Reports renewals, refunds and approved purchases. Returns a function that unsubscribes. */
  subscribe(onChange: () => void): () => void;
}
