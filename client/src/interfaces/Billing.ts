import type { AxiosInstance } from 'axios';
import type { Entitlement } from '@glowstep/core/contract/entitlement';

export interface BillingPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Plan {
  id: string;
  /** The price of one period, as the store formats it. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
  period: BillingPeriod;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** `unconfirmed`: the store took the payment, and the server has yet to verify it. */
  | { status: 'pending' | 'abandoned' | 'refused' | 'unconfirmed' };

/** The subscription of one account. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface BillingAccount {
  userId: string;
  api: AxiosInstance;
}

export interface BillingProvider {
  /** False in a browser, which can use a subscription but cannot buy one. */
  hasStore: boolean;
  connectAccount(account: BillingAccount): Billing;
  /** Reports changes outside a `purchase` call, such as an approval. Returns the unsubscribe function. */
  subscribeToPurchases(listener: () => void): () => void;
}
