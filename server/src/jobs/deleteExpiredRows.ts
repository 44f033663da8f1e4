import type PgBoss from 'pg-boss';
import { TOKEN_IDLE_LIFETIME_DAYS } from '../config/limits';
import type { ServerContext } from '../context';

export const EXPIRED_ROWS_QUEUE: PgBoss.Queue = { name: 'delete-expired-rows' };

const HOURLY_CRON = '17 * * * *';

/** Every read checks expiry itself, so these rows are already unusable. */
const EXPIRY_CONDITION_BY_TABLE = {
  sign_in_codes: 'expires_at < now()',
  authorization_attempts: 'expires_at < now()',
  authorization_grants: 'expires_at < now()',
  auth_tokens: `last_used_at < now() - interval '${TOKEN_IDLE_LIFETIME_DAYS} days'`,
  rate_limits: 'expire < extract(epoch FROM now()) * 1000',
};

async function deleteExpiredRows({ sequelize }: ServerContext): Promise<void> {
  for (const [tableName, condition] of Object.entries(EXPIRY_CONDITION_BY_TABLE)) {
    await sequelize.query(`DELETE FROM ${tableName} WHERE ${condition}`);
  }
}

/** pg-boss hands each scheduled run to exactly one of the server processes. */
export async function scheduleExpiredRowDeletion(context: ServerContext): Promise<void> {
  await context.jobQueue.schedule(EXPIRED_ROWS_QUEUE.name, HOURLY_CRON);
  await context.jobQueue.work(EXPIRED_ROWS_QUEUE.name, () => deleteExpiredRows(context));
}
