import express, { Router } from 'express';
import { MAX_JSON_BODY_BYTES } from '../../config/limits';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../HttpError';
import { requireUser } from '../../middleware/authenticate';
import { createAuthRouter } from './auth';
import { createHealthRouter } from './health';
import { createMediaRouter } from './media';
import { createPlatformSignInRouter } from './platformSignIn';
import { createProfileRouter } from './profile';
import { createProgressRouter } from './progress';
import { createRoutinesRouter } from './routines';
import { createSessionsRouter } from './sessions';
import { createStudioRouter } from './studio';
import { createStudioUploadsRouter } from './studioUploads';
import { createSubscriptionsRouter } from './subscriptions';

/** Routers declare full paths and are mounted without a prefix, so that the routes can be enumerated. */
export function createApiRouter(context: ServerContext): Router {
  const router = Router();
  // The routers above `requireUser` authenticate themselves, or are public.
  router.use(createRoutinesRouter(context));
  // Uploads stream their bodies, JSON pose tracks included, so they come before the JSON parser.
  router.use(createStudioUploadsRouter(context));
  router.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  router.use(createSessionsRouter(context));
  router.use(createProgressRouter(context));

  router.use(createHealthRouter(context));
  router.use(createMediaRouter(context));
  router.use(createAuthRouter(context));
  router.use(createPlatformSignInRouter(context));

  router.use(requireUser(context));
  router.use(createProfileRouter(context));
  router.use(createSubscriptionsRouter(context));
  router.use(createStudioRouter(context));

  router.use(() => {
    throw createNotFoundError('Route');
  });
  return router;
}
