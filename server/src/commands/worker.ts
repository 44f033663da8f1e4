import { openDatabase } from '../config/database';
import { createLogger } from '../config/logger';
import { readStorageSettings } from '../config/settings';
import { startJobQueue } from '../jobs/jobQueue';
import { startMediaWorker } from '../jobs/studio/startMediaWorker';
import { runCommand, waitForShutdownSignal } from './runCommand';

await runCommand(async () => {
  // Listens from the start, because the parent process may exit while this one is still connecting.
  const shutdownSignal = waitForShutdownSignal();
  const settings = readStorageSettings(process.env);
  const logger = createLogger('warn');
  const sequelize = await openDatabase(settings.databaseUrl);
  const jobQueue = await startJobQueue(settings.databaseUrl, logger);
  const worker = await startMediaWorker({ settings, logger, sequelize, jobQueue });

  await shutdownSignal;
  await worker.stop();
  await jobQueue.stop({ graceful: false });
  await sequelize.close();
});
