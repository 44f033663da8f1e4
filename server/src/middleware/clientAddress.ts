import type { Request } from 'express';

/** The subject of per-client rate limits. */
export function getClientAddress(request: Request): string {
  return request.ip ?? '';
}
