import { Router } from 'express';
import type { ServerContext } from '../../context';

export function createHealthRouter({ sequelize }: ServerContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await sequelize.authenticate();
    response.json({ status: 'ok' });
  });

  return router;
}
