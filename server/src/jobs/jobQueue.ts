import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 3 });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  return jobQueue.start();
}
