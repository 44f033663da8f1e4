export const LOCAL_STORE_NAME = 'local';
export const LOCAL_STORE_PATH = '/dev/store/purchases';

export const LOCAL_OFFERS = [
  { productId: 'monthly', displayPrice: '$9.99', priceMicros: 9_990_000, period: 'P1M', monthCount: 1 },
  { productId: 'yearly', displayPrice: '$59.99', priceMicros: 59_990_000, period: 'P1Y', monthCount: 12 },
];

export type LocalPurchaseState = 'pending' | 'active' | 'cancelled' | 'expired';

export interface LocalPurchase {
  id: string;
  /** The Glowstep account for which the purchase was made. */
  accountId: string;
  productId: string;
  state: LocalPurchaseState;
  isFinished: boolean;
}

export type LocalOrder = Pick<LocalPurchase, 'accountId' | 'productId' | 'state'>;
export type LocalPurchaseUpdate = Partial<Pick<LocalPurchase, 'state' | 'isFinished'>>;
