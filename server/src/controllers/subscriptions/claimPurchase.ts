import type { PurchaseClaim } from '@glowstep/core/contract/entitlement';
import { idField } from '@glowstep/core/contract/fields';
import type { StoreSubscription } from '../../adapters/stores/Store';
import type { ServerContext } from '../../context';
import { createNotFoundError, HttpError } from '../../HttpError';
import { Subscription } from '../../models/Subscription';
import { User } from '../../models/User';
import { consumeRateLimit } from '../../security/rateLimit';
import { applyStoreState, callStore, STORE_UNAVAILABLE } from './storeRecords';

interface Claim extends PurchaseClaim {
  storeName: string;
  userId: string;
}

function createOwnershipError(): HttpError {
  return new HttpError(409, 'purchaseOwnedByAnotherAccount', 'The purchase is bound to another account.');
}

async function verifyClaim(context: ServerContext, { storeName, proof }: Claim): Promise<StoreSubscription> {
  const productIds = context.stores.get(storeName)?.productIds;
  if (!productIds) throw createNotFoundError('Store');
  const subscription = await callStore(context, storeName, (store) => store.verifyPurchase(proof));
  if (subscription === STORE_UNAVAILABLE)
    throw new HttpError(503, 'unavailable', 'The store is unavailable.');
  if (!subscription || !productIds.includes(subscription.productId)) {
    throw new HttpError(400, 'invalidPurchase', 'The store does not confirm a purchase of a known product.');
  }
  return subscription;
}

/** The existing user that the store names as the buyer, or else the owner of the replaced subscription. */
async function findBuyerId(
  storeName: string,
  { accountId, replacedExternalId }: StoreSubscription,
): Promise<string | undefined> {
  const buyer = idField.isValidSync(accountId) ? await User.findByPk(accountId) : null;
  if (buyer || !replacedExternalId) return buyer?.id;
  return (await Subscription.findOne({ where: { storeName, externalId: replacedExternalId } }))?.userId;
}

/** A purchase belongs to its buyer. Without one it goes to the first account that claims it. */
async function bindPurchase(
  { storeName, userId, isRestore }: Claim,
  subscription: StoreSubscription,
  checkedAt: Date,
): Promise<void> {
  const { accountId, ...state } = subscription;
  const where = { storeName, externalId: state.externalId };
  const buyerId = await findBuyerId(storeName, subscription);
  if (buyerId && buyerId !== userId) throw createOwnershipError();

  const isBuyerDeleted = !buyerId && Boolean(accountId);
  if (isRestore || !isBuyerDeleted) {
    const record = { ...state, storeName, userId, checkedAt, attemptedAt: checkedAt };
    await Subscription.bulkCreate([record], { ignoreDuplicates: true });
  }
  // Apple keeps the id when the same Apple account subscribes again for another user.
  if (buyerId) await Subscription.update({ userId }, { where });
  if ((await Subscription.count({ where: { ...where, userId } })) === 0) throw createOwnershipError();
}

/** Verifies a purchase with its store and records it for the user. Repeating a claim is harmless. */
export async function claimPurchase(context: ServerContext, claim: Claim): Promise<void> {
  const { storeName, userId } = claim;
  await consumeRateLimit(context, 'purchaseClaimsPerUser', userId);
  const checkedAt = new Date();
  const subscription = await verifyClaim(context, claim);
  if ((await Subscription.count({ where: { storeName, replacedExternalId: subscription.externalId } })) > 0) {
    throw new HttpError(400, 'invalidPurchase', 'The purchase was replaced by a later one.');
  }
  await bindPurchase(claim, subscription, checkedAt);
  await applyStoreState(context, storeName, subscription, checkedAt);
}
