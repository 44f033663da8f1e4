import { Router } from 'express';
import { pageQuerySchema } from '@glowstep/core/contract/paging';
import type { ServerContext } from '../../context';
import { getRoutine, listRoutines } from '../../controllers/routines';
import { getBearerToken } from '../../middleware/authenticate';
import { parseId } from '../../middleware/parseId';
import { parseInput } from '../../middleware/parseInput';
import { sendJson } from '../../middleware/sendJson';

export function createRoutinesRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/routines', async (request, response) => {
    const { cursor } = parseInput(pageQuerySchema, request.query);
    const page = await listRoutines(context, getBearerToken(request), cursor);
    // The catalogue holds nothing personal, so a client may keep a page and revalidate it by its ETag.
    response.set('Cache-Control', 'private, no-cache').type('json').send(page);
  });

  router.get('/routines/:routineId', async (request, response) => {
    const routine = await getRoutine(context, getBearerToken(request), parseId(request.params.routineId));
    sendJson(response, JSON.stringify(routine));
  });

  return router;
}
