import { ID_PATTERN } from '@glowstep/core/contract/fields';
import { createNotFoundError } from '../HttpError';

/** Validates an id from the request path. A malformed id names no resource, so it gives a 404. */
export function parseId(pathParameter: string): string {
  if (!ID_PATTERN.test(pathParameter)) throw createNotFoundError('Resource');
  return pathParameter.toLowerCase();
}
