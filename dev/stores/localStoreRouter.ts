import express, { Router } from 'express';
import type { ServerContext } from '@glowstep/server/context';
import { LocalPurchaseRecord } from './LocalPurchaseRecord';
import { createLocalPurchase, updateLocalPurchase } from './localStore';
import { LOCAL_STORE_PATH, type LocalOrder, type LocalPurchaseUpdate } from './localStoreContract';

/** What the dev app calls in place of StoreKit and Play Billing. */
export function createLocalStoreRouter(context: ServerContext): Router {
  const router = Router();

  router.get(LOCAL_STORE_PATH, async (request, response) => {
    const where = { accountId: String(request.query.accountId) };
    response.json(await LocalPurchaseRecord.findAll({ where, order: ['createdAt'] }));
  });

  router.post(LOCAL_STORE_PATH, express.json(), async (request, response) => {
    response.json(await createLocalPurchase(request.body as LocalOrder));
  });

  router.patch(`${LOCAL_STORE_PATH}/:id`, express.json(), async (request, response) => {
    await updateLocalPurchase(context, request.params.id, request.body as LocalPurchaseUpdate);
    response.status(204).end();
  });

  return router;
}
