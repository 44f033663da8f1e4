import { Router } from 'express';
import { codeRequestSchema, codeVerificationSchema } from '@glowstep/core/contract/auth';
import type { ServerContext } from '../../context';
import { sendSignInCode, signInWithCode } from '../../controllers/signInCodes';
import { revokeToken } from '../../controllers/tokens';
import { getBearerToken, requireUser } from '../../middleware/authenticate';
import { getClientAddress } from '../../middleware/clientAddress';
import { parseInput } from '../../middleware/parseInput';

export function createAuthRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/codes', async (request, response) => {
    await sendSignInCode(context, parseInput(codeRequestSchema, request.body), getClientAddress(request));
    response.status(204).end();
  });

  router.post('/auth/tokens', async (request, response) => {
    const verification = parseInput(codeVerificationSchema, request.body);
    response.json(await signInWithCode(context, verification, getClientAddress(request)));
  });

  router.delete('/auth/tokens/current', requireUser(context), async (request, response) => {
    await revokeToken(getBearerToken(request));
    response.status(204).end();
  });

  return router;
}
