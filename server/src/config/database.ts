import { ConnectionError, Sequelize } from 'sequelize';
import { initializeModels } from '../models';
import { prepareStatements } from '../queries/preparedStatements';
import { ConfigurationError } from './environment';
import { migrateDatabase } from './migrateDatabase';

/** Without these, a request waits forever for a database that has stopped answering. */
export const DATABASE_TIMEOUTS = { connectionTimeoutMillis: 10_000, query_timeout: 15_000 };

function createSequelize(databaseUrl: string, timeouts: typeof DATABASE_TIMEOUTS): Sequelize {
  return new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 12, acquire: timeouts.connectionTimeoutMillis },
    dialectOptions: { ...timeouts },
  });
}

/** Applies pending migrations, then returns the connection pool that the models are bound to. */
export async function openDatabase(databaseUrl: string): Promise<Sequelize> {
  // A migration may run for longer than any request's query.
  const migrationPool = createSequelize(databaseUrl, { ...DATABASE_TIMEOUTS, query_timeout: 0 });
  try {
    await migrateDatabase(migrationPool);
  } catch (error) {
    if (!(error instanceof ConnectionError)) throw error;
    const { host, port } = migrationPool.config;
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${host}:${port}: ${error.message || 'connection refused'}.\n` +
        'Check that it is running and that DATABASE_URL is correct.',
    );
  } finally {
    await migrationPool.close();
  }
  const sequelize = createSequelize(databaseUrl, DATABASE_TIMEOUTS);
  sequelize.addHook('afterConnect', prepareStatements);
  initializeModels(sequelize);
  return sequelize;
}
