import { readFileSync } from 'node:fs';
import { getSamplePath, readSampleRoutines } from '../../../../dev/samples/manifest';
import { ROUTINE_DETAILS } from '../studio';
import { PAGE_QUERY } from './userRoutes';

const ROUTINE = '/studio/routines/:routineId';
const CHAPTER = `${ROUTINE}/chapters/:chapterId`;
const CHAPTER_TIMES = { title: 'Part 1', startMs: 0, endMs: 8000 };
const BEAT_CORRECTION = { exactBpm: 120.5, firstCountMs: 250 };

const [sample] = readSampleRoutines();
const COVER = readFileSync(getSamplePath(sample.coverFile));
const VIDEO = readFileSync(getSamplePath(sample.chapters[0].videoFile));
const POSE_TRACK = readFileSync(getSamplePath(sample.chapters[0].poseTrackFile));

/** Creates a draft with one chapter and no media, and returns the input that names it. */
async function createDraftInput({ accounts: { editor } }) {
  const { body: draft } = await editor.api.post('/studio/routines').send(ROUTINE_DETAILS).expect(201);
  const { body } = await editor.api
    .post(`/studio/routines/${draft.id}/chapters`)
    .query({ revision: draft.revision })
    .send(CHAPTER_TIMES)
    .expect(201);
  return {
    params: { routineId: body.id, chapterId: body.chapters[0].id },
    query: { revision: body.revision },
  };
}

function extendDraftInput(createContent) {
  return async (fixture) => {
    const input = await createDraftInput(fixture);
    return { ...input, ...createContent(input.params) };
  };
}

async function createJobInput(fixture) {
  const { params, query } = await createDraftInput(fixture);
  const upload = fixture.accounts.editor.api.put(`/studio/routines/${params.routineId}/video`);
  const { body } = await upload.query(query).send(VIDEO).expect(200);
  return { params: { ...params, jobId: body.jobs[0].id }, query: { revision: body.revision } };
}

const VIDEO_UPLOAD = {
  status: 200,
  needsFfmpeg: true,
  createInput: extendDraftInput(() => ({ rawBody: VIDEO })),
};

export const EDITOR_ROUTES = {
  'GET /studio/status': { status: 200 },
  'GET /studio/routines': { status: 200, createInput: () => ({ query: PAGE_QUERY }) },
  'POST /studio/routines': { status: 201, createInput: () => ({ body: ROUTINE_DETAILS }) },
  [`GET ${ROUTINE}`]: { status: 200, createInput: createDraftInput },
  [`PUT ${ROUTINE}`]: { status: 200, createInput: extendDraftInput(() => ({ body: ROUTINE_DETAILS })) },
  [`DELETE ${ROUTINE}`]: { status: 204, createInput: createDraftInput },
  // The draft has no video, so an editor's request passes the guard and is refused by the controller.
  [`POST ${ROUTINE}/publish`]: { status: 409, createInput: createDraftInput },
  [`POST ${ROUTINE}/cover-frame`]: {
    status: 404,
    createInput: extendDraftInput(() => ({ body: { timeMs: 0 } })),
  },
  [`POST ${ROUTINE}/unpublish`]: { status: 200, createInput: createDraftInput },
  [`PUT ${ROUTINE}/cover`]: { status: 200, createInput: extendDraftInput(() => ({ rawBody: COVER })) },
  [`PUT ${ROUTINE}/video`]: VIDEO_UPLOAD,
  [`POST ${ROUTINE}/jobs/:jobId/retry`]: { status: 200, needsFfmpeg: true, createInput: createJobInput },
  [`DELETE ${ROUTINE}/jobs/:jobId`]: { status: 200, needsFfmpeg: true, createInput: createJobInput },
  [`PUT ${ROUTINE}/timeline`]: {
    status: 200,
    createInput: extendDraftInput(({ chapterId }) => ({
      body: { ...BEAT_CORRECTION, chapters: [{ ...CHAPTER_TIMES, id: chapterId }] },
    })),
  },
  [`PUT ${ROUTINE}/chapter-order`]: {
    status: 200,
    createInput: extendDraftInput(({ chapterId }) => ({ body: { chapterIds: [chapterId] } })),
  },
  [`POST ${ROUTINE}/chapters`]: {
    status: 201,
    createInput: extendDraftInput(() => ({ body: { title: 'Part 2', startMs: 8000, endMs: 16_000 } })),
  },
  [`PUT ${CHAPTER}`]: {
    status: 200,
    createInput: extendDraftInput(() => ({ body: { ...CHAPTER_TIMES, ...BEAT_CORRECTION } })),
  },
  [`DELETE ${CHAPTER}`]: { status: 200, createInput: createDraftInput },
  [`PUT ${CHAPTER}/video`]: VIDEO_UPLOAD,
  [`DELETE ${CHAPTER}/video`]: { status: 200, createInput: createDraftInput },
  [`PUT ${CHAPTER}/pose-track`]: {
    status: 200,
    createInput: extendDraftInput(() => ({ rawBody: POSE_TRACK })),
  },
  [`DELETE ${CHAPTER}/pose-track`]: { status: 200, createInput: createDraftInput },
};
