import { Router } from 'express';
import { purchaseClaimSchema, type StoreProducts } from '@glowstep/core/contract/entitlement';
import type { ServerContext } from '../../context';
import { getEntitlement } from '../../controllers/entitlement';
import { claimPurchase } from '../../controllers/subscriptions/claimPurchase';
import { getCurrentUser } from '../../middleware/authenticate';
import { parseInput } from '../../middleware/parseInput';

export function createSubscriptionsRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/entitlement', async (_request, response) => {
    response.json(await getEntitlement(context, getCurrentUser(response).id));
  });

  router.get('/stores/:store/products', (request, response) => {
    const productIds = context.stores.get(request.params.store)?.productIds ?? [];
    response.json({ productIds } satisfies StoreProducts);
  });

  router.post('/stores/:store/purchases', async (request, response) => {
    const userId = getCurrentUser(response).id;
    const claim = parseInput(purchaseClaimSchema, request.body);
    await claimPurchase(context, { ...claim, storeName: request.params.store, userId });
    response.json(await getEntitlement(context, userId));
  });

  return router;
}
