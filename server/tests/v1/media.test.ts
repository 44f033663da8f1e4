import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { getMediaId } from '@glowstep/core/contract/media';
import { insertRoutine } from '../support/catalogue';
import { startTestServer, type TestServer } from '../support/testServer';

const VIDEO = randomBytes(5000);
const POSE_TRACK = JSON.stringify({ frames: Array(2000).fill(0) });

let server: TestServer;
let routine;
let chapter;

beforeAll(async () => {
  server = await startTestServer();
  const { api } = await server.createAccount();
  routine = (await api.get(`/routines/${(await insertRoutine()).routine.id}`)).body;
  [chapter] = routine.chapters;
  await writeMedia(chapter.videoUrl, VIDEO);
  await writeMedia(chapter.poseTrackUrl, POSE_TRACK);
  await writeMedia(routine.coverUrl, randomBytes(100));
});
afterAll(() => server.stop());
afterEach(() => {
  vi.useRealTimers();
});

function writeMedia(mediaUrl: string, content: Buffer | string) {
  return writeFile(path.join(server.context.settings.mediaDirectory, getMediaId(mediaUrl)), content);
}

function getMedia(mediaUrl: string) {
  return supertest(server.origin).get(mediaUrl);
}

test('a signed URL serves the file without a token, and only to private caches', async () => {
  await getMedia(chapter.videoUrl)
    .expect('Content-Type', 'video/mp4')
    .expect('Accept-Ranges', 'bytes')
    .expect('Cache-Control', /^private/)
    .expect(200, VIDEO);
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=4000-', 4000, 4999],
  ['bytes=-100', 4900, 4999],
  ['bytes=4990-9999', 4990, 4999],
])('Range %s gives bytes %i to %i', async (range, firstIndex, lastIndex) => {
  await getMedia(chapter.videoUrl)
    .set('Range', range)
    .expect('Content-Type', 'video/mp4')
    .expect('Content-Range', `bytes ${firstIndex}-${lastIndex}/5000`)
    .expect(206, VIDEO.subarray(firstIndex, lastIndex + 1));
});

test('a Range past the end gives an uncached JSON error', async () => {
  const { body } = await getMedia(chapter.videoUrl)
    .set('Range', 'bytes=5000-')
    .expect('Content-Range', 'bytes */5000')
    .expect('Cache-Control', 'no-store')
    .expect(416);

  expect(body.error.code).toBe('invalidRequest');
});

test('a whole pose track is compressed', async () => {
  await getMedia(chapter.poseTrackUrl).expect('Content-Encoding', 'gzip').expect(200, POSE_TRACK);
});

test('a range of a pose track is not compressed', async () => {
  const { headers } = await getMedia(chapter.poseTrackUrl).set('Range', 'bytes=0-').expect(206, POSE_TRACK);

  expect(headers['content-encoding']).toBeUndefined();
});

test.each([
  [59, 200],
  [61, 403],
])('a video URL that is %i minutes old gives %i', async (minuteCount, expectedStatus) => {
  vi.setSystemTime(Date.now() + minuteCount * 60_000);

  await getMedia(chapter.videoUrl).expect(expectedStatus);
});

test('the cover of a published routine needs no signature, and any cache may keep it', async () => {
  await getMedia(routine.coverUrl)
    .expect('Content-Type', 'image/jpeg')
    .expect('Cache-Control', /^public/)
    .expect(200);
});

test('the cover route serves no video', async () => {
  await server.anonymous.get(`/covers/${getMediaId(chapter.videoUrl)}`).expect(404);
});

test('the cover route does not serve the cover of a draft', async () => {
  const { coverMediaId } = (await insertRoutine({ status: 'draft' })).routine;
  await writeMedia(coverMediaId, randomBytes(100));

  await server.anonymous.get(`/covers/${coverMediaId}`).expect(404);
});

test.each([
  ['no signature', (url) => url.split('?')[0]],
  ['a truncated signature', (url) => url.slice(0, -1)],
  ['a later expiry', (url) => url.replace('expires=', 'expires=9')],
  ['no expiry', (url) => url.replace(/expires=\d+/, 'expires=0')],
  ['another file’s signature', (url) => url.replace(getMediaId(url), getMediaId(chapter.poseTrackUrl))],
])('a URL with %s is refused', async (_name, alterUrl) => {
  const { body } = await getMedia(alterUrl(chapter.videoUrl)).expect(403);

  expect(body.error.code).toBe('invalidSignature');
});

test('a missing file gives a 404 that names no path', async () => {
  await getMedia(routine.chapters[1].videoUrl).expect(404, {
    error: { code: 'notFound', message: 'File not found.' },
  });
});
