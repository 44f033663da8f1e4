import { existsSync } from 'node:fs';
import { openDatabase } from '../config/database';
import { ConfigurationError } from '../config/environment';
import { createLogger } from '../config/logger';
import { readStorageSettings } from '../config/settings';
import { startJobQueue } from '../jobs/jobQueue';
import { startMediaWorker } from '../jobs/studio/startMediaWorker';
import { runCommand, waitForShutdownSignal } from './runCommand';

await runCommand(async () => {
  // Listens from the start, because the parent process may exit while this one is still connecting.
  const shutdownSignal = waitForShutdownSignal();
  const settings = readStorageSettings(process.env);
  if (!existsSync(settings.mediaDirectory)) {
    throw new ConfigurationError(
      "MEDIA_DIRECTORY does not exist. A worker needs the server's media directory.",
    );
  }
  const logger = createLogger();
  const sequelize = await openDatabase(settings.databaseUrl);
  const jobQueue = await startJobQueue(settings.databaseUrl, logger);
  const worker = await startMediaWorker({ settings, logger, sequelize, jobQueue });
  const isForked = process.channel !== undefined;
  if (!isForked) logger.info('Worker started');

  await shutdownSignal;
  await worker.stop();
  await jobQueue.stop({ graceful: false });
  await sequelize.close();
});
