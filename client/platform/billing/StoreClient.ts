/** An App Store product, or a base plan of a Play product. */
export interface StoreOffer {
  productId: string;
  basePlanId?: string;
  displayPrice: string;
  priceMicros: number;
  /** An ISO 8601 duration, such as "P1M". */
  period: string;
}

export interface StorePurchase {
  id: string;
  /** What the server verifies: Apple's signed transaction or Google's purchase token. */
  proof: string;
  /** `unfinished`: paid, but not yet finished on iOS or acknowledged on Android. */
  state: 'pending' | 'unfinished' | 'finished';
}

type StoreResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  | { outcome: 'pending' | 'abandoned' | 'refused' | 'alreadyOwned' };

/** The device's store, as client/modules/store-billing exposes it. */
export interface StoreClient {
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  purchase(productId: string, basePlanId: string | null, accountId: string): Promise<StoreResult>;
  /** The store account's current and unfinished purchases. */
  getPurchases(): Promise<StorePurchase[]>;
  /** iOS only. On Android the server acknowledges the purchase. */
  finishPurchase?(purchaseId: string): Promise<void>;
  /** iOS only. Reloads the purchases. It may ask for credentials, so only Restore calls it. */
  syncPurchases?(): Promise<void>;
}
