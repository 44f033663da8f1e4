import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import Provider, { interactionPolicy, type InteractionResults } from 'oidc-provider';
import { renderLoginPage } from './loginPage';
import { createProviderStorage } from './providerStorage';

const LIFETIME_SEC = 60 * 60;

export interface LocalProviderOptions {
  title: string;
  issuer: string;
  clientId: string;
  callbackUrl: string;
  isClientSecretValid(clientSecret: string): Promise<boolean> | boolean;
  advertisesPkce: boolean;
  /** The claims of the account whose address was typed into the login page. */
  getClaims(email: string): Record<string, unknown>;
}

function createProvider({
  issuer,
  clientId,
  callbackUrl,
  advertisesPkce,
  getClaims,
}: LocalProviderOptions): Provider {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const artifactNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'RefreshToken', 'Session'];
  const policy = interactionPolicy.base();
  policy.add(new interactionPolicy.Prompt({ name: 'select_account', requestable: true }));
  return new Provider(issuer, {
    adapter: () => createProviderStorage(),
    clients: [
      {
        client_id: clientId,
        client_secret: randomUUID(),
        redirect_uris: [callbackUrl],
        grant_types: ['authorization_code', 'refresh_token'],
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    // No request matches this path, so the session is never resumed and every sign-in shows the login page.
    cookies: { keys: [randomUUID()], long: { path: '/no-session', sameSite: 'lax' } },
    claims: { openid: ['sub'], email: ['email', 'email_verified', 'hd'], profile: ['given_name'], name: [] },
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false }, revocation: { enabled: true } },
    pkce: { required: () => advertisesPkce },
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    findAccount: (_context, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, ...getClaims(accountId) }),
    }),
    interactions: { policy, url: (_context, { uid }) => `${issuer}/login/${uid}` },
    renderError(context, output) {
      context.body = output;
    },
    ttl: Object.fromEntries(artifactNames.map((name) => [name, LIFETIME_SEC])),
  });
}

/** A real OpenID provider whose login page signs in any address without a password. */
export function createLocalOpenIdProvider(options: LocalProviderOptions): {
  provider: Provider;
  router: Router;
} {
  const provider = createProvider(options);
  provider.Client.prototype.compareClientSecret = options.isClientSecretValid;
  provider.use(async (context, next) => {
    await next();
    const isDiscovery = context.path.endsWith('/openid-configuration');
    if (isDiscovery && !options.advertisesPkce) delete context.body.code_challenge_methods_supported;
  });

  async function approveSignIn(accountId: string): Promise<InteractionResults> {
    const grant = new provider.Grant({ accountId, clientId: options.clientId });
    grant.addOIDCScope('openid email profile name');
    return { login: { accountId }, select_account: {}, consent: { grantId: await grant.save() } };
  }

  const router = Router();
  router.use((_request, response, next) => {
    // The app's policy would block the forms that lead back to the app's origin.
    response.removeHeader('Content-Security-Policy');
    next();
  });
  router.get('/login/:uid', (_request, response) => {
    response.send(renderLoginPage(options.title));
  });
  router.post('/login/:uid', express.urlencoded(), async (request, response) => {
    const { email, action } = request.body as { email: string; action?: string };
    const result = action === 'cancel' ? { error: 'access_denied' } : await approveSignIn(email);
    await provider.interactionFinished(request, response, result);
  });
  router.use(provider.callback());
  return { provider, router };
}
