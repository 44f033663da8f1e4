/** The JSON text of a `Value`. The property exists only to carry the type. */
export type Json<Value> = string & { readonly parsed?: Value };

export function parseJson<Value>(json: Json<Value>): Value {
  return JSON.parse(json) as Value;
}

export function joinJsonArray<Item>(items: Json<Item>[]): Json<Item[]> {
  return `[${items.join(',')}]`;
}

/** The SQL expression that formats `column` as `Date.prototype.toJSON` does. */
export function formatTimestampSql(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
