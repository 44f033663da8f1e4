import { ConnectionError, DatabaseError } from 'sequelize';

/**
 * Connection lost (08), login refused (28), database missing (3D), transaction rolled back (40),
 * out of resources (53), shutting down or starting up (57), and read-only after a failover (25006).
 */
const TRANSIENT_SQLSTATE = /^((08|28|3D|40|53|57)\w{3}|25006)$/;

const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

/** node-postgres gives these errors no code. */
const LOST_CONNECTION_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect)|is not queryable$/;

/** Whether `error` comes from the database's state rather than from the query, so a retry can succeed. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = error instanceof DatabaseError ? error.parent : error;
  return (
    TRANSIENT_SQLSTATE.test(code) || NETWORK_ERROR_CODE.test(code) || LOST_CONNECTION_MESSAGE.test(message)
  );
}
