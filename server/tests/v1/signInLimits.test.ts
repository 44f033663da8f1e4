import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { DEFAULT_LIMITS } from '../../src/config/limits';
import { countStatuses, sendInParallel } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

const EMAIL = 'mia@glowstep.test';
const CLIENT_ADDRESS = '192.0.2.1';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ settings: { limits: DEFAULT_LIMITS, trustedProxyCount: 1 } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.context.sequelize.query('DELETE FROM rate_limits; DELETE FROM sign_in_codes');
});

function requestCode(email: string, clientAddress: string) {
  return server.anonymous.post('/auth/codes').set('X-Forwarded-For', clientAddress).send({ email });
}

function submitCode(email: string, clientAddress: string, code = '000000') {
  return server.anonymous.post('/auth/tokens').set('X-Forwarded-For', clientAddress).send({ email, code });
}

test('an e-mail address is sent five codes, whichever clients ask and however they spell it', async () => {
  const responses = await sendInParallel(8, (index) =>
    requestCode(index % 2 ? EMAIL : EMAIL.toUpperCase(), `192.0.2.${index}`),
  );

  expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
});

test.each([
  ['one IPv4 address', () => CLIENT_ADDRESS],
  ['an IPv4 address and its IPv6 mapping', (index) => (index % 2 ? '::ffff:' : '') + CLIENT_ADDRESS],
  ['the addresses of one IPv6 /64', (index) => `2001:db8:0:1:${index}::1`],
  ['a client that prepends its own X-Forwarded-For', (index) => `198.51.100.${index}, ${CLIENT_ADDRESS}`],
])('thirty codes can be requested from %s', async (_name, getClientAddress) => {
  const responses = await sendInParallel(32, (index) =>
    requestCode(`${index}${EMAIL}`, getClientAddress(index)),
  );

  expect(countStatuses(responses)).toEqual({ 204: 30, 429: 2 });
});

test.each([
  ['IPv4 addresses', (index) => `::ffff:192.0.2.${index}`],
  ['IPv6 networks', (index) => `2001:db8:0:${index}::1`],
])('different %s are limited separately', async (_name, getClientAddress) => {
  const responses = await sendInParallel(32, (index) =>
    requestCode(`${index}${EMAIL}`, getClientAddress(index)),
  );

  expect(countStatuses(responses)).toEqual({ 204: 32 });
});

test('after ten guesses for an e-mail address, even a new and correct code is refused', async () => {
  const guesses = await sendInParallel(10, (index) => submitCode(EMAIL, `192.0.2.${index}`));
  await requestCode(EMAIL, CLIENT_ADDRESS).expect(204);

  expect(countStatuses(guesses)).toEqual({ 400: 10 });
  await submitCode(EMAIL, CLIENT_ADDRESS, server.mailer.messages[0].code).expect(429);
});

test('a client gets sixty guesses over all e-mail addresses', async () => {
  const responses = await sendInParallel(62, (index) => submitCode(`${index}${EMAIL}`, CLIENT_ADDRESS));

  expect(countStatuses(responses)).toEqual({ 400: 60, 429: 2 });
});

test('a refusal says when to retry', async () => {
  await sendInParallel(5, () => requestCode(EMAIL, CLIENT_ADDRESS));

  const { body, headers } = await requestCode(EMAIL, CLIENT_ADDRESS).expect(429);

  expect(body.error).toMatchObject({
    code: 'rateLimited',
    details: { retryAfterSec: Number(headers['retry-after']) },
  });
  expect(body.error.details.retryAfterSec).toBeGreaterThan(14 * 60);
});

test('a limit resets when its window ends', async () => {
  await sendInParallel(6, () => requestCode(EMAIL, CLIENT_ADDRESS));

  await server.context.sequelize.query('UPDATE rate_limits SET expire = expire - 15 * 60000');

  await requestCode(EMAIL, CLIENT_ADDRESS).expect(204);
});
