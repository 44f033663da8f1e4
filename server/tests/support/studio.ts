import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { getMediaId } from '@glowstep/core/contract/media';
import { startMediaWorker } from '../../src/jobs/studio/startMediaWorker';
import { createLogger } from '../../src/config/logger';
import { startTestServer, type TestServer } from './testServer';
import { buildNumberedTrack } from './testVideos';

export const ROUTINE_DETAILS = {
  title: 'Night Bus',
  style: 'hiphop',
  difficulty: 'beginner',
  songCredit: 'The Conductors',
  isFree: true,
  bpm: null,
  metValue: 5,
};

export const WAIT_OPTIONS = { timeout: 200_000, interval: 100 };

/** One editor's view of a routine. Each request is based on the last `state` that this editor received. */
function createRoutineEditor(api, initialState) {
  const routinePath = `/studio/routines/${initialState.id}`;
  const editor = {
    state: initialState,
    async sendRequest(method: string, subpath: string, body?: unknown) {
      const response = await api[method](routinePath + subpath)
        .query({ revision: editor.state.revision })
        .send(body);
      if (response.body.id) editor.state = response.body;
      return response;
    },
    /** Like `sendRequest`, but throws unless the request succeeds. */
    async applyChange(method: string, subpath: string, body?: unknown) {
      const response = await editor.sendRequest(method, subpath, body);
      if (!response.ok) throw new Error(`${method} ${subpath} failed: ${response.text}`);
      return editor.state;
    },
    /** The `StudioRefusal` with which the request is answered. */
    async getRefusal(method: string, subpath: string, body?: unknown) {
      return (await editor.sendRequest(method, subpath, body)).body.error?.details;
    },
    reloadState: () => editor.applyChange('get', ''),
    getChapterPath: (index: number) => `/chapters/${editor.state.chapters[index].id}`,
    /** Submits a chapter's form with `changes`, and its other fields as they were shown. */
    updateChapter(index: number, changes: object) {
      const chapter = editor.state.chapters[index];
      const form = { ...chapter, exactBpm: (60_000 / chapter.beatMs).toFixed(2), ...changes };
      return editor.sendRequest('put', editor.getChapterPath(index), form);
    },
    /** Adds a chapter with an uploaded track, so that no job runs the pose model. Returns its subpath. */
    async addTrackedChapter(startMs: number, endMs: number, trackMs = endMs - startMs) {
      const index = editor.state.chapters.length;
      await editor.applyChange('post', '/chapters', { title: `Part ${index + 1}`, startMs, endMs });
      await editor.applyChange(
        'put',
        `${editor.getChapterPath(index)}/pose-track`,
        buildNumberedTrack(trackMs),
      );
      return editor.getChapterPath(index);
    },
    async waitForState(isExpected) {
      await vi.waitUntil(async () => isExpected(await editor.reloadState()), WAIT_OPTIONS);
      return editor.state;
    },
    waitForJobs: () => editor.waitForState(({ jobs }) => jobs.every(({ status }) => status === 'failed')),
  };
  return editor;
}

/** Registers the hooks that give a test file a server, an editor, a learner and an empty catalogue. */
export function setUpStudio({ hasWorker = false } = {}) {
  vi.setConfig({ testTimeout: WAIT_OPTIONS.timeout });
  let worker;
  const studio = {
    server: undefined as TestServer,
    editorAccount: undefined,
    learnerApi: undefined,
    async createRoutine(details = {}) {
      const { api } = studio.editorAccount;
      const { body } = await api
        .post('/studio/routines')
        .send({ ...ROUTINE_DETAILS, ...details })
        .expect(201);
      return createRoutineEditor(api, body);
    },
    async openRoutine(routineId: string) {
      const { api } = studio.editorAccount;
      return createRoutineEditor(api, (await api.get(`/studio/routines/${routineId}`).expect(200)).body);
    },
    /** The routine as learners get it, without the signatures of its URLs. */
    async getPublishedRoutine(routineId: string) {
      const { text } = await studio.learnerApi.get(`/routines/${routineId}`).expect(200);
      return JSON.parse(text.replace(/\?expires=[^"]+/g, ''));
    },
    getMediaPath: (mediaUrl = '') =>
      path.join(studio.server.context.settings.mediaDirectory, getMediaId(mediaUrl)),
    readTrack: async (mediaUrl: string) => JSON.parse(await readFile(studio.getMediaPath(mediaUrl), 'utf8')),
  };

  beforeAll(async () => {
    studio.server = await startTestServer({ adapters: { logger: createLogger('silent') } });
    studio.editorAccount = await studio.server.createAccount({ isEditor: true });
    studio.learnerApi = (await studio.server.createAccount()).api;
    if (hasWorker) worker = await startMediaWorker(studio.server.context);
  });
  beforeEach(async () => {
    await studio.server.context.sequelize.query(
      'DELETE FROM sessions; DELETE FROM chapter_progress; DELETE FROM routines',
    );
  });
  afterAll(async () => {
    await worker?.stop();
    await studio.server.stop();
  });
  return studio;
}
