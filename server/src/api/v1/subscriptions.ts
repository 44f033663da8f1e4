import { Router } from 'express';
import type { ServerContext } from '../../context';
import { getEntitlement } from '../../controllers/entitlement';
import { getCurrentUser } from '../../middleware/authenticate';

export function createSubscriptionsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/entitlement', async (_request, response) => {
    response.json(await getEntitlement(context, getCurrentUser(response).id));
  });

  return router;
}
