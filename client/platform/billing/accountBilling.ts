import type { Entitlement } from '@glowstep/core/contract/entitlement';
import type { Billing, BillingAccount, PurchaseResult } from '../../src/interfaces/Billing';
import { getApiError } from '../../src/services/apiErrors';
import { fetchEntitlement, fetchProductIds, postPurchase } from './billingApi';
import { createPlan, getPlanId } from './plans';
import type { StoreClient, StoreOffer, StorePurchase } from './StoreClient';

type PurchaseState = StorePurchase['state'];

/** `storeName` selects the server's verifier for the purchases of `store`. */
export function createAccountBilling(
  storeName: string,
  store: StoreClient,
  { userId, api }: BillingAccount,
): Billing {
  async function getOffers(): Promise<StoreOffer[]> {
    const productIds = await fetchProductIds(api, storeName);
    return productIds.length > 0 ? store.getOffers(productIds) : [];
  }

  /** Finishes only after the server has stored the purchase, so the store keeps reporting it until then. */
  async function submitPurchase(
    { id, proof, state }: StorePurchase,
    { isRestore }: { isRestore: boolean },
  ): Promise<Entitlement> {
    const entitlement = await postPurchase(api, storeName, { proof, isRestore });
    if (state === 'unfinished') await store.finishPurchase?.(id);
    return entitlement;
  }

  /** Returns the errors instead of throwing, so that one rejected purchase does not block the others. */
  async function submitPurchases(states: PurchaseState[], { isRestore = false } = {}): Promise<unknown[]> {
    const errors: unknown[] = [];
    try {
      const purchases = (await store.getPurchases()).filter(({ state }) => states.includes(state));
      for (const purchase of purchases) {
        await submitPurchase(purchase, { isRestore }).catch((error: unknown) => errors.push(error));
      }
    } catch (error) {
      errors.push(error);
    }
    return errors;
  }

  /** An error matters only when the account stays without access. */
  async function restoreListedPurchases(): Promise<Entitlement> {
    const errors = await submitPurchases(['unfinished', 'finished'], { isRestore: true });
    const entitlement = await fetchEntitlement(api);
    if (!entitlement.active && errors.length > 0) throw errors[0];
    return entitlement;
  }

  /** The user has paid by now, so a failure must not read as a failed purchase. */
  async function confirmPurchase(submission: Promise<Entitlement>): Promise<PurchaseResult> {
    try {
      const entitlement = await submission;
      return entitlement.active ? { status: 'purchased', entitlement } : { status: 'unconfirmed' };
    } catch (error) {
      if (getApiError(error)?.code === 'purchaseOwnedByAnotherAccount') throw error;
      return { status: 'unconfirmed' };
    }
  }

  return {
    async getPlans() {
      return (await getOffers()).map(createPlan);
    },

    async purchase(planId) {
      // The account may have subscribed on another device, or in the other store, in the meantime.
      const [entitlement, offers] = await Promise.all([fetchEntitlement(api), getOffers()]);
      if (entitlement.active) return { status: 'purchased', entitlement };
      const offer = offers.find((candidate) => getPlanId(candidate) === planId);
      if (!offer) throw new Error(`The store does not offer the plan "${planId}".`);

      const result = await store.purchase(offer.productId, offer.basePlanId ?? null, userId);
      // StoreKit answers with the running subscription if there is one, so a purchase may be a restore.
      if (result.outcome === 'purchased')
        return confirmPurchase(submitPurchase(result.purchase, { isRestore: true }));
      if (result.outcome === 'alreadyOwned') return confirmPurchase(restoreListedPurchases());
      return { status: result.outcome };
    },

    async restore() {
      const entitlement = await restoreListedPurchases();
      if (entitlement.active || !store.syncPurchases) return entitlement;
      await store.syncPurchases();
      return restoreListedPurchases();
    },

    /** Ignores failed submissions: the next call repeats them, and the server's answer stands. */
    async getEntitlement() {
      await submitPurchases(['unfinished']);
      const entitlement = await fetchEntitlement(api);
      if (entitlement.active) return entitlement;
      // A subscription that was resumed in the store's settings can arrive already finished.
      await submitPurchases(['finished']);
      return fetchEntitlement(api);
    },
  };
}
