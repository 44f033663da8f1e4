import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { Store, StoreSubscription, SubscriptionReference } from './Store';

export interface AppStoreSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  productIds: string[];
}

export interface AppStoreConnection {
  ApiClient: typeof AppStoreServerAPIClient;
  /** Whether to ask Apple if a signing certificate was revoked. */
  checksRevocation: boolean;
}

const UNKNOWN_PURCHASE_ERRORS: unknown[] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

async function fetchLastTransaction(
  apiClient: AppStoreServerAPIClient,
  externalId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(externalId);
    return groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === externalId);
  } catch (error) {
    if (!(error instanceof APIException)) throw error;
    if (UNKNOWN_PURCHASE_ERRORS.includes(error.apiError)) return undefined;
    // An APIException has an empty message.
    throw new Error(
      `The App Store answered with status ${error.httpStatusCode} and error ${error.apiError}.`,
    );
  }
}

export function createAppStore(
  settings: AppStoreSettings,
  { ApiClient, checksRevocation }: AppStoreConnection,
): Store {
  const { bundleId, appId, issuerId, keyId, privateKey, rootCertificates, productIds } = settings;
  // Only these two: the library skips signature checks in its other environments.
  const [production, sandbox] = [Environment.PRODUCTION, Environment.SANDBOX].map((environment) => ({
    verifier: new SignedDataVerifier(rootCertificates, checksRevocation, environment, bundleId, appId),
    apiClient: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
  }));

  async function verifyTransaction(
    proof: string,
    isTestPurchase: boolean,
  ): Promise<SubscriptionReference | null> {
    try {
      const { verifier } = isTestPurchase ? sandbox : production;
      const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(proof);
      return originalTransactionId ? { externalId: originalTransactionId, isTestPurchase } : null;
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
      // App Review and TestFlight buy in the sandbox with the production app.
      const isSandboxCandidate = !isTestPurchase && error.status === VerificationStatus.INVALID_ENVIRONMENT;
      return isSandboxCandidate ? verifyTransaction(proof, true) : null;
    }
  }

  async function fetchSubscription({
    externalId,
    isTestPurchase,
  }: SubscriptionReference): Promise<StoreSubscription | null> {
    const { apiClient, verifier } = isTestPurchase ? sandbox : production;
    const latest = await fetchLastTransaction(apiClient, externalId);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return null;
    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    if (!transaction.productId) return null;

    const isInGracePeriod = latest.status === Status.BILLING_GRACE_PERIOD;
    const expiresAtMs = isInGracePeriod ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
    return {
      externalId,
      isTestPurchase,
      accountId: transaction.appAccountToken ?? null,
      productId: transaction.productId,
      isActive: latest.status === Status.ACTIVE || isInGracePeriod,
      expiresAt: expiresAtMs ? new Date(expiresAtMs) : null,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      needsAcknowledgement: false,
      replacedExternalId: null,
    };
  }

  return {
    productIds,
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    fetchSubscription,
    /** A signed transaction stays valid after a refund, so it only identifies the subscription to look up. */
    async verifyPurchase(proof) {
      const reference = await verifyTransaction(proof, false);
      return reference && fetchSubscription(reference);
    },
  };
}
