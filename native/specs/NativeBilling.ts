import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** One way to buy a product that the store account is eligible for. */
export type StoreOffer = {
  productId: string;
  /** Identifies the offer on Google Play. Empty on the App Store. */
  offerToken: string;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  priceMicros: number;
  /** ISO 8601 duration of the free trial, such as `P1W`. */
  trialPeriod?: string;
};

/** A subscription that the store lists as owned or awaiting payment. */
export type StorePurchase = {
  productId: string;
  purchasedAtMs: number;
  isPending: boolean;
  /** App Store only. */
  expiresAtMs?: number;
  /** App Store only. */
  isTrial?: boolean;
  /** Google Play only: the purchase token, until the purchase is acknowledged. */
  unacknowledgedToken?: string;
};

export interface Spec extends TurboModule {
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Reads the store's on-device cache, so it can resolve while offline. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Resolves with `purchased`, `pending` or `cancelled`. */
  purchase(productId: string, offerToken: string): Promise<string>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Refreshes the on-device cache. The App Store may ask for a sign-in. */
  syncPurchases(): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
