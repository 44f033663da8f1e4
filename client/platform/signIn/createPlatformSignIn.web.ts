import type { PlatformSignIn } from '../../src/interfaces/PlatformSignIn';
import { createAuthRequest, getDiscovery, readGrant } from './authorization';

const STATE_KEY = 'glowstep.signIn.state';
const CODE_VERIFIER_KEY = 'glowstep.signIn.codeVerifier';

function takeSessionItem(key: string): string | undefined {
  const value = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return value ?? undefined;
}

/** Removes the server's answer from the address bar before the navigator reads the URL. */
function takeReturnUrl(): string | null {
  const { href, hash, pathname } = window.location;
  if (!new URLSearchParams(hash.slice(1)).has('state')) return null;
  window.history.replaceState(null, '', pathname);
  return href;
}

/** Redirects the whole page: a pop-up needs `window.opener`, which cross-origin isolation removes. */
export function createPlatformSignIn(apiOrigin: string): PlatformSignIn {
  const redirectUri = `${window.location.origin}/`;
  let returnUrl = takeReturnUrl();

  return {
    async requestGrant(provider) {
      const request = createAuthRequest(redirectUri);
      const startUrl = await request.makeAuthUrlAsync(getDiscovery(apiOrigin, provider));
      sessionStorage.setItem(STATE_KEY, request.state);
      sessionStorage.setItem(CODE_VERIFIER_KEY, request.codeVerifier ?? '');
      window.location.assign(startUrl);
      return null;
    },

    hasRedirectGrant: () => returnUrl !== null,

    async takeRedirectGrant() {
      if (returnUrl === null) return null;
      const result = createAuthRequest(redirectUri, takeSessionItem(STATE_KEY)).parseReturnUrl(returnUrl);
      returnUrl = null;
      return readGrant(result, takeSessionItem(CODE_VERIFIER_KEY));
    },
  };
}
