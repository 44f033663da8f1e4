import { Router } from 'express';
import { pageQuerySchema } from '@glowstep/core/contract/paging';
import {
  durationTotalsQuerySchema,
  historyDeletionSchema,
  sessionSchema,
} from '@glowstep/core/contract/sessions';
import type { ServerContext } from '../../context';
import {
  deleteSession,
  deleteSessionsUntil,
  listSessions,
  saveSession,
  sumDurations,
} from '../../controllers/sessions';
import { getBearerToken, getCurrentUser, requireUser } from '../../middleware/authenticate';
import { parseId } from '../../middleware/parseId';
import { parseInput } from '../../middleware/parseInput';
import { sendJson } from '../../middleware/sendJson';

export function createSessionsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/sessions', async (request, response) => {
    const { cursor } = parseInput(pageQuerySchema, request.query);
    sendJson(response, await listSessions(context, getBearerToken(request), cursor));
  });

  router.use('/sessions', requireUser(context));

  router.get('/sessions/durations', async (request, response) => {
    const { before } = parseInput(durationTotalsQuerySchema, request.query);
    response.json(await sumDurations(getCurrentUser(response).id, before));
  });

  router.post('/sessions', async (request, response) => {
    await saveSession(context, getCurrentUser(response), parseInput(sessionSchema, request.body));
    response.status(204).end();
  });

  router.delete('/sessions', async (request, response) => {
    const { until } = parseInput(historyDeletionSchema, request.query);
    await deleteSessionsUntil(getCurrentUser(response).id, until);
    response.status(204).end();
  });

  router.delete('/sessions/:sessionId', async (request, response) => {
    await deleteSession(getCurrentUser(response).id, parseId(request.params.sessionId));
    response.status(204).end();
  });

  return router;
}
