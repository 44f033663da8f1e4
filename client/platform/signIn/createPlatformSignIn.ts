import { PHONE_REDIRECT_URI } from '@glowstep/core/contract/platformSignIn';
import type { PlatformSignIn } from '../../src/interfaces/PlatformSignIn';
import { createAuthRequest, getDiscovery, readGrant } from './authorization';

export function createPlatformSignIn(apiOrigin: string): PlatformSignIn {
  return {
    async requestGrant(provider) {
      const request = createAuthRequest(PHONE_REDIRECT_URI);
      const result = await request.promptAsync(getDiscovery(apiOrigin, provider));
      return readGrant(result, request.codeVerifier);
    },
    hasRedirectGrant: () => false,
    takeRedirectGrant: () => Promise.resolve(null),
  };
}
