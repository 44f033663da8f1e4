import { readdir, writeFile } from 'node:fs/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { getMediaId } from '@glowstep/core/contract/media';
import { deleteUnusedMedia } from '../../src/jobs/studio/deleteUnusedMedia';
import { MEDIA_ID_PATTERN } from '../../src/media/mediaFiles';
import { MediaJob } from '../../src/models/MediaJob';
import { RoutineDraft } from '../../src/models/RoutineDraft';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import { setUpStudio } from '../support/studio';
import { generateNumberedVideo, generateVideo } from '../support/testVideos';

const studio = setUpStudio({ hasWorker: true });
beforeEach(skipWithoutFfmpeg);
afterEach(() => void vi.unstubAllEnvs());

async function createReadyRoutine() {
  const editor = await studio.createRoutine();
  await editor.applyChange(
    'put',
    `${await editor.addTrackedChapter(0, 7000)}/video`,
    await generateNumberedVideo(7),
  );
  await editor.waitForJobs();
  return editor;
}

async function createRoutineWithFailedCut() {
  const editor = await createReadyRoutine();
  vi.stubEnv('PATH', studio.getMediaPath());
  await editor.updateChapter(0, { endMs: 5000 });
  await editor.waitForJobs();
  vi.unstubAllEnvs();
  return editor;
}

it('keeps the earlier clip when a truncated one fails to convert', async () => {
  const editor = await createReadyRoutine();
  const earlierMediaId = getMediaId(editor.state.chapters[0].media.videoUrl);
  const video = await generateVideo('-f lavfi -i testsrc2=size=36x64:rate=10 -t 8 -movflags faststart');
  await editor.applyChange('put', `${editor.getChapterPath(0)}/video`, video.subarray(0, video.length / 2));
  const { jobs } = await editor.waitForJobs();
  expect(jobs).toMatchObject([{ step: 'converting', failure: 'unreadableVideo' }]);

  const { chapters, blockers } = await editor.applyChange('delete', `/jobs/${jobs[0].id}`);
  expect(getMediaId(chapters[0].media.videoUrl)).toBe(earlierMediaId);
  expect(blockers).toEqual([]);
});

it('blocks publishing after a failure until Retry succeeds', async () => {
  const editor = await createRoutineWithFailedCut();
  expect(editor.state).toMatchObject({
    jobs: [{ step: 'cutting', failure: 'ffmpegMissing' }],
    blockers: [{ code: 'processingFailed', chapter: { title: 'Part 1' } }],
  });
  await editor.applyChange('post', `/jobs/${editor.state.jobs[0].id}/retry`);
  expect(await editor.waitForJobs()).toMatchObject({ jobs: [], blockers: [] });
});

it('fails a job during which five workers have died', async () => {
  const editor = await createRoutineWithFailedCut();
  await MediaJob.update({ status: 'running', failure: null, attemptCount: 5 }, { where: {} });
  expect((await editor.waitForJobs()).jobs).toMatchObject([{ failure: 'interrupted' }]);
});

describe('the clean-up', () => {
  /** Learners have one cut, the draft has another, and a third is superseded. */
  async function createRecutRoutine() {
    const editor = await createReadyRoutine();
    await editor.updateChapter(0, { endMs: 6000 });
    await editor.waitForJobs();
    await editor.applyChange('post', '/cover-frame', { timeMs: 2000 });
    await editor.applyChange('post', '/publish');
    await editor.updateChapter(0, { endMs: 5000 });
    return editor.waitForJobs();
  }

  async function cleanUpTwice(elapsedHours: number): Promise<Set<string>> {
    const { context } = studio.server;
    await deleteUnusedMedia(context);
    await context.sequelize.query(
      `UPDATE unused_media SET unused_since = now() - interval '${elapsedHours} hours'`,
    );
    await deleteUnusedMedia(context);
    return new Set(await readdir(studio.getMediaPath()));
  }

  it('keeps unused media for a day', async () => {
    await createRecutRoutine();
    const fileNames = await readdir(studio.getMediaPath());
    expect(await cleanUpTwice(23)).toEqual(new Set(fileNames));
  });

  it('then keeps only what editors or learners use, and files that are not media', async () => {
    const routine = await createRecutRoutine();
    await writeFile(studio.getMediaPath('notes.txt'), '');
    const { uploadedTrack } = (await RoutineDraft.findByPk(routine.id)).content.chapters[0];
    const responses = JSON.stringify([routine, await studio.getPublishedRoutine(routine.id)]);
    const servedMediaIds = responses.match(new RegExp(MEDIA_ID_PATTERN, 'g'));
    expect(await cleanUpTwice(25)).toEqual(new Set([...servedMediaIds, uploadedTrack.mediaId, 'notes.txt']));
  });
});
