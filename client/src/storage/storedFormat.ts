export interface StoredFormat<Value> {
  serialize(value: Value): string;
  /** Returns undefined for text that is missing, malformed, of another version or off the schema. */
  parse(text: string | null): Value | undefined;
}

interface Validator<Value> {
  validateSync(value: unknown): Value;
}

/** JSON of the form `{ version, value }`, whose value is checked against a yup schema when it is read. */
export function createStoredFormat<Value>(version: number, schema: Validator<Value>): StoredFormat<Value> {
  return {
    serialize: (value) => JSON.stringify({ version, value }),
    parse(text) {
      if (text === null) return undefined;
      try {
        const envelope = JSON.parse(text) as { version?: unknown; value?: unknown };
        return envelope.version === version ? schema.validateSync(envelope.value) : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
