import { createAccountBilling } from '../../../client/platform/billing/accountBilling';
import type { StoreClient, StorePurchase } from '../../../client/platform/billing/StoreClient';
import type { BillingProvider } from '../../../client/src/interfaces/Billing';
import { LOCAL_OFFERS, LOCAL_STORE_NAME, type LocalPurchase } from '../../stores/localStoreContract';
import { createDevSetting } from '../devSetting';
import { createLocalStoreApi } from './localStoreApi';

export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'abandoned', 'refused'] as const;

export const purchaseOutcomeSetting = createDevSetting<(typeof PURCHASE_OUTCOMES)[number]>(
  'purchaseOutcome',
  'purchased',
);

const listeners = new Set<() => void>();

export function notifyPurchaseListeners(): void {
  for (const listener of listeners) listener();
}

function toStorePurchase({ id, state, isFinished }: LocalPurchase): StorePurchase {
  if (state === 'pending') return { id, proof: id, state };
  return { id, proof: id, state: isFinished ? 'finished' : 'unfinished' };
}

/** Each Glowstep account has a store account of its own, so that test logins don't share purchases. */
function createLocalStoreClient(apiOrigin: string, userId: string): StoreClient {
  const storeApi = createLocalStoreApi(apiOrigin);
  return {
    getOffers: (productIds) =>
      Promise.resolve(LOCAL_OFFERS.filter(({ productId }) => productIds.includes(productId))),
    async purchase(productId, _basePlanId, accountId) {
      const outcome = purchaseOutcomeSetting.get();
      if (outcome === 'pending') await storeApi.createPurchase({ accountId, productId, state: 'pending' });
      if (outcome !== 'purchased') return { outcome };
      const purchase = await storeApi.createPurchase({ accountId, productId, state: 'active' });
      return { outcome, purchase: toStorePurchase(purchase) };
    },
    async getPurchases() {
      const purchases = await storeApi.getPurchases(userId);
      return purchases.filter(({ state }) => state !== 'expired').map(toStorePurchase);
    },
    async finishPurchase(purchaseId) {
      await storeApi.updatePurchase(purchaseId, { isFinished: true });
    },
  };
}

/** The phones' billing logic over the dev server's store. */
export function createLocalBilling(apiOrigin: string): BillingProvider {
  return {
    hasStore: true,
    connectAccount: (account) =>
      createAccountBilling(LOCAL_STORE_NAME, createLocalStoreClient(apiOrigin, account.userId), account),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
