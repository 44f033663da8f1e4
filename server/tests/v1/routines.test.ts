import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { Routine } from '../../src/models/Routine';
import { insertRoutine } from '../support/catalogue';
import { fetchPages, sendInParallel } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let api;

beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await server.createAccount());
});
afterAll(() => server.stop());
beforeEach(async () => {
  await Routine.destroy({ where: {} });
});

test('an empty catalogue is one empty page', async () => {
  await api.get('/routines').expect(200, { items: [], nextCursor: null });
});

test('a catalogue item summarises its routine', async () => {
  const { routine, chapters } = await insertRoutine({
    publishedAt: '2026-03-29T01:30:00.120Z',
    metValue: 5.5,
  });

  const { body } = await api.get('/routines').expect(200);

  expect(body.items).toEqual([
    {
      id: routine.id,
      title: 'Night Bus',
      style: 'hiphop',
      difficulty: 'beginner',
      songCredit: 'The Conductors',
      coverUrl: expect.stringContaining(routine.coverMediaId),
      isFree: true,
      publishedAt: '2026-03-29T01:30:00.120Z',
      bpm: 120,
      metValue: 5.5,
      durationMs: 16_000,
      chapterIds: chapters.map(({ id }) => id),
    },
  ]);
});

test('pages list every routine once, newest first, also when publication times are equal', async () => {
  await sendInParallel(130, (index) => insertRoutine({ publishedAt: new Date(2026, 0, 1 + (index % 3)) }));

  const pages = await fetchPages(api, '/routines');
  const timestamps = pages.flat().map(({ publishedAt }) => publishedAt);

  expect(pages.map((items) => items.length)).toEqual([100, 30]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(130);
  expect(timestamps).toEqual(timestamps.toSorted().reverse());
});

test('a catalogue page is revalidated by its ETag', async () => {
  const { routine } = await insertRoutine();
  const { headers } = await api.get('/routines').expect('Cache-Control', 'private, no-cache');

  await api.get('/routines').set('If-None-Match', headers.etag).expect(304);
  await routine.update({ title: 'Day Bus' });
  await api.get('/routines').set('If-None-Match', headers.etag).expect(200);
});

test('a cursor that the server did not issue is refused', async () => {
  await api.get('/routines').query({ cursor: 'page-2' }).expect(400);
});

test('an unpublished routine is neither listed nor readable', async () => {
  const { routine } = await insertRoutine({ status: 'draft' });

  await api.get('/routines').expect(200, { items: [], nextCursor: null });
  await api.get(`/routines/${routine.id}`).expect(404);
});

test('a free routine gives the URLs of its videos and pose tracks', async () => {
  const { routine, chapters } = await insertRoutine();

  const { body } = await api.get(`/routines/${routine.id}`).expect(200);

  expect(body.chapters[1]).toEqual({
    id: chapters[1].id,
    routineId: routine.id,
    order: 2,
    title: 'Part 2',
    startMs: 8000,
    endMs: 16_000,
    beatMs: 500,
    firstCountMs: 0,
    videoUrl: expect.stringContaining(chapters[1].videoMediaId),
    poseTrackUrl: expect.stringContaining(chapters[1].poseTrackMediaId),
  });
  expect(body.joinedMedia).toEqual({
    videoUrl: expect.stringContaining(routine.joinedMedia.videoMediaId),
    poseTrackUrl: expect.stringContaining(routine.joinedMedia.poseTrackMediaId),
    segments: routine.joinedMedia.segments,
  });
});

test('a locked routine gives its cover and chapter list, and no video or pose track', async () => {
  const { routine } = await insertRoutine({ isFree: false });

  const { body, text } = await api.get(`/routines/${routine.id}`).expect(200);

  expect(body).toMatchObject({
    coverUrl: expect.stringContaining(routine.coverMediaId),
    chapters: [
      { title: 'Part 1', videoUrl: null, poseTrackUrl: null },
      { title: 'Part 2', videoUrl: null, poseTrackUrl: null },
    ],
    joinedMedia: null,
  });
  expect(text).not.toMatch(/\.mp4|\.json/);
});

test('chapters are in teaching order, not timeline order', async () => {
  const { routine, chapters } = await insertRoutine();
  await chapters[0].update({ order: 3 });
  const expectedIds = [chapters[1].id, chapters[0].id];

  expect((await api.get('/routines')).body.items[0].chapterIds).toEqual(expectedIds);
  expect((await api.get(`/routines/${routine.id}`)).body.chapters.map(({ id }) => id)).toEqual(expectedIds);
});

test('a removed chapter is left out of the chapter list and the total length', async () => {
  const { routine, chapters } = await insertRoutine();
  await chapters[0].destroy();
  const expected = { durationMs: 8000, chapterIds: [chapters[1].id] };

  expect((await api.get('/routines')).body.items).toMatchObject([expected]);
  expect((await api.get(`/routines/${routine.id}`)).body).toMatchObject({
    ...expected,
    chapters: [{ title: 'Part 2' }],
  });
});
