import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { SignInCode } from '../../src/models/SignInCode';
import { User } from '../../src/models/User';
import { countStatuses, sendInParallel } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  email = `mia.${randomUUID()}@glowstep.test`;
  await SignInCode.destroy({ where: {} });
});

async function requestCode(address = email) {
  await server.anonymous.post('/auth/codes').send({ email: address }).expect(204);
  return server.mailer.messages[0].code;
}

function submitCode(code: string, address = email) {
  return server.anonymous.post('/auth/tokens').send({ email: address, code });
}

test('the first sign-in creates an account that still needs onboarding', async () => {
  const { body } = await submitCode(await requestCode()).expect(200);

  expect(body.user).toMatchObject({ email, displayName: 'Mia', favouriteStyles: [], isEditor: false });
  await server.anonymous.get('/profile').auth(body.token, { type: 'bearer' }).expect(200, body.user);
});

test('requesting a code creates no account', async () => {
  await requestCode();

  expect(await User.count({ where: { email } })).toBe(0);
});

test('letter case and surrounding spaces name the same account', async () => {
  const { user } = await server.createAccount({ email });

  const code = await requestCode(` ${email.toUpperCase()}\n`);
  const { body } = await submitCode(code, `${email} `).expect(200);

  expect(body.user.id).toBe(user.id);
});

test('a code is accepted with spaces and a hyphen in it', async () => {
  const code = await requestCode();

  await submitCode(` ${code.slice(0, 3)} - ${code.slice(3)}\n`).expect(200);
});

test('codes are random six-digit numbers', async () => {
  await sendInParallel(20, () => requestCode());
  const codes = server.mailer.messages.slice(0, 20).map(({ code }) => code);

  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  expect(new Set(codes).size).toBeGreaterThan(17);
});

test('neither the code nor the address is stored in clear text', async () => {
  const code = await requestCode();
  const rows = await SignInCode.findAll({ raw: true });

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(code);
  expect(JSON.stringify(rows)).not.toContain(email);
});

test('a code works once, even under parallel attempts', async () => {
  const code = await requestCode();

  expect(countStatuses(await sendInParallel(8, () => submitCode(code)))).toEqual({ 200: 1, 400: 7 });
});

test('an incorrect guess leaves the code valid', async () => {
  const code = await requestCode();

  const { body } = await submitCode(code === '000000' ? '000001' : '000000').expect(400);

  expect(body.error.code).toBe('invalidCode');
  await submitCode(code).expect(200);
});

test('a code does not work for another address', async () => {
  await submitCode(await requestCode(), `other.${email}`).expect(400);
});

test('a new code replaces the previous one', async () => {
  const previousCode = await requestCode();
  const currentCode = await requestCode();

  await submitCode(previousCode).expect(400);
  await submitCode(currentCode).expect(200);
});

test.each([
  ['9 minutes', 200],
  ['10 minutes', 400],
])('a code that is %s old gives %i', async (age, expectedStatus) => {
  const code = await requestCode();
  await server.context.sequelize.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', {
    bind: [age],
  });

  await submitCode(code).expect(expectedStatus);
});

test('responses are the same with and without an account', async () => {
  const { user } = await server.createAccount();
  async function collectResponses(address) {
    const guess = await submitCode('000000', address);
    const request = await server.anonymous.post('/auth/codes').send({ email: address });
    return [guess, request].map(({ status, text, headers: { date, ...headers } }) => ({
      status,
      text,
      headers,
    }));
  }

  expect(await collectResponses(user.email)).toEqual(await collectResponses(email));
});
