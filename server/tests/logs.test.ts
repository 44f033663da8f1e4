import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { insertRoutine } from './support/catalogue';
import { createLogCapture } from './support/logCapture';
import { startTestServer, type TestServer } from './support/testServer';

const EMAIL = 'mia@glowstep.test';

const { logger, lines } = createLogCapture();
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ adapters: { logger } });
});
afterAll(() => server.stop());
beforeEach(() => {
  lines.length = 0;
});

/** Leaves out the fields that pino adds, whose digits could match a sign-in code by chance. */
function readEntries() {
  return lines.map((line) => {
    const { time, pid, hostname, ...entry } = JSON.parse(line);
    return entry;
  });
}

test('requests are logged by route, without codes, tokens, e-mail addresses or signatures', async () => {
  const { routine } = await insertRoutine();
  await server.anonymous.post('/auth/codes').send({ email: EMAIL });
  const [{ code }] = server.mailer.messages;
  const { token } = (await server.anonymous.post('/auth/tokens').send({ email: EMAIL, code })).body;
  const { body } = await server.anonymous.get(`/routines/${routine.id}`).auth(token, { type: 'bearer' });
  const [{ videoUrl }] = body.chapters;
  await supertest(server.origin).get(videoUrl);

  await expect.poll(readEntries).toMatchObject([
    { method: 'POST', route: '/auth/codes', status: 204 },
    { method: 'POST', route: '/auth/tokens', status: 200 },
    { method: 'GET', route: '/routines/:routineId', status: 200 },
    { method: 'GET', route: '/media/:mediaId', status: 404 },
  ]);
  for (const secret of [EMAIL, code, token, videoUrl.split('signature=')[1]]) {
    expect(JSON.stringify(readEntries())).not.toContain(secret);
  }
});

test('a failed statement is logged without its parameters or its row, and the client gets no detail', async () => {
  const { api, user } = await server.createAccount();
  await server.context.sequelize.query(
    "ALTER TABLE users ADD CONSTRAINT failing CHECK (display_name <> 'Zorana')",
  );

  await api
    .patch('/profile')
    .send({ displayName: 'Zorana' })
    .expect(500, { error: { code: 'internal', message: 'Internal server error.' } });

  expect(readEntries()[0].err).toMatchObject({ code: '23514', stack: expect.stringContaining('profile.ts') });
  expect(lines.join('')).not.toContain('Zorana');
  expect(lines.join('')).not.toContain(user.email);
});

test('a database message that quotes a parameter is withheld', async () => {
  const err = await server.context.sequelize
    .query('SELECT $1::uuid', { bind: ['Zorana'] })
    .catch((error) => error);

  logger.error({ err }, 'Query failed');

  expect(err.message).toContain('Zorana');
  expect(lines.join('')).not.toContain('Zorana');
});

test.each([
  EMAIL,
  '048213',
  'CpuGKMgByAOQCDcTGlfrt4Asi49IGDgePI5aURVTu9w',
  '/api/v1/media/a.mp4?expires=1&signature=b',
  'smtp://glowstep:password@mail.test',
])('%s is redacted from the message, stack and cause of an error', (secret) => {
  const err = new Error(`Rejected ${secret} today`, { cause: new Error(secret) });

  logger.error({ err }, 'Call failed');

  expect(readEntries()).toMatchObject([{ err: { message: 'Rejected [redacted] today' } }]);
  expect(JSON.stringify(readEntries())).not.toContain(secret);
});
