import { Router } from 'express';
import type { ServerContext } from '../../context';
import { uploadCover, uploadPoseTrack, uploadVideo } from '../../controllers/studio/uploads';
import { requireEditor, requireUser } from '../../middleware/authenticate';
import { CHAPTER_PATH, parseChapterId, parseEditTarget, ROUTINE_PATH } from './studioParameters';

/** These routes stream their bodies, so they are mounted before the JSON parser and authenticate themselves. */
export function createStudioUploadsRouter(context: ServerContext): Router {
  const router = Router();
  const guards = [requireUser(context), requireEditor];

  router.put(`${ROUTINE_PATH}/cover`, ...guards, async (request, response) => {
    response.json(await uploadCover(context, parseEditTarget(request), request));
  });
  router.put(`${ROUTINE_PATH}/video`, ...guards, async (request, response) => {
    response.json(await uploadVideo(context, parseEditTarget(request), null, request));
  });
  router.put(`${CHAPTER_PATH}/video`, ...guards, async (request, response) => {
    response.json(await uploadVideo(context, parseEditTarget(request), parseChapterId(request), request));
  });
  router.put(`${CHAPTER_PATH}/pose-track`, ...guards, async (request, response) => {
    response.json(await uploadPoseTrack(context, parseEditTarget(request), parseChapterId(request), request));
  });

  return router;
}
