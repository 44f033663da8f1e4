export interface SubscriptionReference {
  /** Apple's original transaction id or Google's purchase token. */
  externalId: string;
  /** True for Apple's sandbox and for Google's licence testers. */
  isTestPurchase: boolean;
}

/** A subscription as its store reports it now. */
export interface StoreSubscription extends SubscriptionReference {
  /** The user id that the app attached to the purchase. Purchases made outside the app have none. */
  accountId: string | null;
  productId: string;
  isActive: boolean;
  expiresAt: Date | null;
  willRenew: boolean;
  needsAcknowledgement: boolean;
  /** The `externalId` of the subscription that this paid one replaced. */
  replacedExternalId: string | null;
}

/** The lookups resolve to null for a purchase that the store rejects, and reject when it cannot answer. */
export interface Store {
  productIds: string[];
  managementUrl: string | null;
  verifyPurchase(proof: string): Promise<StoreSubscription | null>;
  fetchSubscription(reference: SubscriptionReference): Promise<StoreSubscription | null>;
  acknowledgePurchase?(subscription: StoreSubscription): Promise<void>;
}
