import { API_BASE_PATH } from '@glowstep/core/contract/media';
import {
  PHONE_REDIRECT_URI,
  SIGN_IN_PROVIDERS,
  type AuthorizationRequest,
  type SignInProvider,
} from '@glowstep/core/contract/platformSignIn';
import type { AuthorizationChecks } from '../../adapters/signIn/IdentityProvider';
import type { ServerContext } from '../../context';
import { createNotFoundError, HttpError } from '../../HttpError';
import { AuthorizationAttempt } from '../../models/AuthorizationAttempt';
import { computeHmac, generateToken, hashToken } from '../../security/hashing';
import { consumeRateLimit } from '../../security/rateLimit';
import { createGrant } from './grants';

const ATTEMPT_LIFETIME_MS = 30 * 60_000;
/** The standard error code, and Apple's. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

type AuthorizationResult = { code: string } | { error: string };

export function getCallbackUrl(publicUrl: string, provider: SignInProvider): string {
  return `${publicUrl}${API_BASE_PATH}/auth/providers/${provider}/callback`;
}

function findProvider({ identityProviders, settings }: ServerContext, providerName: string) {
  const provider = SIGN_IN_PROVIDERS.find((candidate) => candidate === providerName);
  const adapter = provider && identityProviders.get(provider);
  if (!provider || !adapter) throw createNotFoundError('Provider');
  return { provider, adapter, callbackUrl: getCallbackUrl(settings.publicUrl, provider) };
}

/** The nonce and the verifier are derived from `state`, so the database holds none of the three. */
function deriveChecks({ settings }: ServerContext, state: string): AuthorizationChecks {
  return {
    state,
    nonce: computeHmac(settings.secret, 'providerNonce', state),
    codeVerifier: computeHmac(settings.secret, 'providerCodeVerifier', state),
  };
}

/** The result goes in the fragment, which reaches no server log. */
function createReturnUrl(redirectUri: string, state: string, result: AuthorizationResult): string {
  return `${redirectUri}#${new URLSearchParams({ state, ...result })}`;
}

/** Returns the URL to redirect to: the provider's, or the app's with an error. */
export async function startAuthorization(
  context: ServerContext,
  providerName: string,
  request: AuthorizationRequest,
  clientAddress: string,
): Promise<string> {
  const { provider, adapter, callbackUrl } = findProvider(context, providerName);
  const { redirect_uri: redirectUri, state: appState, code_challenge: codeChallenge } = request;
  const allowedUris = [PHONE_REDIRECT_URI, `${context.settings.publicUrl}/`];
  if (!allowedUris.includes(redirectUri)) {
    throw new HttpError(400, 'invalidRequest', `redirect_uri must be ${allowedUris.join(' or ')}`);
  }

  try {
    await consumeRateLimit(context, 'platformSignInsPerClient', clientAddress);
    const state = generateToken();
    const providerUrl = await adapter.createAuthorizationUrl(callbackUrl, deriveChecks(context, state));
    const expiresAt = new Date(Date.now() + ATTEMPT_LIFETIME_MS);
    await AuthorizationAttempt.create({
      stateHash: hashToken(state),
      provider,
      redirectUri,
      appState,
      codeChallenge,
      expiresAt,
    });
    return providerUrl.href;
  } catch (error) {
    context.logger.warn({ err: error, provider }, 'Platform sign-in could not start');
    return createReturnUrl(redirectUri, appState, { error: 'temporarily_unavailable' });
  }
}

/** Handles the provider's response, and returns the URL that takes the user back to the app. */
export async function finishAuthorization(
  context: ServerContext,
  providerName: string,
  response: URLSearchParams,
): Promise<string> {
  const { provider, adapter, callbackUrl } = findProvider(context, providerName);
  // Found by `state`, because browsers send no SameSite cookie with Apple's cross-site POST.
  const state = response.get('state') ?? '';
  const where = { stateHash: hashToken(state), provider };
  const attempt = await AuthorizationAttempt.findOne({ where });
  if (!attempt) return createReturnUrl(`${context.settings.publicUrl}/`, '', { error: 'invalid_request' });

  const returnToApp = (result: AuthorizationResult) =>
    createReturnUrl(attempt.redirectUri, attempt.appState, result);
  const isFirstUse = (await AuthorizationAttempt.destroy({ where })) > 0;
  if (!isFirstUse || attempt.expiresAt <= new Date()) return returnToApp({ error: 'invalid_request' });
  if (CANCELLATION_ERRORS.includes(response.get('error') ?? ''))
    return returnToApp({ error: 'access_denied' });

  try {
    const identity = await adapter.fetchIdentity(
      new URL(`${callbackUrl}?${response}`),
      deriveChecks(context, state),
    );
    return returnToApp({ code: await createGrant(context, attempt, identity) });
  } catch (error) {
    context.logger.warn({ err: error, provider }, 'Platform sign-in could not finish');
    return returnToApp({ error: 'server_error' });
  }
}
