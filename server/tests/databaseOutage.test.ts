import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createTemporaryStorage, queryDatabase } from '../../dev/database/databases';
import { createLogger } from '../src/config/logger';
import { insertRoutine } from './support/catalogue';
import { startDatabaseProxy } from './support/databaseProxy';
import { buildSession } from './support/practice';
import { countStatuses, sendInParallel } from './support/responses';
import { startTestServer, type TestServer } from './support/testServer';

const UNAVAILABLE = { error: { code: 'unavailable', message: 'The database is unavailable.' } };

let server: TestServer;
let storage, proxy, api, chapterId;

beforeAll(async () => {
  storage = await createTemporaryStorage();
  proxy = await startDatabaseProxy(storage.databaseUrl);
  server = await startTestServer({
    settings: { databaseUrl: proxy.databaseUrl },
    adapters: { logger: createLogger('silent') },
  });
  ({ api } = await server.createAccount());
  chapterId = (await insertRoutine()).chapters[0].id;
});
afterAll(async () => {
  proxy.stop();
  await server.stop();
  await storage.remove();
});

async function waitUntilHealthy() {
  const checkHealth = async () => (await server.anonymous.get('/health')).status;
  await expect.poll(checkHealth, { timeout: 40_000 }).toBe(200);
}

/** Posts `session`, and resolves once its INSERT is waiting for a lock inside PostgreSQL. */
async function startBlockedPost(session) {
  const lockClient = new pg.Client(storage.databaseUrl);
  await lockClient.connect();
  onTestFinished(() => lockClient.end());
  await lockClient.query('BEGIN; LOCK sessions');
  const pendingResponse = Promise.resolve(api.post('/sessions').send(session));
  const findBlockedBackends = () =>
    queryDatabase(
      storage.databaseUrl,
      'SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))',
      [lockClient.processID],
    );
  await expect.poll(findBlockedBackends, { timeout: 10_000 }).toHaveLength(1);
  const [{ pid }] = await findBlockedBackends();
  return { pendingResponse, backendPid: pid, releaseLock: () => lockClient.query('COMMIT') };
}

test('while connections are refused every route gives a 503, and afterwards the server recovers', async () => {
  proxy.stop();

  await server.anonymous.get('/health').expect(503, UNAVAILABLE);
  await server.anonymous.post('/auth/codes').send({ email: 'mia@glowstep.test' }).expect(503, UNAVAILABLE);
  await api.get('/profile').expect(503, UNAVAILABLE);

  await proxy.restore();
  await api.get('/profile').expect(200);
});

test.each([
  ['is closed', () => proxy.stop('destroy')],
  ['is reset', () => proxy.stop('resetAndDestroy')],
  [
    'is terminated by PostgreSQL',
    (pid) => queryDatabase(storage.databaseUrl, 'SELECT pg_terminate_backend($1)', [pid]),
  ],
])(
  'a post whose connection %s in mid-query gives a 503, and its retry stores one row',
  async (_name, interrupt) => {
    const session = buildSession(chapterId);
    const { pendingResponse, backendPid, releaseLock } = await startBlockedPost(session);

    await interrupt(backendPid);
    expect(await pendingResponse).toMatchObject({ status: 503, body: UNAVAILABLE });

    await releaseLock();
    await proxy.restore();
    await waitUntilHealthy();
    await api.post('/sessions').send(session).expect(204);
    expect((await api.get('/sessions')).body.items.filter(({ id }) => id === session.id)).toMatchObject([
      session,
    ]);
  },
);

test('a database that stops answering gives a 503, and the dead connections are replaced', async () => {
  const sendReadsAndWrites = () =>
    sendInParallel(24, (index) =>
      index % 2
        ? api.get('/profile')
        : server.anonymous.post('/auth/codes').send({ email: 'mia@glowstep.test' }),
    );
  await sendReadsAndWrites();

  proxy.stall();
  expect(countStatuses(await sendReadsAndWrites())).toEqual({ 503: 24 });

  await proxy.restore();
  await expect
    .poll(async () => countStatuses(await sendReadsAndWrites()), { timeout: 30_000 })
    .toEqual({ 200: 12, 204: 12 });
});
