import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { PHONE_REDIRECT_URI } from '@glowstep/core/contract/platformSignIn';
import { findFreePort } from '../../../dev/server/findFreePort';
import { createLocalSignIn } from '../../../dev/signIn/localSignIn';
import { createLogger } from '../../src/config/logger';
import { REVOCATION_QUEUE } from '../../src/jobs/revokeRefreshTokens';
import { AuthorizationAttempt } from '../../src/models/AuthorizationAttempt';
import { AuthorizationGrant } from '../../src/models/AuthorizationGrant';
import { submitProviderLogin } from '../support/providerBrowser';
import { startTestServer } from '../support/testServer';

const port = await findFreePort();
const publicUrl = `http://127.0.0.1:${port}`;
const { appleProvider, identityProviders, router } = createLocalSignIn(publicUrl);
const server = await startTestServer({
  settings: { port, publicUrl },
  adapters: { identityProviders, logger: createLogger('silent') },
  webHandler: router,
});
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const codeVerifier = randomPKCECodeVerifier();
const START_QUERY = {
  redirect_uri: PHONE_REDIRECT_URI,
  state: 'app-state',
  code_challenge: await calculatePKCECodeChallenge(codeVerifier),
  code_challenge_method: 'S256',
};

const generateEmail = (domain = 'workspace.test') => `${randomUUID()}@${domain}`;
const readFragment = (url: URL) => Object.fromEntries(new URLSearchParams(url.hash.slice(1)));
const redeemGrant = (grant) => server.anonymous.post('/auth/grants').send(grant);
const confirmGrant = (grant, code) =>
  server.anonymous.post('/auth/grants/confirmed').send({ ...grant, code });

function logInAtProvider(provider: string, loginFields = { email: generateEmail() }) {
  const startUrl = `${publicUrl}/api/v1/auth/providers/${provider}/start?${new URLSearchParams(START_QUERY)}`;
  return submitProviderLogin(startUrl, loginFields);
}

async function receiveGrant(login) {
  return { grantCode: readFragment(await login.sendCallback()).code, codeVerifier };
}

async function requestGrant(provider: string, email = generateEmail()) {
  return receiveGrant(await logInAtProvider(provider, { email }));
}

async function signIn(provider: string, email?: string) {
  return (await redeemGrant(await requestGrant(provider, email)).expect(200)).body;
}

describe('authorization', () => {
  it.each([
    { redirect_uri: `${publicUrl}/other` },
    { redirect_uri: 'otherapp://sign-in' },
    { code_challenge_method: 'plain' },
  ])('refuses to start with %o', async (overrides) => {
    const response = await server.anonymous
      .get('/auth/providers/google/start')
      .query({ ...START_QUERY, ...overrides });
    expect(response.status).toBe(400);
  });

  it('returns to the app when the provider is unreachable', async () => {
    vi.spyOn(identityProviders.get('google'), 'createAuthorizationUrl').mockRejectedValue(
      new Error('Timeout'),
    );
    const response = await server.anonymous.get('/auth/providers/google/start').query(START_QUERY);
    expect(response.headers.location).toBe(
      `${PHONE_REDIRECT_URI}#state=app-state&error=temporarily_unavailable`,
    );
  });

  it("reports Apple's cancellation as access_denied", async () => {
    const login = await logInAtProvider('apple', { action: 'cancel' });
    login.fields.set('error', 'user_cancelled_authorize');
    expect(readFragment(await login.sendCallback())).toEqual({ state: 'app-state', error: 'access_denied' });
  });

  it.each(['apple', 'google'])("refuses %s's code from another attempt", async (provider) => {
    const [login, otherLogin] = [await logInAtProvider(provider), await logInAtProvider(provider)];
    login.fields.set('code', otherLogin.fields.get('code'));
    expect(readFragment(await login.sendCallback()).error).toBe('server_error');
  });

  it('refuses a repeated callback', async () => {
    const login = await logInAtProvider('google');
    await login.sendCallback();
    expect(readFragment(await login.sendCallback()).error).toBe('invalid_request');
  });

  it('refuses an expired attempt', async () => {
    const login = await logInAtProvider('google');
    await AuthorizationAttempt.update({ expiresAt: new Date() }, { where: {} });
    expect(readFragment(await login.sendCallback()).error).toBe('invalid_request');
  });
});

