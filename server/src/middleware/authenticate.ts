import type { Request, RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { findUserByToken } from '../controllers/tokens';
import { HttpError } from '../HttpError';
import type { UserRecord } from '../models/User';

export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function requireUser(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const user = await findUserByToken(context, getBearerToken(request));
    if (!user) throw new HttpError(401, 'unauthorized', 'A valid bearer token is required.');
    response.locals.user = user;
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
