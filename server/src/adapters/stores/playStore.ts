import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Store, StoreSubscription } from './Store';

export interface PlayStoreSettings {
  packageName: string;
  productIds: string[];
}

export type PlayStoreConnection = Required<Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>>;

/** A cancelled subscription stays paid until its expiry time. */
const ACTIVE_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);

/** A malformed token, another app's token, and one that expired more than 60 days ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

function toStoreSubscription(
  token: string,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StoreSubscription | null {
  // A deferred plan change lists the old and the new product; the current one expires last.
  const lineItem = (purchase.lineItems ?? [])
    .map((item) => ({ ...item, expiresAt: item.expiryTime ? new Date(item.expiryTime) : null }))
    .sort((left, right) => Number(left.expiresAt) - Number(right.expiresAt))
    .at(-1);
  if (!lineItem?.productId) return null;

  const isActive = ACTIVE_STATES.includes(purchase.subscriptionState ?? '');
  const identifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    externalId: token,
    isTestPurchase: Boolean(purchase.testPurchase),
    accountId: identifiers?.obfuscatedExternalAccountId ?? null,
    productId: lineItem.productId,
    isActive,
    expiresAt: lineItem.expiresAt,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
    needsAcknowledgement: isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    replacedExternalId: isActive ? (purchase.linkedPurchaseToken ?? null) : null,
  };
}

export function createPlayStore(
  { packageName, productIds }: PlayStoreSettings,
  connection: PlayStoreConnection,
): Store {
  const { purchases } = androidpublisher({ version: 'v3', retry: false, ...connection });

  async function verifyPurchase(token: string): Promise<StoreSubscription | null> {
    // Accepting these statuses here, not in a catch, keeps them apart from a 400 for our own credentials.
    const { status, data } = await purchases.subscriptionsv2.get(
      { packageName, token },
      { validateStatus: (candidate) => candidate === 200 || UNKNOWN_PURCHASE_STATUSES.includes(candidate) },
    );
    return status === 200 ? toStoreSubscription(token, data) : null;
  }

  return {
    productIds,
    managementUrl: `https://play.google.com/store/account/subscriptions?package=${packageName}`,
    verifyPurchase,
    fetchSubscription: ({ externalId }) => verifyPurchase(externalId),
    async acknowledgePurchase({ externalId, productId }) {
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token: externalId,
        requestBody: {},
      });
    },
  };
}
