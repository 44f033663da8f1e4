import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { STAGES } from '@glowstep/core/contract/enums';
import { mergeProgress } from '@glowstep/core/progress/mergeProgress';
import { ChapterProgress } from '../../src/models/ChapterProgress';
import { insertRoutine } from '../support/catalogue';
import { buildProgress } from '../support/practice';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let api, routine, progress;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ api } = await server.createAccount());
  const inserted = await insertRoutine();
  routine = inserted.routine;
  progress = { ...buildProgress(inserted.chapters[0].id), routineId: routine.id };
});

function postProgress(body = progress) {
  return api.post('/progress').send(body);
}

test('posted progress is listed with its routine', async () => {
  await postProgress(buildProgress(progress.chapterId)).expect(204);

  await api.get('/progress').expect(200, [progress]);
});

test('the stage, best score and highest tempo never fall back', async () => {
  await postProgress().expect(204);

  await postProgress({ ...progress, stage: 'watched', bestScore: 0, highestTempo: 0 }).expect(204);

  await api.get('/progress').expect(200, [progress]);
});

test('parallel posts merge exactly as they do on the device', async () => {
  const changeArbitrary = fc.record({
    stage: fc.constantFrom(...STAGES),
    bestScore: fc.nat(100),
    highestTempo: fc.constantFrom(0, 0.5, 0.75, 0.9, 1),
    updatedAt: fc.nat(9).map((hour) => `2026-03-28T0${hour}:00:00.000Z`),
  });
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { minLength: 2, maxLength: 4 }),
    async (changes) => {
      await ChapterProgress.destroy({ where: {} });
      const updates = changes.map((change) => ({ ...progress, ...change }));
      await Promise.all(updates.map((update) => postProgress(update).expect(204)));

      await api.get('/progress').expect(200, [updates.reduce(mergeProgress)]);
    },
  );

  await fc.assert(property, { seed: 8, numRuns: 25 });
});

test('a time in the future is capped at the server’s time', async () => {
  await postProgress({ ...progress, updatedAt: '2999-01-01T00:00:00.000Z' }).expect(204);

  const { body } = await api.get('/progress');

  expect(Math.abs(Date.parse(body[0].updatedAt) - Date.now())).toBeLessThan(5 * 60_000);
});

test('progress is stored with history off', async () => {
  await api.patch('/profile').send({ saveHistory: false }).expect(200);

  await postProgress().expect(204);

  await api.get('/progress').expect(200, [progress]);
});

test('progress outlasts the unpublishing of its routine', async () => {
  await postProgress().expect(204);

  await routine.update({ status: 'draft' });

  await api.get('/progress').expect(200, [progress]);
});

test('progress of an unknown chapter is refused', async () => {
  await postProgress(buildProgress(randomUUID())).expect(404);
});

test('another learner does not see it', async () => {
  const { api: otherApi } = await server.createAccount();

  await postProgress().expect(204);

  await otherApi.get('/progress').expect(200, []);
});
