import { Router, type RequestHandler } from 'express';
import { pino } from 'pino';
import type { ServerSettings } from '@glowstep/server/config/settings';
import { startServer, type RunningServer } from '@glowstep/server/startServer';
import { claimDatabase } from '../database/claimDatabase';
import { createDatabaseIfMissing } from '../database/databases';
import { seedAccounts } from '../database/seedAccounts';
import { seedCatalogue } from '../database/seedCatalogue';
import { createMemoryMailer } from './memoryMailer';

/** The real server on a seeded database, with stand-ins for external services and their routes under /dev. */
export async function startDevServer(
  settings: ServerSettings,
  webHandler: RequestHandler,
): Promise<RunningServer> {
  await createDatabaseIfMissing(settings.databaseUrl);
  await claimDatabase(settings.databaseUrl);

  const mailer = createMemoryMailer(({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`));
  const router = Router();
  router.get('/dev/sign-in-codes', (_request, response) => {
    response.json(mailer.messages.slice(0, 20));
  });
  router.use(webHandler);

  const server = await startServer(
    settings,
    { mailer, logger: pino({ level: 'warn' }, process.stderr) },
    router,
  );
  await seedCatalogue(server.context);
  await seedAccounts();
  return server;
}
