import type { Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { authenticateUser } from '../controllers/tokens';
import { HttpError } from '../HttpError';
import type { UserRecord } from '../models/User';

export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireUser(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    response.locals.user = await authenticateUser(context, getBearerToken(request));
    next();
  };
}

/** The user that `requireUser` authenticated earlier in the chain. */
export function getCurrentUser(response: Response): UserRecord {
  return response.locals.user as UserRecord;
}

export const requireEditor: RequestHandler = (_request, response, next) => {
  if (!getCurrentUser(response).isEditor)
    throw new HttpError(403, 'forbidden', 'The editor role is required.');
  next();
};
