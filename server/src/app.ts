import compression from 'compression';
import express, { Router, type Express, type RequestHandler } from 'express';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { createApiRouter } from './api/v1';
import type { ServerContext } from './context';
import { createNotFoundError } from './HttpError';
import { handleErrors } from './middleware/handleErrors';
import { logRequests } from './middleware/logRequests';
import { setApiHeaders, setPageHeaders } from './middleware/securityHeaders';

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
  app.disable('x-powered-by');
  app.use(
    API_BASE_PATH,
    Router().use(setApiHeaders, logRequests(context.logger), compressResponses, createApiRouter(context)),
  );
  app.use(setPageHeaders());
  app.use('/api', rejectUnknownPath);
  app.use(webHandler, rejectUnknownPath);
  app.use(handleErrors(context.logger));
  return app;
}
