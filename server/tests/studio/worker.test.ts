import { readdir } from 'node:fs/promises';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { getSamplePath, readSampleRoutines, readSampleTrack } from '../../../dev/samples/manifest';
import { scoreTrack } from '../../../dev/scoring/scoreTrack';
import { forkWorker } from '../../src/jobs/forkWorker';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import { setUpStudio } from '../support/studio';
import { runTool } from '../support/testVideos';

const studio = setUpStudio();
beforeEach(skipWithoutFfmpeg);

it('makes a routine from one video although the worker is killed while tracking', async () => {
  const worker = forkWorker(studio.server.context.settings);
  onTestFinished(() => worker.stop());
  const [
    {
      bpm,
      chapters: [sampleChapter],
    },
  ] = readSampleRoutines();
  const outputOptions = '-t 5 -vf fps=10:round=up,scale=270:-2 -c:a aac -f matroska -'.split(' ');
  const editor = await studio.createRoutine();
  await editor.applyChange(
    'put',
    '/video',
    await runTool('ffmpeg -i', getSamplePath(sampleChapter.videoFile), ...outputOptions),
  );

  await editor.waitForState(({ jobs: [job] }) => job.step === 'tracking' && job.progress > 0);
  process.kill(worker.getProcessId(), 'SIGKILL');
  expect((await editor.getRefusal('post', '/publish')).blockers).toMatchObject([{ code: 'processing' }]);
  await editor.waitForJobs();
  await editor.applyChange('post', '/publish');

  const routine = await studio.getPublishedRoutine(editor.state.id);
  expect(routine).toMatchObject({
    bpm,
    coverUrl: expect.stringMatching(/\.jpg$/),
    chapters: [{ title: 'Part 1' }],
  });
  expect(String(await readdir(studio.getMediaPath()))).not.toContain('.upload');
  const [chapter] = routine.chapters;
  const run = {
    guide: await studio.readTrack(chapter.poseTrackUrl),
    tempo: 1,
    isMirrored: true,
    beatGrid: chapter,
  };
  expect(scoreTrack(readSampleTrack(sampleChapter), run).score).toBeGreaterThanOrEqual(90);
});
