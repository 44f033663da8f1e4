import { Router, type RequestHandler } from 'express';
import { createLogger } from '@glowstep/server/config/logger';
import type { ServerSettings } from '@glowstep/server/config/settings';
import { startServer, type RunningServer } from '@glowstep/server/startServer';
import { claimDatabase } from '../database/claimDatabase';
import { createDatabaseIfMissing } from '../database/databases';
import { seedAccounts } from '../database/seedAccounts';
import { seedCatalogue } from '../database/seedCatalogue';
import { createLocalSignIn } from '../signIn/localSignIn';
import { initializeLocalPurchases } from '../stores/LocalPurchaseRecord';
import { LOCAL_STORES } from '../stores/localStore';
import { createLocalStoreRouter } from '../stores/localStoreRouter';
import { createMemoryMailer } from './memoryMailer';

/** The real server on a seeded database, with stand-ins for external services and their routes under /dev. */
export async function startDevServer(
  settings: ServerSettings,
  webHandler: RequestHandler,
  stores = LOCAL_STORES,
): Promise<RunningServer> {
  await createDatabaseIfMissing(settings.databaseUrl);
  await claimDatabase(settings.databaseUrl);

  const mailer = createMemoryMailer(({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`));
  const { identityProviders, router: signInRouter } = createLocalSignIn(settings.publicUrl);
  const devRouter = Router().use(signInRouter);
  devRouter.get('/dev/sign-in-codes', (_request, response) => {
    response.json(mailer.messages.slice(0, 20));
  });

  const server = await startServer(
    settings,
    { mailer, logger: createLogger('warn', process.stderr), stores, identityProviders },
    Router().use(devRouter, webHandler),
  );
  await initializeLocalPurchases(server.context.sequelize);
  devRouter.use(createLocalStoreRouter(server.context));
  await seedCatalogue(server.context);
  await seedAccounts(server.context);
  return server;
}
