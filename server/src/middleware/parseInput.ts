import type { AnyObjectSchema, InferType } from 'yup';
import { HttpError } from '../HttpError';

/** Validates a request body or query against a contract schema. Unknown keys are dropped. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new HttpError(400, 'invalidRequest', 'The request body must be a JSON object.');
  }
  // yup looks up every input key in a plain object, so a key such as "constructor" would make it throw.
  const knownEntries = Object.entries(input).filter(([key]) => Object.hasOwn(schema.fields, key));
  return schema.validateSync(Object.fromEntries(knownEntries), { abortEarly: false, stripUnknown: true });
}
