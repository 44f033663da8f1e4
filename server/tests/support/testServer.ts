import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { pino } from 'pino';
import supertest from 'supertest';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { createTemporaryStorage } from '../../../dev/database/databases';
import { createDevSettings } from '../../../dev/server/devSettings';
import { findFreePort } from '../../../dev/server/findFreePort';
import { createMemoryMailer } from '../../../dev/server/memoryMailer';
import type { ServerSettings } from '../../src/config/settings';
import type { ServerAdapters } from '../../src/context';
import { issueToken } from '../../src/controllers/tokens';
import { User, type UserRecord } from '../../src/models/User';
import { startServer } from '../../src/startServer';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on an empty database. The models are process-wide, so start one per test file. */
export async function startTestServer(
  overrides: { settings?: Partial<ServerSettings>; adapters?: Partial<ServerAdapters> } = {},
) {
  const storage = await createTemporaryStorage();
  const settings = { ...createDevSettings(storage, await findFreePort()), ...overrides.settings };
  const mailer = createMemoryMailer();
  const server = await startServer(
    settings,
    { mailer, logger: pino({ level: 'error' }), ...overrides.adapters },
    Router(),
  );
  const apiUrl = settings.publicUrl + API_BASE_PATH;

  return {
    context: server.context,
    origin: settings.publicUrl,
    mailer,
    /** Sends requests without a token. */
    anonymous: supertest(apiUrl),
    /** Creates a user; `api` sends requests with that user's token. */
    async createAccount(attributes: Partial<UserRecord> = {}) {
      const user = await User.create({
        email: `${randomUUID()}@glowstep.test`,
        displayName: 'Sam',
        ...attributes,
      });
      const { token } = await issueToken(user);
      return { user, token, api: supertest.agent(apiUrl).auth(token, { type: 'bearer' }) };
    },
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}
