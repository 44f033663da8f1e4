import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { DEFAULT_DATABASE_URL } from '../database/connectionAdvice';
import { createDatabaseIfMissing, getDatabaseUrl } from '../database/databases';
import { LOOPBACK_HOST } from '../server/devSettings';
import { findFreePort } from '../server/findFreePort';

const LOGIN_ERROR = 'password authentication failed for user "mia"';

afterEach(() => vi.unstubAllEnvs());

/** Answers every start-up message with the ErrorResponse that PostgreSQL sends for a failed login. */
async function startRefusingServer(): Promise<number> {
  const errorResponse = Buffer.from(`E\0\0\0\0SFATAL\0C28P01\0M${LOGIN_ERROR}\0\0`);
  errorResponse.writeInt32BE(errorResponse.length - 1, 1);
  const server = createServer((socket) => socket.once('data', () => socket.end(errorResponse)));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

async function getFailureMessage(port: number): Promise<string> {
  const databaseUrl = `postgres://mia:hunter2@${LOOPBACK_HOST}:${port}/glowstep_dev`;
  return (await createDatabaseIfMissing(databaseUrl).catch((error) => error)).message;
}

test('an unreachable PostgreSQL gives a short message with a start command and a working address', async () => {
  const port = await findFreePort();

  const message = await getFailureMessage(port);

  expect(message).toContain(`PostgreSQL is not reachable at ${LOOPBACK_HOST}:${port}`);
  expect(message).toMatch(/service postgresql start|services start postgresql/);
  expect(message).toContain(`DATABASE_URL=${DEFAULT_DATABASE_URL}`);
  expect(message.split('\n')).toHaveLength(5);
});

test('a refused login gives the reason and a command that creates a login, without the password', async () => {
  const message = await getFailureMessage(await startRefusingServer());

  expect(message).toContain(`refused: ${LOGIN_ERROR}`);
  expect(message).toContain('CREATE ROLE glowstep LOGIN CREATEDB');
  expect(message).toContain(`DATABASE_URL=${DEFAULT_DATABASE_URL}`);
  expect(message).not.toContain('hunter2');
});

test('a malformed DATABASE_URL gives the expected form', () => {
  vi.stubEnv('DATABASE_URL', 'localhost:5432');

  expect(getDatabaseUrl).toThrow(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
});
