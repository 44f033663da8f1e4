import { number, string, type ValidationError } from 'yup';
import type { FieldIssue } from './errors';

const INVALID: FieldIssue = { key: 'invalid' };

/** A yup message that carries a translatable `FieldIssue` in place of English text. */
export function createMessage(key: string, values?: FieldIssue['values']): () => FieldIssue {
  return () => ({ key, values });
}

/** The first issue of each invalid field. yup's built-in English messages become `invalid`. */
export function getFieldIssues(error: ValidationError): Record<string, FieldIssue> {
  const issues: Record<string, FieldIssue> = {};
  for (const { path = '', errors } of error.inner.length > 0 ? error.inner : [error]) {
    const message: string | FieldIssue = errors[0];
    issues[path] ??= typeof message === 'string' ? INVALID : message;
  }
  return issues;
}

/** NFC composes at most four code points, of at most two UTF-16 units each, into one. */
const MAX_UNITS_PER_CHARACTER = 8;

function normalizeText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  // NFC takes quadratic time on a run of combining marks, so text that cannot fit anyway is left alone.
  return line.length > maxLength * MAX_UNITS_PER_CHARACTER ? line : line.normalize('NFC');
}

/** One trimmed line of text. Length counts code points, as PostgreSQL does. */
export function createTextField(maxLength: number) {
  return string()
    .transform((value: unknown) => (typeof value === 'string' ? normalizeText(value, maxLength) : value))
    .matches(/^[^\p{Cc}\p{Cs}]*$/u, createMessage('invalid'))
    .test(
      'maxLength',
      createMessage('tooLong', { max: maxLength }),
      (value) => [...(value ?? '')].length <= maxLength,
    );
}

function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  if (normalized === '') return null;
  return /^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

/** A number from `min` to `max`. Typed text may use a decimal comma; blank text casts to null. */
export function createNumberField(min: number, max: number) {
  const outOfRange = createMessage('outOfRange', { min, max });
  return number()
    .transform((value: unknown, input: unknown) => (typeof input === 'string' ? parseDecimal(input) : value))
    .typeError(createMessage('notNumber'))
    .min(min, outOfRange)
    .max(max, outOfRange);
}

export function createIntegerField(min: number, max: number) {
  return createNumberField(min, max).integer(createMessage('notInteger'));
}

export function createEnumField<Value extends string>(values: readonly Value[]) {
  return string<Value>().oneOf(values).required(createMessage('required'));
}

export const ID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const idField = string().lowercase().matches(ID_PATTERN).required(createMessage('required'));

/** An ISO 8601 instant in UTC, exactly as `Date.prototype.toISOString` writes it. */
export const timestampField = string()
  .required(createMessage('required'))
  .matches(/^2\d{3}-/)
  .test('timestamp', createMessage('invalid'), (value) => new Date(value).toJSON() === value);