describe('a grant', () => {
  it("needs the app's PKCE verifier", async () => {
    const grant = { ...(await requestGrant('google')), codeVerifier: randomPKCECodeVerifier() };
    expect((await redeemGrant(grant)).body.error.code).toBe('invalidGrant');
  });

  it('works once under parallel requests', async () => {
    const grant = await requestGrant('google');
    const responses = await Promise.all([1, 2, 3].map(() => redeemGrant(grant)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('expires', async () => {
    const grant = await requestGrant('google');
    await AuthorizationGrant.update({ expiresAt: new Date() }, { where: {} });
    expect((await redeemGrant(grant)).body.error.code).toBe('invalidGrant');
  });
});

describe('linking', () => {
  it.each([
    ['apple', 'glowstep.test'],
    ['google', 'gmail.com'],
    ['google', 'workspace.test'],
  ])('joins the existing account when %s vouches for an address at %s', async (provider, domain) => {
    const { user } = await server.createAccount({ email: `sam.${generateEmail(domain)}` });
    expect((await signIn(provider, user.email.replace('sam', 'SAM'))).user.id).toBe(user.id);
  });

  it.each([
    ['{"name":{"firstName":" Zoë "}}', 'Zoë'],
    ['{"name":{"firstName":{}}}', 'Kim'],
    ['not JSON', 'Kim'],
  ])("names a new account from Apple's user field %s", async (userJson, displayName) => {
    const login = await logInAtProvider('apple', { email: `kim.${generateEmail()}` });
    login.fields.set('user', userJson);
    expect((await redeemGrant(await receiveGrant(login))).body.user.displayName).toBe(displayName);
  });

  it('finds an account without an address by its subject', async () => {
    const { user } = await signIn('apple', 'subject-without-address');
    expect((await signIn('apple', 'subject-without-address')).user).toMatchObject({
      id: user.id,
      email: null,
    });
  });
});

describe('an address that Google does not host', () => {
  async function requestEmailCode(email: string) {
    await server.anonymous.post('/auth/codes').send({ email }).expect(204);
    return server.mailer.messages.find((message) => message.email === email).code;
  }

  it('needs an e-mail code, whether or not it has an account', async () => {
    const { user } = await server.createAccount();
    for (const email of [user.email, generateEmail('glowstep.test')]) {
      const response = await redeemGrant(await requestGrant('google', email)).expect(409);
      expect(response.body.error).toMatchObject({ code: 'emailConfirmationRequired', details: { email } });
    }
  });

  it("is not confirmed by another address's code", async () => {
    const grant = await requestGrant('google', generateEmail('glowstep.test'));
    expect((await confirmGrant(grant, await requestEmailCode(generateEmail()))).body.error.code).toBe(
      'invalidCode',
    );
  });

  it('needs the code only once', async () => {
    const { user } = await server.createAccount();
    await confirmGrant(await requestGrant('google', user.email), await requestEmailCode(user.email)).expect(
      200,
    );
    expect((await signIn('google', user.email)).user.id).toBe(user.id);
  });
});

describe('deleting an account', () => {
  async function deleteAppleAccount() {
    const { token } = await signIn('apple');
    await server.anonymous.delete('/profile').auth(token, { type: 'bearer' }).expect(204);
  }

  it("revokes Apple's refresh token", async () => {
    const tokenEvents = Promise.all(
      ['saved', 'destroyed'].map((name) => once(appleProvider, `refresh_token.${name}`)),
    );
    await deleteAppleAccount();
    const [[issuedToken], [revokedToken]] = await tokenEvents;
    expect(revokedToken.jti).toBe(issuedToken.jti);
  });

  it('keeps the revocation for a retry while Apple is unreachable', async () => {
    vi.spyOn(identityProviders.get('apple'), 'revokeRefreshToken').mockRejectedValue(new Error('Timeout'));
    const { jobQueue } = server.context;
    const sendJob = vi.spyOn(jobQueue, 'send');
    await deleteAppleAccount();
    const jobId = await sendJob.mock.results[0].value;
    await expect
      .poll(() => jobQueue.getJobById(REVOCATION_QUEUE.name, jobId), { timeout: 30_000 })
      .toMatchObject({ state: 'retry' });
  });
});
