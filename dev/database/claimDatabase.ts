import { ConfigurationError } from '@glowstep/server/config/environment';
import { queryDatabase } from './databases';

const MARKER_TABLE = 'development_marker';

/** Marks an empty database as a development database, and refuses any other before it is migrated or seeded. */
export async function claimDatabase(databaseUrl: string): Promise<void> {
  const tables = await queryDatabase<{ tablename: string }>(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  );
  if (tables.some(({ tablename }) => tablename === MARKER_TABLE)) return;
  if (tables.length > 0) {
    const databaseName = new URL(databaseUrl).pathname.slice(1);
    throw new ConfigurationError(
      `Refusing to seed "${databaseName}": it holds tables that the development server did not create.\n` +
        'Set DATABASE_URL to a new database name; the database is created for you.',
    );
  }
  await queryDatabase(databaseUrl, `CREATE TABLE ${MARKER_TABLE} ()`);
}
