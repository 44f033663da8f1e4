import { Op } from 'sequelize';
import type { Store, StoreSubscription } from '../../adapters/stores/Store';
import type { ServerContext } from '../../context';
import { Subscription } from '../../models/Subscription';

export const STORE_UNAVAILABLE = Symbol('storeUnavailable');

/** Runs one request to a store. A failure or a timeout is logged and becomes `STORE_UNAVAILABLE`. */
export async function callStore<Result>(
  { stores, settings, logger }: ServerContext,
  storeName: string,
  sendRequest: (store: Store) => Promise<Result> | undefined,
): Promise<Result | undefined | typeof STORE_UNAVAILABLE> {
  const store = stores.get(storeName);
  if (!store) return STORE_UNAVAILABLE;

  // Apple's library has no timeout option.
  const { storeTimeoutMs } = settings.limits;
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No response within ${storeTimeoutMs} ms.`)), storeTimeoutMs);
  });
  try {
    return await Promise.race([sendRequest(store), timeout]);
  } catch (error) {
    logger.warn({ err: error, storeName }, 'Store request failed');
    return STORE_UNAVAILABLE;
  } finally {
    clearTimeout(timer);
  }
}

/** Writes the store's answer to the request that began at `checkedAt`, unless a later answer is stored. */
export async function applyStoreState(
  context: ServerContext,
  storeName: string,
  subscription: StoreSubscription,
  checkedAt: Date,
): Promise<void> {
  const { accountId, externalId, ...state } = subscription;
  const where = { storeName, externalId };
  await Subscription.update(
    { ...state, checkedAt, attemptedAt: checkedAt },
    { where: { ...where, checkedAt: { [Op.lte]: checkedAt } } },
  );
  if (state.replacedExternalId) {
    await Subscription.destroy({ where: { storeName, externalId: state.replacedExternalId } });
  }
  if (state.needsAcknowledgement) {
    const result = await callStore(context, storeName, (store) => store.acknowledgePurchase?.(subscription));
    if (result !== STORE_UNAVAILABLE) await Subscription.update({ needsAcknowledgement: false }, { where });
  }
}

/** Asks the store again. While it is unavailable the record keeps its state and its `checkedAt`. */
export async function recheckSubscription(context: ServerContext, record: Subscription): Promise<void> {
  const attemptedAt = new Date();
  const subscription = await callStore(context, record.storeName, (store) => store.fetchSubscription(record));
  if (subscription === STORE_UNAVAILABLE) {
    await record.update({ attemptedAt });
  } else if (subscription) {
    await applyStoreState(context, record.storeName, subscription, attemptedAt);
  } else {
    await record.update({
      isActive: false,
      needsAcknowledgement: false,
      checkedAt: attemptedAt,
      attemptedAt,
    });
  }
}
