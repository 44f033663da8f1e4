import { Router } from 'express';
import { profileUpdateSchema } from '@glowstep/core/contract/profile';
import type { ServerContext } from '../../context';
import { deleteAccount, serializeUser, updateProfile } from '../../controllers/profile';
import { getCurrentUser } from '../../middleware/authenticate';
import { parseInput } from '../../middleware/parseInput';

export function createProfileRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/profile', (_request, response) => {
    response.json(serializeUser(getCurrentUser(response)));
  });

  router.patch('/profile', async (request, response) => {
    response.json(
      await updateProfile(getCurrentUser(response), parseInput(profileUpdateSchema, request.body)),
    );
  });

  router.delete('/profile', async (_request, response) => {
    await deleteAccount(context, getCurrentUser(response));
    response.status(204).end();
  });

  return router;
}
