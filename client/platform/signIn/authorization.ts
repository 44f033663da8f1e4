import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import type { SignInGrant, SignInProvider } from '@glowstep/core/contract/platformSignIn';

/** A PKCE request to our own server, which brokers the sign-in with the provider. */
export function createAuthRequest(redirectUri: string, state?: string): AuthRequest {
  return new AuthRequest({ clientId: 'glowstep', redirectUri, state });
}

export function getDiscovery(apiOrigin: string, provider: SignInProvider) {
  return { authorizationEndpoint: `${apiOrigin}${API_BASE_PATH}/auth/providers/${provider}/start` };
}

/** Returns null when the user cancelled, and throws for any other error, a wrong `state` included. */
export function readGrant(result: AuthSessionResult, codeVerifier: string | undefined): SignInGrant | null {
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw new Error(`Platform sign-in failed with the error "${result.error?.code}".`);
  }
  return result.type === 'success' && codeVerifier ? { grantCode: result.params.code, codeVerifier } : null;
}
