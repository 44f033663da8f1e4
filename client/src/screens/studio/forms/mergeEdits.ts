type Item = { id: string };
type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function toFields(value: Fields | Item[]): Fields {
  return Array.isArray(value) ? Object.fromEntries(value.map((item) => [item.id, item])) : value;
}

function mergeFields(original: Fields, edited: Fields, latest: Fields): Fields {
  const entries = Object.keys({ ...edited, ...latest }).map((key) => [
    key,
    mergeEdits(original[key], edited[key], latest[key]),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/**
 * A three-way merge of form values: `latest`, except wherever `edited` differs from `original`.
 * The items of an array are matched by `id`.
 */
export function mergeEdits<Value>(original: Value, edited: Value, latest: Value): Value {
  if (JSON.stringify(edited) === JSON.stringify(original)) return latest;
  if (!isObject(original) || !isObject(edited) || !isObject(latest)) return edited;
  const merged = mergeFields(toFields(original), toFields(edited), toFields(latest));
  return (Array.isArray(edited) ? Object.values(merged) : merged) as Value;
}
