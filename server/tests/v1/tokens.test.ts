import { afterAll, beforeAll, expect, test } from 'vitest';
import { issueToken } from '../../src/controllers/tokens';
import { AuthToken } from '../../src/models/AuthToken';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function ageTokens(dayCount: number) {
  return server.context.sequelize.query(
    'UPDATE auth_tokens SET last_used_at = last_used_at - make_interval(days => $1)',
    { bind: [dayCount] },
  );
}

test('a token is stored only as a hash', async () => {
  const { user, token } = await server.createAccount();
  const row = await AuthToken.findOne({ where: { userId: user.id }, raw: true, rejectOnEmpty: true });

  expect(JSON.stringify(row)).not.toContain(token);
  await server.anonymous.get('/profile').auth(row.tokenHash, { type: 'bearer' }).expect(401);
});

test.each(['', 'Bearer', 'Bearer unknown', 'Basic bWlhOm1pYQ=='])(
  'the header %j gives a 401',
  async (header) => {
    const { body } = await server.anonymous
      .get('/profile')
      .set('Authorization', header)
      .expect(401)
      .expect('WWW-Authenticate', 'Bearer');

    expect(body.error.code).toBe('unauthorized');
  },
);

test('a token expires after ninety days without use', async () => {
  const { api } = await server.createAccount();

  await ageTokens(91);

  await api.get('/profile').expect(401);
});

test('using a token renews it', async () => {
  const { api } = await server.createAccount();
  await ageTokens(89);

  await api.get('/profile').expect(200);
  await ageTokens(89);

  await api.get('/profile').expect(200);
});

test('signing out ends the current token only', async () => {
  const { user, api } = await server.createAccount();
  const otherDevice = await issueToken(user);

  await api.delete('/auth/tokens/current').expect(204);

  await api.get('/profile').expect(401);
  await server.anonymous.get('/profile').auth(otherDevice.token, { type: 'bearer' }).expect(200);
});

test('deleting the account ends the tokens of every device', async () => {
  const { user, api } = await server.createAccount();
  const otherDevice = await issueToken(user);

  await api.delete('/profile').expect(204);

  await api.get('/profile').expect(401);
  await server.anonymous.get('/profile').auth(otherDevice.token, { type: 'bearer' }).expect(401);
});
