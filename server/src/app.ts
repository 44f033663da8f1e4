import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { createApiRouter } from './api/v1';
import type { ServerContext } from './context';
import { createNotFoundError } from './HttpError';
import { handleErrors } from './middleware/handleErrors';
import { logRequests } from './middleware/logRequests';
import { setSecurityHeaders } from './middleware/securityHeaders';

/** Keeps a user's data out of the browser's cache. Routes that may be cached override the header. */
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** A 206 is left alone, because its Content-Range counts uncompressed bytes. */
const compressResponses = compression({
  filter: (request, response) => response.statusCode === 200 && compression.filter(request, response),
});

const rejectUnknownPath: RequestHandler = () => {
  throw createNotFoundError('Path');
};

/** `webHandler` answers every request outside the API. */
export function createApp(context: ServerContext, webHandler: RequestHandler): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.use(setSecurityHeaders());
  app.use(
    API_BASE_PATH,
    logRequests(context.logger),
    disableCaching,
    compressResponses,
    createApiRouter(context),
  );
  app.use('/api', rejectUnknownPath);
  app.use(webHandler, rejectUnknownPath);
  app.use(handleErrors(context.logger));
  return app;
}
