import { Router, type Request, type RequestHandler } from 'express';
import { pageQuerySchema } from '@glowstep/core/contract/paging';
import {
  chapterOrderSchema,
  chapterSchema,
  coverFrameSchema,
  routineDetailsSchema,
  timelineSchema,
} from '@glowstep/core/contract/studio';
import type { StudioStatus } from '@glowstep/core/contract/studioResponses';
import type { ServerContext } from '../../context';
import type { LockedRoutine } from '../../controllers/studio/changeRoutine';
import {
  createRoutine,
  deleteRoutine,
  editRoutine,
  updateDetails,
} from '../../controllers/studio/editRoutine';
import { discardUpload, retryJob } from '../../controllers/studio/jobs';
import { publishRoutine, unpublishRoutine } from '../../controllers/studio/publishing';
import { getStudioRoutine, listStudioRoutines } from '../../controllers/studio/readRoutines';
import { selectCoverFrame } from '../../controllers/studio/uploads';
import { isFfmpegAvailable } from '../../media/checkVideo';
import { requireEditor } from '../../middleware/authenticate';
import { parseId } from '../../middleware/parseId';
import { parseInput } from '../../middleware/parseInput';
import {
  addChapter,
  removeChapter,
  removeChapterClip,
  removeUploadedTrack,
  reorderChapters,
  saveTimeline,
  updateChapter,
} from '../../studio/editChapters';
import { CHAPTER_PATH, parseChapterId, parseEditTarget, parseJobId, ROUTINE_PATH } from './studioParameters';

export function createStudioRouter(context: ServerContext): Router {
  const router = Router();
  router.use('/studio', requireEditor);

  function handleEdit(
    change: (locked: LockedRoutine, request: Request) => void | Promise<void>,
    status = 200,
  ): RequestHandler {
    return async (request, response) => {
      const routine = await editRoutine(context, parseEditTarget(request), (locked) =>
        change(locked, request),
      );
      response.status(status).json(routine);
    };
  }

  router.get('/studio/status', async (_request, response) => {
    response.json({ isFfmpegAvailable: await isFfmpegAvailable() } satisfies StudioStatus);
  });

  router.get('/studio/routines', async (request, response) => {
    response.json(await listStudioRoutines(context, parseInput(pageQuerySchema, request.query).cursor));
  });
  router.post('/studio/routines', async (request, response) => {
    response.status(201).json(await createRoutine(context, parseInput(routineDetailsSchema, request.body)));
  });
  router.get(ROUTINE_PATH, async (request, response) => {
    response.json(await getStudioRoutine(context, parseId(request.params.routineId)));
  });
  router.put(
    ROUTINE_PATH,
    handleEdit((locked, { body }) => updateDetails(locked, parseInput(routineDetailsSchema, body))),
  );
  router.delete(ROUTINE_PATH, async (request, response) => {
    await deleteRoutine(context, parseEditTarget(request));
    response.status(204).end();
  });
  router.post(`${ROUTINE_PATH}/cover-frame`, async (request, response) => {
    const { timeMs } = parseInput(coverFrameSchema, request.body);
    response.json(await selectCoverFrame(context, parseEditTarget(request), timeMs));
  });

  router.post(
    `${ROUTINE_PATH}/publish`,
    handleEdit((locked, request) => publishRoutine(locked, parseEditTarget(request).revision)),
  );
  router.post(`${ROUTINE_PATH}/unpublish`, handleEdit(unpublishRoutine));

  router.post(
    `${ROUTINE_PATH}/jobs/:jobId/retry`,
    handleEdit((locked, request) => retryJob(locked, parseJobId(request))),
  );
  router.delete(
    `${ROUTINE_PATH}/jobs/:jobId`,
    handleEdit((locked, request) => discardUpload(locked, parseJobId(request))),
  );

  router.put(
    `${ROUTINE_PATH}/timeline`,
    handleEdit(({ draft }, { body }) => saveTimeline(draft, parseInput(timelineSchema, body))),
  );
  router.put(
    `${ROUTINE_PATH}/chapter-order`,
    handleEdit(({ draft }, { body }) =>
      reorderChapters(draft, parseInput(chapterOrderSchema, body).chapterIds),
    ),
  );
  router.post(
    `${ROUTINE_PATH}/chapters`,
    handleEdit(({ draft }, { body }) => addChapter(draft, parseInput(chapterSchema, body)), 201),
  );
  router.put(
    CHAPTER_PATH,
    handleEdit(({ draft }, request) =>
      updateChapter(draft, parseChapterId(request), parseInput(chapterSchema, request.body)),
    ),
  );
  router.delete(
    CHAPTER_PATH,
    handleEdit(({ draft }, request) => removeChapter(draft, parseChapterId(request))),
  );
  router.delete(
    `${CHAPTER_PATH}/video`,
    handleEdit(({ draft }, request) => removeChapterClip(draft, parseChapterId(request))),
  );
  router.delete(
    `${CHAPTER_PATH}/pose-track`,
    handleEdit(({ draft }, request) => removeUploadedTrack(draft, parseChapterId(request))),
  );

  return router;
}
