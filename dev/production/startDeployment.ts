import { randomUUID } from 'node:crypto';
import type { SignInResult } from '@glowstep/core/contract/auth';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import type { ProfileUpdate } from '@glowstep/core/contract/profile';
import { createTemporaryStorage, queryDatabase } from '../database/databases';
import { createDevSettings } from '../server/devSettings';
import { findFreePort } from '../server/findFreePort';
import { forkDevServer } from '../server/forkDevServer';
import { createProductionEnvironment } from './productionEnvironment';
import { startProductionProcess } from './productionProcess';
import { startSmtpServer, type LoopbackSmtpServer } from './smtpServer';

export interface Deployment {
  origin: string;
  webDirectory: string;
  smtp: LoopbackSmtpServer;
  query(sql: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  /** Signs a new learner in by e-mail code, and completes her onboarding. */
  createAccount(profile?: ProfileUpdate): Promise<SignInResult>;
  stop(): Promise<void>;
}

/** Runs `npm start` on the build in `webDirectory`, with an SMTP server and a seeded database of its own. */
export async function startDeployment(webDirectory: string): Promise<Deployment> {
  const storage = await createTemporaryStorage();
  const settings = createDevSettings(storage, await findFreePort());
  // The production server cannot seed, so the dev server runs once to insert the samples.
  await (await forkDevServer(settings, webDirectory)).stop();
  const smtp = await startSmtpServer();
  const server = await startProductionProcess(createProductionEnvironment(settings, smtp.url, webDirectory));

  async function callApi(method: string, apiPath: string, body: object, token = ''): Promise<Response> {
    const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
    const response = await fetch(server.origin + API_BASE_PATH + apiPath, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${apiPath} failed: ${await response.text()}`);
    return response;
  }

  return {
    origin: server.origin,
    webDirectory,
    smtp,
    query: (sql, values) => queryDatabase(storage.databaseUrl, sql, values),
    async createAccount(profile) {
      const email = `sam.${randomUUID()}@glowstep.test`;
      await callApi('POST', '/auth/codes', { email });
      const signIn = await callApi('POST', '/auth/tokens', { email, code: smtp.readSignInCode(email) });
      const { token }: SignInResult = await signIn.json();
      const update = await callApi(
        'PATCH',
        '/profile',
        { favouriteStyles: ['kpop', 'hiphop'], ...profile },
        token,
      );
      return { token, user: await update.json() };
    },
    async stop() {
      await server.stop();
      await smtp.stop();
      await storage.remove();
    },
  };
}
