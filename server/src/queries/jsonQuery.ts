import type pg from 'pg';

/** JSON text never contains this control character unescaped. */
const RECORD_SEPARATOR = '\x1E';

/** The JSON text of a `Value`. */
export type Json<Value> = string & { readonly parsed?: Value };

/**
 * A prepared statement whose rows PostgreSQL serialises. Responses pass that text on as it is, since
 * decoding and encoding a page of rows in Node takes several times as long as the rest of a request.
 */
export function createJsonQuery<Row>(name: string, sql: string) {
  // One aggregated value arrives in fewer socket reads than a stream of rows.
  const text = `SELECT string_agg(row_to_json(item)::text, '${RECORD_SEPARATOR}') AS records FROM (${sql}) item`;
  return async (readPool: pg.Pool, values: string[]): Promise<Json<Row>[]> => {
    const { rows } = await readPool.query<{ records: string | null }>({ name, text, values });
    return rows[0].records?.split(RECORD_SEPARATOR) ?? [];
  };
}

/** The SQL expression that formats `column` as `Date.prototype.toISOString` does. */
export function formatTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export function joinJsonArray<Item>(items: Json<Item>[]): Json<Item[]> {
  return `[${items.join(',')}]`;
}

export function parseJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json) as Value;
}
