import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { mergeSession } from '@glowstep/core/progress/mergeSession';
import { Session } from '../../src/models/Session';
import { insertRoutine } from '../support/catalogue';
import { buildSession } from '../support/practice';
import { countStatuses, fetchPages, sendInParallel } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let user, api, routine, chapter, session;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ user, api } = await server.createAccount());
  ({
    routine,
    chapters: [chapter],
  } = await insertRoutine());
  session = buildSession(chapter.id);
});

function postSession(body = session) {
  return api.post('/sessions').send(body);
}

async function fetchHistory(client = api) {
  return (await fetchPages(client, '/sessions')).flat();
}

test('a posted session appears in the history with its titles', async () => {
  await postSession().expect(204);

  expect(await fetchHistory()).toEqual([
    { ...session, routineId: routine.id, routineTitle: 'Night Bus', chapterTitle: 'Part 1' },
  ]);
});

test('tips are stored as text, whatever they contain', async () => {
  const tips = ['NULL', '{"a", \\b} $userId', "'); -- Hüfte 💃"];

  await postSession({ ...session, tips }).expect(204);

  expect(await fetchHistory()).toMatchObject([{ tips }]);
});

test('a session posted twice at once, and again after a lost reply, is one row', async () => {
  expect(countStatuses(await sendInParallel(2, () => postSession()))).toEqual({ 204: 2 });
  await postSession().expect(204);

  expect(await Session.findAll({ where: { userId: user.id } })).toMatchObject([
    { id: session.id, durationSec: 60 },
  ]);
});

test('an earlier revision that arrives late lowers nothing', async () => {
  await postSession().expect(204);

  await postSession({ ...session, durationSec: 20, score: null, caloriesKcal: 1, tips: ['Earlier'] }).expect(
    204,
  );

  expect(await fetchHistory()).toMatchObject([session]);
});

test('revisions merge exactly as they do on the device', async () => {
  const revisionArbitrary = fc.record({
    durationSec: fc.nat(3),
    score: fc.option(fc.nat(100)),
    caloriesKcal: fc.option(fc.nat(50)),
    tips: fc.subarray(['Arms', 'Knees']),
  });
  const property = fc.asyncProperty(
    fc.array(revisionArbitrary, { minLength: 2, maxLength: 4 }),
    async (changes) => {
      const id = randomUUID();
      const revisions = changes.map((change) => ({ ...session, id, ...change }));
      for (const revision of revisions) await postSession(revision).expect(204);

      expect((await fetchHistory()).find((item) => item.id === id)).toMatchObject(
        revisions.reduce(mergeSession),
      );
    },
  );

  await fc.assert(property, { seed: 14, numRuns: 25 });
});

test('pages list every session once, newest first, also when start times are equal', async () => {
  await sendInParallel(60, (index) =>
    postSession(buildSession(chapter.id, { startedAt: `2026-03-28T18:00:00.00${index % 4}Z` })),
  );

  const pages = await fetchPages(api, '/sessions');
  const timestamps = pages.flat().map(({ startedAt }) => startedAt);

  expect(pages.map((items) => items.length)).toEqual([50, 10]);
  expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(60);
  expect(timestamps).toEqual(timestamps.toSorted().reverse());
});

test('a session is accepted after its routine was locked and unpublished and its chapter removed', async () => {
  await routine.update({ isFree: false, status: 'draft' });
  await chapter.destroy();

  await postSession().expect(204);

  expect(await fetchHistory()).toMatchObject([{ id: session.id, chapterTitle: 'Part 1' }]);
});

test('a session of a chapter that was never published is refused', async () => {
  await routine.update({ status: 'draft', publishedAt: null });

  await postSession().expect(404);
  await postSession(buildSession(randomUUID())).expect(404);
});

test('a deleted session keeps nothing but its id', async () => {
  await postSession().expect(204);

  await api.delete(`/sessions/${session.id}`).expect(204);

  const row = await Session.findOne({ where: { id: session.id }, raw: true });
  expect(Object.values(row).filter((value) => value !== null)).toEqual([user.id, session.id]);
});

test('a deleted session does not come back when it is posted again', async () => {
  await postSession().expect(204);
  await api.delete(`/sessions/${session.id}`).expect(204);

  await postSession({ ...session, durationSec: 90 }).expect(204);

  expect(await fetchHistory()).toEqual([]);
});

test('a deletion that arrives before its session still applies', async () => {
  await api.delete(`/sessions/${session.id.toUpperCase()}`).expect(204);

  await postSession().expect(204);

  expect(await fetchHistory()).toEqual([]);
});

test('deleting the history removes sessions up to the given time for good, and keeps later ones', async () => {
  const laterSession = buildSession(chapter.id, { startedAt: '2026-03-28T18:00:00.001Z' });
  await Promise.all([postSession(), postSession(laterSession)]);

  await api.delete('/sessions').query({ until: session.startedAt }).expect(204);
  await postSession().expect(204);

  expect(await fetchHistory()).toMatchObject([laterSession]);
});

test('with history off, a session is acknowledged and not stored', async () => {
  await api.patch('/profile').send({ saveHistory: false }).expect(200);

  await postSession().expect(204);

  expect(await Session.count({ where: { userId: user.id } })).toBe(0);
});

test('another learner can neither read, change nor delete a session', async () => {
  const { api: otherApi } = await server.createAccount();
  await postSession().expect(204);

  expect(await fetchHistory(otherApi)).toEqual([]);
  await otherApi
    .post('/sessions')
    .send({ ...session, score: 100 })
    .expect(204);
  await otherApi.delete(`/sessions/${session.id}`).expect(204);
  await otherApi.delete('/sessions').query({ until: session.startedAt }).expect(204);

  expect(await fetchHistory()).toMatchObject([session]);
});

test('durations before an instant are summed by quarter hour', async () => {
  for (const time of ['10:01', '10:14', '10:15', '11:00']) {
    await postSession({
      ...session,
      id: randomUUID(),
      durationSec: 60,
      startedAt: `2026-06-01T${time}:00.000Z`,
    });
  }

  const { body } = await api.get('/sessions/durations').query({ before: '2026-06-01T11:00:00.000Z' });

  expect(body.totals).toEqual([
    { startedAt: '2026-06-01T10:01:00.000Z', durationSec: 120 },
    { startedAt: '2026-06-01T10:15:00.000Z', durationSec: 60 },
  ]);
});
