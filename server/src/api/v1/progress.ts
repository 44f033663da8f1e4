import { Router } from 'express';
import { progressSchema } from '@glowstep/core/contract/progress';
import type { ServerContext } from '../../context';
import { listProgress, saveProgress } from '../../controllers/progress';
import { getBearerToken, getCurrentUser, requireUser } from '../../middleware/authenticate';
import { parseInput } from '../../middleware/parseInput';
import { sendJson } from '../../middleware/sendJson';

export function createProgressRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/progress', async (request, response) => {
    sendJson(response, await listProgress(context, getBearerToken(request)));
  });

  router.post('/progress', requireUser(context), async (request, response) => {
    await saveProgress(context, getCurrentUser(response).id, parseInput(progressSchema, request.body));
    response.status(204).end();
  });

  return router;
}
