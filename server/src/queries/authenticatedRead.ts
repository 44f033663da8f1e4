import { TOKEN_IDLE_LIFETIME_DAYS } from '../config/limits';
import type { ServerContext } from '../context';
import { HttpError } from '../HttpError';
import { AuthToken } from '../models/AuthToken';
import { hashToken } from '../security/hashing';
import type { Json } from './json';
import { definePreparedStatement } from './preparedStatements';

/** JSON text never contains this control character unescaped. */
const RECORD_SEPARATOR = '\x1E';

interface StatementResult {
  userId: string;
  isRenewalDue: boolean;
  records: string | null;
}

/**
 * A prepared statement that checks a bearer token and runs `sql` in one round trip. An invalid token throws
 * a 401. In `sql`, `caller.user_id` is the token's user, and `values` are numbered from $2.
 *
 * Rows come back as JSON text that a response can pass on, since decoding and encoding a page of rows in
 * Node takes several times as long as the rest of a request.
 */
export function createAuthenticatedRead<Row>(name: string, sql: string) {
  const executeStatement = definePreparedStatement<StatementResult>(
    name,
    `
    SELECT user_id AS "userId", last_used_at < now() - interval '1 day' AS "isRenewalDue",
           (SELECT string_agg(row_to_json(item)::text, '${RECORD_SEPARATOR}') FROM (${sql}) item) AS records
    FROM auth_tokens caller
    WHERE token_hash = $1 AND last_used_at > now() - interval '${TOKEN_IDLE_LIFETIME_DAYS} days'`,
  );

  return async ({ sequelize }: ServerContext, token: string, values: string[] = []) => {
    const tokenHash = hashToken(token);
    const [result] = await executeStatement(sequelize, [tokenHash, ...values]);
    if (!result) throw new HttpError(401, 'unauthorized', 'A valid bearer token is required.');
    // Renewing once a day keeps a write off almost every request.
    if (result.isRenewalDue) await AuthToken.update({ lastUsedAt: new Date() }, { where: { tokenHash } });
    const rows: Json<Row>[] = result.records?.split(RECORD_SEPARATOR) ?? [];
    return { userId: result.userId, rows };
  };
}
