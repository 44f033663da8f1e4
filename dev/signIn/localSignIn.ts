import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import { allowInsecureRequests } from 'openid-client';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';
import { createAppleProvider } from '@glowstep/server/adapters/signIn/appleProvider';
import { createGoogleProvider } from '@glowstep/server/adapters/signIn/googleProvider';
import type { ProviderConnection } from '@glowstep/server/adapters/signIn/openIdProvider';
import { getCallbackUrl } from '@glowstep/server/controllers/platformSignIn/authorization';
import { LOOPBACK_HOST } from '../server/devSettings';
import { createLocalOpenIdProvider } from './localOpenIdProvider';

const CLIENT_ID = 'glowstep-dev';
/** The local Google treats this domain as a Workspace, so its addresses need no e-mail code. */
const WORKSPACE_DOMAIN = 'workspace.test';

/** Under the name localhost a provider is another site than the app, as the real ones are. */
function createConnection(publicUrl: string, provider: SignInProvider): ProviderConnection {
  const issuer = new URL(`/dev/providers/${provider}`, publicUrl.replace(LOOPBACK_HOST, 'localhost'));
  return { issuer, discoveryOptions: { execute: [allowInsecureRequests] } };
}

/** Like Apple, it takes a signed client secret, offers no PKCE and sends `email_verified` as a string. */
function createLocalApple(publicUrl: string) {
  const connection = createConnection(publicUrl, 'apple');
  const keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const privateKey = keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
  const settings = { clientId: CLIENT_ID, teamId: 'DEVTEAM', keyId: 'DEVKEY', privateKey };
  const expectedClaims = { issuer: settings.teamId, subject: CLIENT_ID, audience: connection.issuer.origin };
  const server = createLocalOpenIdProvider({
    title: 'Local Apple sign-in',
    issuer: connection.issuer.href,
    clientId: CLIENT_ID,
    callbackUrl: getCallbackUrl(publicUrl, 'apple'),
    isClientSecretValid: (secret) =>
      jwtVerify(secret, keyPair.publicKey, expectedClaims).then(Boolean, () => false),
    advertisesPkce: false,
    getClaims: (email) => ({ email, email_verified: 'true' }),
  });
  return { ...server, adapter: createAppleProvider(settings, connection) };
}

function createLocalGoogle(publicUrl: string) {
  const connection = createConnection(publicUrl, 'google');
  const settings = { clientId: CLIENT_ID, clientSecret: randomUUID() };
  const server = createLocalOpenIdProvider({
    title: 'Local Google sign-in',
    issuer: connection.issuer.href,
    clientId: CLIENT_ID,
    callbackUrl: getCallbackUrl(publicUrl, 'google'),
    isClientSecretValid: (secret) => secret === settings.clientSecret,
    advertisesPkce: true,
    getClaims: (email) => ({
      email,
      email_verified: true,
      given_name: 'Robin',
      hd: email.endsWith(`@${WORKSPACE_DOMAIN}`) ? WORKSPACE_DOMAIN : undefined,
    }),
  });
  return { ...server, adapter: createGoogleProvider(settings, connection) };
}

/** The server's real Apple and Google adapters, connected to two providers that `router` serves. */
export function createLocalSignIn(publicUrl: string) {
  const apple = createLocalApple(publicUrl);
  const google = createLocalGoogle(publicUrl);
  return {
    appleProvider: apple.provider,
    identityProviders: new Map([
      ['apple', apple.adapter],
      ['google', google.adapter],
    ] as const),
    router: Router().use('/dev/providers/apple', apple.router).use('/dev/providers/google', google.router),
  };
}
