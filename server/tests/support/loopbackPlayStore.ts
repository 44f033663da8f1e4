import { randomUUID } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { addDays } from 'date-fns/addDays';
import express from 'express';
import { createPlayStore } from '../../src/adapters/stores/playStore';
import { listenOnLoopback } from './loopbackHttp';

const SETTINGS = { packageName: 'test.glowstep', productIds: ['unlimited'] };
const PURCHASES_PATH = `/androidpublisher/v3/applications/${SETTINGS.packageName}/purchases`;
const ACCESS_TOKEN = 'loopback-access-token';

/** The Play Developer API's two subscription endpoints, and the real adapter connected to them. */
export async function startLoopbackPlayStore() {
  const purchases = new Map();
  const app = express();

  app.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${ACCESS_TOKEN}`) next();
    else response.sendStatus(401);
  });

  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const purchase = purchases.get(request.params.token);
    if (!purchase) return response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
    purchase.lookupCount += 1;
    if (purchase.errorStatus) return response.sendStatus(purchase.errorStatus);
    if (!purchase.isUnresponsive) response.json(purchase.resource);
  });

  app.post(`${PURCHASES_PATH}/subscriptions/unlimited/tokens/:token\\:acknowledge`, (request, response) => {
    const purchase = purchases.get(request.params.token);
    if (purchase.failsAcknowledgement) return response.sendStatus(503);
    purchase.resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    response.status(204).end();
  });

  const { origin, stop } = await listenOnLoopback(app);
  // A ready token without a refresh token keeps the library from calling Google's token endpoint.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: ACCESS_TOKEN });

  return {
    stop,
    adapter: createPlayStore(SETTINGS, { auth: credentials, rootUrl: origin, noProxy: [origin] }),
    /** Changing the returned purchase changes the store's later answers. */
    createPurchase(accountId: string | undefined, overrides = {}) {
      const lineItem = {
        productId: 'unlimited',
        expiryTime: addDays(new Date(), 30).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
      };
      const resource = {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
        lineItems: [lineItem],
        ...overrides,
      };
      const purchase = { proof: `token.${randomUUID()}`, resource, lineItem, lookupCount: 0 };
      purchases.set(purchase.proof, purchase);
      return purchase;
    },
  };
}
