import { existsSync } from 'node:fs';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

/** A failure that the operator can fix. Commands print its message without a stack trace. */
export class ConfigurationError extends Error {}

/** Variables that are already set take precedence over the file. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Validates environment variables, naming every invalid one. A blank variable counts as unset. */
export function readEnvironment<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): InferType<Schema> {
  const values = Object.fromEntries(
    Object.keys(schema.fields).map((name) => [name, environment[name]?.trim() || undefined]),
  );
  try {
    return schema.validateSync(values, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new ConfigurationError(`Invalid settings:\n  ${error.errors.join('\n  ')}`);
  }
}
