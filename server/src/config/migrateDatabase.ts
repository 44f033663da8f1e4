import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Sequelize, Transaction } from 'sequelize';
import { Umzug } from 'umzug';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../migrations');

function createMigrator(sequelize: Sequelize, transaction: Transaction): Umzug {
  const runSql = (sql: string, bind?: string[]) => sequelize.query(sql, { transaction, bind });
  return new Umzug({
    logger: undefined,
    migrations: {
      glob: ['*.ts', { cwd: MIGRATION_DIRECTORY }],
      resolve: ({ name }) => ({
        name: path.parse(name).name,
        async up() {
          const moduleUrl = pathToFileURL(path.join(MIGRATION_DIRECTORY, name)).href;
          const { sql } = (await import(moduleUrl)) as { sql: string };
          await runSql(sql);
        },
      }),
    },
    // Umzug's SequelizeStorage writes outside the transaction, so it could record a rolled-back migration.
    storage: {
      async executed() {
        await runSql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
        const [rows] = await runSql('SELECT name FROM migrations');
        return (rows as { name: string }[]).map(({ name }) => name);
      },
      async logMigration({ name }) {
        await runSql('INSERT INTO migrations VALUES ($1)', [name]);
      },
      async unlogMigration({ name }) {
        await runSql('DELETE FROM migrations WHERE name = $1', [name]);
      },
    },
  });
}

/** Applies pending migrations atomically. The advisory lock serialises processes that start together. */
export async function migrateDatabase(sequelize: Sequelize): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    await sequelize.query("SELECT pg_advisory_xact_lock(hashtext('glowstep.migrations'))", { transaction });
    await createMigrator(sequelize, transaction).up();
  });
}
