import express, { type Express, type RequestHandler } from 'express';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { createApiRouter } from './api/v1';
import type { ServerContext } from './context';
import { handleErrors } from './middleware/handleErrors';
import { setSecurityHeaders } from './middleware/securityHeaders';

/** `webHandler` answers every request outside the API. */
export function createApp(context: ServerContext, webHandler: RequestHandler): Express {
  const app = express();
  app.set('trust proxy', context.settings.trustedProxyCount);
  app.use(setSecurityHeaders());
  app.use(API_BASE_PATH, createApiRouter(context));
  app.use(webHandler);
  app.use(handleErrors(context.logger));
  return app;
}
