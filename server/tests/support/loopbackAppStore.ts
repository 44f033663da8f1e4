import { generateKeyPairSync, randomInt } from 'node:crypto';
import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { addDays } from 'date-fns/addDays';
import express from 'express';
import { jwtVerify } from 'jose';
import { createAppStore } from '../../src/adapters/stores/appStore';
import { createAppleSigner } from './appleSigner';
import { listenOnLoopback } from './loopbackHttp';

const SETTINGS = {
  bundleId: 'test.glowstep',
  appId: 1,
  issuerId: 'issuer',
  keyId: 'key',
  productIds: ['monthly'],
};

/** The App Store Server API's status endpoint, and the real adapter connected to it. */
export async function startLoopbackAppStore() {
  const { rootCertificate, signPayload } = await createAppleSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map();

  const app = express().get('/:environment/inApps/v1/subscriptions/:id', async (request, response) => {
    const bearerToken = request.headers.authorization.replace('Bearer ', '');
    await jwtVerify(bearerToken, apiKeys.publicKey, {
      issuer: SETTINGS.issuerId,
      audience: 'appstoreconnect-v1',
    });
    const subscription = subscriptions.get(request.params.id);
    if (subscription?.transaction.environment !== request.params.environment) {
      return response.status(404).json({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
    }
    if (subscription.errorStatus) return response.sendStatus(subscription.errorStatus);
    const lastTransaction = {
      originalTransactionId: request.params.id,
      status: subscription.status,
      signedTransactionInfo: await signPayload(subscription.transaction),
      signedRenewalInfo: await signPayload({
        environment: request.params.environment,
        ...subscription.renewal,
      }),
    };
    response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  });
  const { origin, stop } = await listenOnLoopback(app);

  class LoopbackApiClient extends AppStoreServerAPIClient {
    constructor(privateKey, keyId, issuerId, bundleId, environment) {
      super(privateKey, keyId, issuerId, bundleId, environment);
      this.baseUrl = `${origin}/${environment}`;
    }

    makeFetchRequest(path, query, method, body, headers) {
      return fetch(`${this.baseUrl}${path}?${query}`, { method, body, headers });
    }
  }

  const privateKey = apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  return {
    stop,
    adapter: createAppStore(
      { ...SETTINGS, privateKey, rootCertificates: [rootCertificate] },
      { ApiClient: LoopbackApiClient, checksRevocation: false },
    ),
    /** Changing the returned subscription changes the store's later answers. */
    async createPurchase(accountId: string | undefined, overrides = {}) {
      const transaction = {
        originalTransactionId: String(randomInt(2 ** 47)),
        bundleId: SETTINGS.bundleId,
        environment: 'Production',
        productId: 'monthly',
        appAccountToken: accountId,
        expiresDate: addDays(new Date(), 30).getTime(),
        ...overrides,
      };
      const proof = await signPayload(transaction);
      const subscription = { proof, status: Status.ACTIVE, transaction, renewal: { autoRenewStatus: 1 } };
      subscriptions.set(transaction.originalTransactionId, subscription);
      return subscription;
    },
  };
}
