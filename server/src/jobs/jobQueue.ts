import pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { DATABASE_TIMEOUTS } from '../config/database';
import { EXPIRED_ROWS_QUEUE } from './deleteExpiredRows';
import { ACKNOWLEDGEMENT_QUEUE } from './retryAcknowledgements';
import { REVOCATION_QUEUE } from './revokeRefreshTokens';
import { STUDIO_QUEUES } from './studio/queues';

const QUEUES: PgBoss.Queue[] = [
  ACKNOWLEDGEMENT_QUEUE,
  REVOCATION_QUEUE,
  EXPIRED_ROWS_QUEUE,
  ...STUDIO_QUEUES,
];

/** Starts pg-boss and creates every queue that does not exist yet. */
export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 3, ...DATABASE_TIMEOUTS });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));

  // Processes that create queues concurrently can deadlock. Closing the connection releases the lock.
  const lockClient = new pg.Client(databaseUrl);
  await lockClient.connect();
  try {
    await lockClient.query("SELECT pg_advisory_lock(hashtext('glowstep.queues'))");
    await jobQueue.start();
    for (const queue of QUEUES) await jobQueue.createQueue(queue.name, queue);
  } finally {
    await lockClient.end();
  }
  return jobQueue;
}
