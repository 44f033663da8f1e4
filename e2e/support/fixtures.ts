import { test as base, expect } from '@playwright/test';
import type { SignInResult } from '@glowstep/core/contract/auth';
import type { ProfileUpdate } from '@glowstep/core/contract/profile';
import type { Limits } from '@glowstep/server/config/limits';
import type { ServerSettings } from '@glowstep/server/config/settings';
import { createTemporaryStorage, queryDatabase } from '../../dev/database/databases';
import { exportDevApp } from '../../dev/server/devApp';
import { createDevSettings } from '../../dev/server/devSettings';
import { findFreePort } from '../../dev/server/findFreePort';
import { forkDevServer } from '../../dev/server/forkDevServer';
import { createAccount, signInByApi, storeCredentials } from './accounts';

interface WorkerFixtures {
  /** `test.use({ limits })` gives a file a server with other limits. */
  limits: Partial<Limits>;
  /** The seeded dev server, on a database and a media directory of its own. */
  server: {
    settings: ServerSettings;
    query(sql: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  };
}

interface TestFixtures {
  /** Signs the page in as a new, onboarded learner. Call `page.goto` afterwards. */
  signInAsNewLearner(profile?: ProfileUpdate): Promise<SignInResult>;
  /** Signs the page in to the account of `email`. Call `page.goto` afterwards. */
  signInAs(email: string): Promise<SignInResult>;
  /** Fails the test when the page throws an uncaught error. */
  pageErrors: Error[];
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  limits: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ limits }, provide) => {
      const storage = await createTemporaryStorage();
      const defaults = createDevSettings(storage, await findFreePort());
      const settings = { ...defaults, limits: { ...defaults.limits, ...limits } };
      const serverProcess = await forkDevServer(settings, await exportDevApp());
      await provide({ settings, query: (sql, values) => queryDatabase(storage.databaseUrl, sql, values) });
      await serverProcess.stop();
      await storage.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.settings.publicUrl),

  signInAsNewLearner: ({ page }, provide) =>
    provide(async (profile) => storeCredentials(page, await createAccount(page.request, profile))),

  signInAs: ({ page }, provide) =>
    provide(async (email) => storeCredentials(page, await signInByApi(page.request, email))),

  pageErrors: [
    async ({ page }, provide) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
