import { createIdentityProviders, createStores } from '../adapters/productionServices';
import { createSmtpMailer } from '../adapters/smtpMailer';
import { createLogger } from '../config/logger';
import { readProductionSettings } from '../config/settings';
import { forkWorker } from '../jobs/forkWorker';
import { serveWebApp } from '../middleware/serveWebApp';
import { startServer } from '../startServer';
import { runCommand, waitForShutdownSignal } from './runCommand';

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const settings = readProductionSettings(process.env);
  const adapters = {
    logger: createLogger(),
    mailer: createSmtpMailer(settings.smtp),
    stores: createStores(settings.services),
    identityProviders: createIdentityProviders(settings.services),
  };
  const server = await startServer(settings.server, adapters, serveWebApp(settings.webDirectory));
  const worker = forkWorker(settings.server);

  await shutdownSignal;
  await Promise.all([worker.stop(), server.stop()]);
});
