import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { Mailer } from './adapters/Mailer';
import type { ServerSettings } from './config/settings';

/** The external services. An entry point passes them to `startServer`. */
export interface ServerAdapters {
  logger: Logger;
  mailer: Mailer;
}

export interface ServerContext extends ServerAdapters {
  settings: ServerSettings;
  sequelize: Sequelize;
  jobQueue: PgBoss;
}
