import pg from 'pg';
import type { Logger } from 'pino';
import { DATABASE_TIMEOUTS } from '../config/database';

/**
 * The pool for the token lookup and the learner's reads. They run as prepared statements, which Sequelize
 * does not support, because planning them costs more than executing them.
 */
export function createReadPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 6, ...DATABASE_TIMEOUTS });
  return pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection lost'));
}
