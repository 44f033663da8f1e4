import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { createTemporaryStorage } from '../../dev/database/databases';
import { createProductionEnvironment } from '../../dev/production/productionEnvironment';
import { startProductionProcess, type ProductionProcess } from '../../dev/production/productionProcess';
import { startSmtpServer } from '../../dev/production/smtpServer';
import { createDevSettings } from '../../dev/server/devSettings';
import { findFreePort } from '../../dev/server/findFreePort';
import { openDatabase } from '../src/config/database';
import { Routine } from '../src/models/Routine';
import { User } from '../src/models/User';
import { insertRoutine } from './support/catalogue';
import { buildSession } from './support/practice';
import { countStatuses, fetchPages, sendInParallel } from './support/responses';
import { createMinimalWebBuild } from '../../dev/production/minimalWebBuild';

let storage, smtp, build, sequelize, environment;
let servers: ProductionProcess[];

beforeAll(async () => {
  [storage, smtp, build] = await Promise.all([
    createTemporaryStorage(),
    startSmtpServer(),
    createMinimalWebBuild(),
  ]);
  environment = createProductionEnvironment(createDevSettings(storage, 0), smtp.url, build.webDirectory);
  servers = await Promise.all([startProductionProcess(environment), startProductionProcess(environment)]);
  sequelize = await openDatabase(storage.databaseUrl);
});
afterAll(async () => {
  await Promise.all([...servers.map((server) => server.stop()), smtp.stop(), sequelize.close()]);
  await Promise.all([storage.remove(), build.remove()]);
});

function createClient({ origin }: ProductionProcess, token = '') {
  return supertest.agent(origin + API_BASE_PATH).auth(token, { type: 'bearer' });
}

async function signIn(email: string): Promise<string> {
  await createClient(servers[0]).post('/auth/codes').send({ email }).expect(204);
  const verification = { email, code: smtp.readSignInCode(email) };
  return (await createClient(servers[1]).post('/auth/tokens').send(verification).expect(200)).body.token;
}

describe('two processes that started together on an empty database', () => {
  test('are healthy and have logged no error', async () => {
    for (const server of servers) {
      await createClient(server).get('/health').expect(200, { status: 'ok' });
      expect(server.getOutput()).not.toMatch(/error/i);
    }
  });

  test('have seeded no account and no routine', async () => {
    expect([await User.count(), await Routine.count()]).toEqual([0, 0]);
  });

  test('share codes, tokens and sign-outs', async () => {
    const token = await signIn('shared@glowstep.test');

    await createClient(servers[0], token).get('/profile').expect(200);
    await createClient(servers[1], token).delete('/auth/tokens/current').expect(204);
    await createClient(servers[0], token).get('/profile').expect(401);
  });

  test('accept a code once between them', async () => {
    const email = 'once@glowstep.test';
    await createClient(servers[0]).post('/auth/codes').send({ email }).expect(204);
    const verification = { email, code: smtp.readSignInCode(email) };

    const responses = await sendInParallel(6, (index) =>
      createClient(servers[index % 2])
        .post('/auth/tokens')
        .send(verification),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 5 });
  });

  test('count rate limits together', async () => {
    const responses = await sendInParallel(8, (index) =>
      createClient(servers[index % 2])
        .post('/auth/codes')
        .send({ email: 'limited@glowstep.test' }),
    );

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
  });
});

test('every session that a process acknowledged outlasts a SIGKILL in mid-sync', async () => {
  const token = await signIn('killed@glowstep.test');
  const { chapters } = await insertRoutine();
  const server = await startProductionProcess(environment);
  const acknowledgedIds = [];
  async function postUntilFailure() {
    const session = buildSession(chapters[0].id);
    await createClient(server, token).post('/sessions').send(session).expect(204);
    acknowledgedIds.push(session.id);
    return postUntilFailure();
  }
  const syncs = Promise.allSettled(Array.from({ length: 8 }, postUntilFailure));

  await expect.poll(() => acknowledgedIds.length, { timeout: 30_000 }).toBeGreaterThan(40);
  await server.stop('SIGKILL');
  await syncs;

  const history = (await fetchPages(createClient(servers[0], token), '/sessions')).flat();
  expect(history.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('SIGTERM ends a process with status 0', async () => {
  const server = await startProductionProcess(environment);

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.getOutput()).toContain('Server stopped');
});

describe('a process that cannot start exits with a short message', () => {
  async function getStartFailure(overrides: NodeJS.ProcessEnv): Promise<string> {
    const { message } = await startProductionProcess({ ...environment, ...overrides }).catch(
      (error) => error,
    );
    expect(message).toContain('exited with status 1');
    expect(message).not.toMatch(/^ +at /m);
    return message;
  }

  test('that names each missing setting', async () => {
    const names = ['DATABASE_URL', 'MEDIA_DIRECTORY', 'PUBLIC_URL', 'SERVER_SECRET', 'SMTP_URL', 'MAIL_FROM'];

    const message = await getStartFailure(Object.fromEntries(names.map((name) => [name, ' '])));

    expect(names.filter((name) => !message.includes(name))).toEqual([]);
  });

  test('that names a port in use', async () => {
    const { port } = new URL(servers[0].origin);

    expect(await getStartFailure({ PORT: port })).toContain(`Port ${port} is already in use`);
  });

  test('that names an unreachable database, without its password', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;

    const message = await getStartFailure({
      DATABASE_URL: `postgres://glowstep:hunter2@${address}/glowstep`,
    });

    expect(message).toContain(`Cannot connect to PostgreSQL at ${address}`);
    expect(message).not.toContain('hunter2');
  });
});
