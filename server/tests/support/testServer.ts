import { randomUUID } from 'node:crypto';
import { Router, type RequestHandler } from 'express';
import supertest from 'supertest';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { createTemporaryStorage } from '../../../dev/database/databases';
import { createDevSettings } from '../../../dev/server/devSettings';
import { findFreePort } from '../../../dev/server/findFreePort';
import { createMemoryMailer } from '../../../dev/server/memoryMailer';
import { initializeLocalPurchases } from '../../../dev/stores/LocalPurchaseRecord';
import { LOCAL_STORES, subscribeLocally } from '../../../dev/stores/localStore';
import { createLogger } from '../../src/config/logger';
import type { ServerSettings } from '../../src/config/settings';
import type { ServerAdapters } from '../../src/context';
import { issueToken } from '../../src/controllers/tokens';
import { User, type UserRecord } from '../../src/models/User';
import { startServer } from '../../src/startServer';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on an empty database. The models are process-wide, so start one per test file. */
export async function startTestServer(
  overrides: {
    settings?: Partial<ServerSettings>;
    adapters?: Partial<ServerAdapters>;
    webHandler?: RequestHandler;
  } = {},
) {
  const storage = await createTemporaryStorage();
  const settings = { ...createDevSettings(storage, await findFreePort()), ...overrides.settings };
  const mailer = createMemoryMailer();
  const server = await startServer(
    settings,
    {
      mailer,
      logger: createLogger('error'),
      stores: LOCAL_STORES,
      identityProviders: new Map(),
      ...overrides.adapters,
    },
    overrides.webHandler ?? Router(),
  );
  await initializeLocalPurchases(server.context.sequelize);
  const apiUrl = settings.publicUrl + API_BASE_PATH;

  /** Creates a user; `api` sends requests with that user's token. */
  async function createAccount(attributes: Partial<UserRecord> = {}) {
    const user = await User.create({
      email: `${randomUUID()}@glowstep.test`,
      displayName: 'Sam',
      ...attributes,
    });
    const { token } = await issueToken(user);
    return { user, token, api: supertest.agent(apiUrl).auth(token, { type: 'bearer' }) };
  }

  return {
    context: server.context,
    origin: settings.publicUrl,
    mailer,
    /** Sends requests without a token. */
    anonymous: supertest(apiUrl),
    createAccount,
    /** Creates a user with a subscription from the local store. */
    async createSubscriber(state: 'active' | 'cancelled' | 'expired' = 'active') {
      const account = await createAccount();
      await subscribeLocally(server.context, account.user.id, state);
      return account;
    },
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}
