import { truncate, writeFile } from 'node:fs/promises';
import { MAX_UPLOAD_BYTES } from '@glowstep/core/studio/limits';
import { getSamplePath, readSampleTrack } from '../../dev/samples/manifest';
import { generateVideo } from '../../server/tests/support/testVideos';
import { expect } from '../support/fixtures';
import { FIRST_CHAPTER, getButton } from '../support/practice';
import { FREE_ROUTINE } from '../support/samples';
import {
  chooseFile,
  encodeSampleVideo,
  getChapterRows,
  getField,
  JOB_TIMEOUT,
  skipWithoutFfmpeg,
  test,
  toJsonFile,
} from '../support/studio';

function toVideoFile(buffer: Buffer) {
  return { name: 'IMG_0042.mp4', mimeType: 'video/mp4', buffer };
}

test('a cover that is chosen in the form is uploaded with the new routine', async ({ page, server }) => {
  await page.goto('/studio/details');
  await getField(page, 'Title').fill('Last Train');
  await chooseFile(page, 'Choose a picture', getSamplePath(FREE_ROUTINE.coverFile));

  await getButton(page, 'Create draft').click();

  const readCovers = () =>
    server.query(`SELECT cover_media_id AS "mediaId" FROM routines WHERE title = 'Last Train'`);
  await expect.poll(readCovers).toEqual([{ mediaId: expect.stringMatching(/\.jpg$/) }]);
});

test('a pose track in pixels is refused with the cause and the frame', async ({ page, studio }) => {
  const { id, chapters } = await studio.createDraft(['Intro']);
  const track = readSampleTrack(FIRST_CHAPTER);
  track.frames[2].pts = track.frames[2].pts.map(([x, y]) => [x * track.width, y * track.height, 1]);
  await page.goto(`/studio/routines/${id}/chapters/${chapters[0].id}`);

  await chooseFile(page, 'Upload a pose track', toJsonFile(track));

  await expect(page.getByText('In frame 3, nose seems to be in pixels.')).toBeVisible();
});

test('an upload goes on behind other screens until it is cancelled', async ({ page, studio }) => {
  skipWithoutFfmpeg();
  const { id, title } = await studio.createDraft();
  await page.goto('/studio');
  const openRoutine = () => page.getByRole('button', { name: title }).click();
  await openRoutine();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 20_000,
  });
  await chooseFile(page, 'Choose a video', toVideoFile(Buffer.alloc(3_000_000)));
  const progressBar = page.getByRole('progressbar', { name: 'Uploading IMG_0042.mp4' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await getButton(page, 'Back').click();
  await openRoutine();

  const failedRequest = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');
  await getButton(page, 'Cancel').click();

  expect((await failedRequest).failure().errorText).toBe('net::ERR_ABORTED');
  await expect(getButton(page, 'Choose a video')).toBeVisible();
  expect(await studio.readRoutine(id)).toMatchObject({ video: null, jobs: [] });
});

test('a video past a limit is refused before any of it is sent', async ({ page, studio }, testInfo) => {
  skipWithoutFfmpeg();
  const { id } = await studio.createDraft();
  const sparsePath = testInfo.outputPath('large.mp4');
  await writeFile(sparsePath, '');
  await truncate(sparsePath, MAX_UPLOAD_BYTES.video + 1);
  await page.route('**/video?*', (route) => route.abort());
  await page.goto(`/studio/routines/${id}`);

  await chooseFile(page, 'Choose a video', sparsePath);
  await expect(page.getByText('That file is larger than 2 GB.')).toBeVisible();
  await truncate(sparsePath);

  await chooseFile(
    page,
    'Choose a video',
    toVideoFile(await generateVideo('-f lavfi -i color=size=64x64:rate=1:duration=660')),
  );
  await expect(page.getByText('That video runs for 11:00. Trim it to 10 minutes or less.')).toBeVisible();
});

test('a failed job says why, and Retry finishes it', async ({ page, server, studio, startWorker }) => {
  skipWithoutFfmpeg();
  const { id } = await studio.createDraft();
  await studio.changeRoutine(id, 'PUT', '/video', await encodeSampleVideo(6));
  await server.query(
    `UPDATE media_jobs SET status = 'failed', failure = 'storageFull' WHERE routine_id = $1`,
    [id],
  );
  startWorker();
  await page.goto(`/studio/routines/${id}`);
  await expect(page.getByText('The server is out of space.')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getChapterRows(page)).toHaveCount(1, JOB_TIMEOUT);
});

test('a frame of the preview becomes the cover', async ({ page, studio, startWorker }) => {
  startWorker();
  const { id, coverUrl } = await studio.createDraftWithVideo();
  await page.goto(`/studio/routines/${id}`);
  await page.getByRole('slider').click();

  const request = page.waitForRequest('**/cover-frame*');
  await getButton(page, 'Use this frame as the cover').click();

  expect((await request).postDataJSON().timeMs / 1000).toBeCloseTo(8, 0);
  await expect.poll(async () => (await studio.readRoutine(id)).coverUrl).not.toBe(coverUrl);
});

test('Studio says so when the server has no ffmpeg', async ({ page, studio }) => {
  const { id } = await studio.createDraft();
  await page.route('**/studio/status', (route) => route.fulfill({ json: { isFfmpegAvailable: false } }));

  await page.goto(`/studio/routines/${id}`);

  await expect(page.getByText('ffmpeg is missing on the server')).toBeVisible();
  await expect(getButton(page, 'Choose a video')).toBeDisabled();
});
