import { Router } from 'express';
import type { ServerContext } from '../../context';
import { requireEditor } from '../../middleware/authenticate';

export function createStudioRouter(_context: ServerContext): Router {
  const router = Router();
  router.use('/studio', requireEditor);
  return router;
}
