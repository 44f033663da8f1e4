import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ConnectionError } from 'sequelize';
import { ValidationError } from 'yup';
import type { ApiErrorBody } from '@glowstep/core/contract/errors';
import { getFieldIssues } from '@glowstep/core/contract/fields';
import { HttpError } from '../HttpError';

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (ValidationError.isError(error)) {
    const fields = getFieldIssues(error);
    return new HttpError(400, 'invalidRequest', `Invalid fields: ${Object.keys(fields).join(', ')}.`, {
      fields,
    });
  }
  if (error instanceof ConnectionError)
    return new HttpError(503, 'unavailable', 'The database is unavailable.');
  // Express and its body parser mark client errors with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 404) return new HttpError(404, 'notFound', 'File not found.');
  if (status === 413) return new HttpError(413, 'tooLarge', 'The request body exceeds the size limit.');
  if (status < 500) return new HttpError(status, 'invalidRequest', 'The request is malformed.');
  return new HttpError(500, 'internal', 'Internal server error.');
}

export function handleErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, extras } = toHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    const body: ApiErrorBody = { error: { code, message, ...extras } };
    response.status(status).json(body);
  };
}
