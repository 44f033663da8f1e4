import express, { Router } from 'express';
import {
  authorizationRequestSchema,
  confirmedGrantSchema,
  signInGrantSchema,
  type SignInProviderList,
} from '@glowstep/core/contract/platformSignIn';
import { MAX_JSON_BODY_BYTES } from '../../config/limits';
import type { ServerContext } from '../../context';
import { finishAuthorization, startAuthorization } from '../../controllers/platformSignIn/authorization';
import { redeemGrant } from '../../controllers/platformSignIn/grants';
import { getClientAddress } from '../../middleware/clientAddress';
import { parseInput } from '../../middleware/parseInput';

const readFormText = express.text({ type: 'application/x-www-form-urlencoded', limit: MAX_JSON_BODY_BYTES });

export function createPlatformSignInRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/auth/providers', (_request, response) => {
    response.json({ providers: [...context.identityProviders.keys()] } satisfies SignInProviderList);
  });

  router.get('/auth/providers/:provider/start', async (request, response) => {
    const query = parseInput(authorizationRequestSchema, request.query);
    response.redirect(
      303,
      await startAuthorization(context, request.params.provider, query, getClientAddress(request)),
    );
  });

  router.get('/auth/providers/:provider/callback', async (request, response) => {
    const { searchParams } = new URL(request.originalUrl, context.settings.publicUrl);
    response.redirect(303, await finishAuthorization(context, request.params.provider, searchParams));
  });

  router.post('/auth/providers/:provider/callback', readFormText, async (request, response) => {
    const fields = new URLSearchParams(typeof request.body === 'string' ? request.body : '');
    response.redirect(303, await finishAuthorization(context, request.params.provider, fields));
  });

  router.post('/auth/grants', async (request, response) => {
    const grant = parseInput(signInGrantSchema, request.body);
    response.json(await redeemGrant(context, grant, getClientAddress(request)));
  });

  router.post('/auth/grants/confirmed', async (request, response) => {
    const grant = parseInput(confirmedGrantSchema, request.body);
    response.json(await redeemGrant(context, grant, getClientAddress(request)));
  });

  return router;
}
