import { randomUUID } from 'node:crypto';
import { addMonths } from 'date-fns/addMonths';
import type { Store, StoreSubscription } from '@glowstep/server/adapters/stores/Store';
import type { ServerContext } from '@glowstep/server/context';
import { claimPurchase } from '@glowstep/server/controllers/subscriptions/claimPurchase';
import { recheckSubscription } from '@glowstep/server/controllers/subscriptions/storeRecords';
import { Subscription } from '@glowstep/server/models/Subscription';
import { LocalPurchaseRecord } from './LocalPurchaseRecord';
import {
  LOCAL_OFFERS,
  LOCAL_STORE_NAME,
  type LocalOrder,
  type LocalPurchaseUpdate,
} from './localStoreContract';

/** An unexpired purchase always has one whole period left, so it never runs out by itself. */
async function verifyPurchase(purchaseId: string): Promise<StoreSubscription | null> {
  const purchase = await LocalPurchaseRecord.findByPk(purchaseId);
  const offer = LOCAL_OFFERS.find(({ productId }) => productId === purchase?.productId);
  if (!purchase || !offer) return null;
  const isActive = purchase.state === 'active' || purchase.state === 'cancelled';
  return {
    externalId: purchase.id,
    isTestPurchase: true,
    accountId: purchase.accountId,
    productId: purchase.productId,
    isActive,
    expiresAt: addMonths(new Date(), isActive ? offer.monthCount : 0),
    willRenew: purchase.state === 'active',
    needsAcknowledgement: false,
    replacedExternalId: null,
  };
}

export const localStore: Store = {
  productIds: LOCAL_OFFERS.map(({ productId }) => productId),
  managementUrl: null,
  verifyPurchase,
  fetchSubscription: ({ externalId }) => verifyPurchase(externalId),
};

/** The server's `stores` adapter in development. Call `initializeLocalPurchases` once the server has started. */
export const LOCAL_STORES = new Map([[LOCAL_STORE_NAME, localStore]]);

export function createLocalPurchase(order: LocalOrder): Promise<LocalPurchaseRecord> {
  return LocalPurchaseRecord.create({ ...order, id: randomUUID(), isFinished: false, createdAt: new Date() });
}

/** A change of state also runs the server's recheck, which would otherwise be up to a day away. */
export async function updateLocalPurchase(
  context: ServerContext,
  id: string,
  update: LocalPurchaseUpdate,
): Promise<void> {
  await LocalPurchaseRecord.update(update, { where: { id } });
  const record = await Subscription.findOne({ where: { storeName: LOCAL_STORE_NAME, externalId: id } });
  if (record && update.state) await recheckSubscription(context, record);
}

/** Buys and claims the monthly plan for a user, then moves the purchase to `state`. */
export async function subscribeLocally(
  context: ServerContext,
  userId: string,
  state: 'active' | 'cancelled' | 'expired' = 'active',
): Promise<void> {
  const { id } = await createLocalPurchase({ accountId: userId, productId: 'monthly', state: 'active' });
  await claimPurchase(context, { storeName: LOCAL_STORE_NAME, userId, proof: id, isRestore: false });
  await updateLocalPurchase(context, id, { state, isFinished: true });
}
