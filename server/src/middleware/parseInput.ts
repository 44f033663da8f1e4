import { ArraySchema, ObjectSchema, ValidationError, type AnyObjectSchema, type InferType } from 'yup';
import { MAX_JSON_ARRAY_LENGTH } from '../config/limits';
import { HttpError } from '../HttpError';

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Drops unknown keys, and rejects an object or array where `schema` has none. yup casts before it
 * validates, and throws a TypeError on a key such as "constructor" or on an object in place of a string.
 */
function matchStructure(schema: unknown, value: unknown, path: string): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    // yup validates every item, and reports each, even when the array is too long.
    if (value.length > MAX_JSON_ARRAY_LENGTH) {
      throw new HttpError(413, 'tooLarge', `${path} has more than ${MAX_JSON_ARRAY_LENGTH} items.`);
    }
    return value.map((item, index) => matchStructure(schema.innerType, item, `${path}[${index}]`));
  }
  if (schema instanceof ObjectSchema && isObject(value)) {
    const knownEntries = Object.entries(value).filter(([key]) => Object.hasOwn(schema.fields, key));
    return Object.fromEntries(
      knownEntries.map(([key, item]) => [
        key,
        matchStructure(schema.fields[key], item, path ? `${path}.${key}` : key),
      ]),
    );
  }
  throw new ValidationError('Unexpected object or array.', undefined, path);
}

/** Validates a request body or query against a contract schema. Unknown keys are dropped. */
export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (!isObject(input)) throw new HttpError(400, 'invalidRequest', 'The request body must be a JSON object.');
  return schema.validateSync(matchStructure(schema, input, ''), {
    abortEarly: false,
    stripUnknown: true,
    disableStackTrace: true,
  });
}
