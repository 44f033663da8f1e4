import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://glowstep:glowstep@127.0.0.1:5432/glowstep_dev';

const CREATE_ROLE_SQL = "CREATE ROLE glowstep LOGIN CREATEDB PASSWORD 'glowstep'";

const COMMANDS =
  process.platform === 'darwin'
    ? { start: 'brew services start postgresql', psql: 'psql postgres' }
    : { start: 'sudo service postgresql start', psql: 'sudo -u postgres psql' };

/** One short message with the cause, a command that fixes it and an address that then works. */
export function describeConnectionFailure(databaseUrl: string, error: Error): string {
  const { host } = new URL(databaseUrl);
  const isRefusedLogin = error instanceof pg.DatabaseError || error.message.startsWith('SASL');
  const createRole = `${COMMANDS.psql} -c "${CREATE_ROLE_SQL}"`;
  const advice = isRefusedLogin
    ? `PostgreSQL at ${host} refused: ${error.message}. Create a login for Glowstep:\n  ${createRole}`
    : `PostgreSQL is not reachable at ${host}. Start it and, the first time, create a login:\n  ${COMMANDS.start}\n  ${createRole}`;
  return `${advice}\nThe default address then works. To use another, set it in the environment or in .env:\n  DATABASE_URL=${DEFAULT_DATABASE_URL}`;
}
