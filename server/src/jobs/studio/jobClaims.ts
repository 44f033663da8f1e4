import pg from 'pg';
import { literal, Op } from 'sequelize';
import { DATABASE_TIMEOUTS } from '../../config/database';
import { MediaJob } from '../../models/MediaJob';
import { sendMediaJobs, type JobContext } from './mediaJobs';

/** The first key of the two-key advisory locks that claim jobs; the second is the job's id. */
const CLAIM_LOCK_CLASS = 1;
/** Lets PostgreSQL notice within half a minute that a worker's host has vanished. */
const KEEPALIVE_SQL =
  'SET tcp_keepalives_idle = 10; SET tcp_keepalives_interval = 5; SET tcp_keepalives_count = 3';

const CLAIMED_JOB_IDS = literal(`(
  SELECT objid::bigint FROM pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE locktype = 'advisory' AND classid = ${CLAIM_LOCK_CLASS} AND objsubid = 2 AND datname = current_database()
)`);

/**
 * Calls `run` unless another worker has claimed the job. The claim is an advisory lock on a connection of
 * its own, so it ends the moment that the worker dies. `lostSignal` aborts if that connection breaks.
 */
export async function runWithClaim(
  { settings }: JobContext,
  jobId: number,
  run: (lostSignal: AbortSignal) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({ connectionString: settings.databaseUrl, ...DATABASE_TIMEOUTS });
  const lostController = new AbortController();
  client.on('error', (error) => lostController.abort(error));
  try {
    await client.connect();
    await client.query(KEEPALIVE_SQL);
    const { rows } = await client.query('SELECT pg_try_advisory_lock($1, $2) AS "isClaimed"', [
      CLAIM_LOCK_CLASS,
      jobId,
    ]);
    if (rows[0].isClaimed) await run(lostController.signal);
  } finally {
    await client.end();
  }
}

/** Sends every unfinished job that no worker has claimed: its worker died, or its message was never sent. */
export async function requeueUnclaimedJobs(context: JobContext): Promise<void> {
  const where = { status: { [Op.ne]: 'failed' }, id: { [Op.notIn]: CLAIMED_JOB_IDS } };
  await sendMediaJobs(context, await MediaJob.findAll({ where, order: ['id'] }));
}
