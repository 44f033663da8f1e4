import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { ForeignKeyConstraintError } from 'sequelize';
import { ValidationError } from 'yup';
import { getFieldIssues } from '@glowstep/core/contract/fields';
import { createNotFoundError, HttpError } from '../HttpError';
import { isDatabaseOutage } from '../queries/databaseOutage';

/** A failed file response has set these already. */
const FILE_HEADERS = ['Content-Encoding', 'Content-Type', 'ETag', 'Last-Modified'];

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (ValidationError.isError(error)) {
    const fields = getFieldIssues(error);
    return new HttpError(400, 'invalidRequest', `Invalid fields: ${Object.keys(fields).join(', ')}.`, {
      fields,
    });
  }
  if (isDatabaseOutage(error)) return new HttpError(503, 'unavailable', 'The database is unavailable.');
  // A parallel request deleted the row that this one refers to.
  if (error instanceof ForeignKeyConstraintError) return createNotFoundError('Resource');
  // Express and its body parser mark client errors with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 404) return createNotFoundError('File');
  if (status === 413) return new HttpError(413, 'tooLarge', 'The request body exceeds the size limit.');
  if (status >= 400 && status < 500)
    return new HttpError(status, 'invalidRequest', 'The request is malformed.');
  return new HttpError(500, 'internal', 'Internal server error.');
}

function sendError(response: Response, error: HttpError): void {
  for (const name of FILE_HEADERS) response.removeHeader(name);
  response.setHeader('Cache-Control', 'no-store');
  if (error.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  const { retryAfterSec }: { retryAfterSec?: number } = error.extras.details ?? {};
  if (retryAfterSec !== undefined) response.setHeader('Retry-After', retryAfterSec);
  response.status(error.status).json(error.toBody());
}

/** Never calls `next`: Express's default handler would print the error without redaction. */
export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const httpError = toHttpError(error);
    if (httpError.status >= 500) logger.error({ err: error }, 'Request failed');
    if (response.headersSent) response.destroy();
    else sendError(response, httpError);
  };
}
