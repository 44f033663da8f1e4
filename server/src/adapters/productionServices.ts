import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { auth } from '@googleapis/androidpublisher';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';
import type { ServiceSettings } from '../config/serviceSettings';
import { createAppleProvider } from './signIn/appleProvider';
import { createGoogleProvider } from './signIn/googleProvider';
import type { IdentityProvider } from './signIn/IdentityProvider';
import { createAppStore } from './stores/appStore';
import { createPlayStore } from './stores/playStore';
import type { Store } from './stores/Store';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com/';
const APPLE_ISSUER = new URL('https://appleid.apple.com');
const GOOGLE_ISSUER = new URL('https://accounts.google.com');

export function createStores({ appStore, playStore }: ServiceSettings): Map<string, Store> {
  const stores = new Map<string, Store>();
  if (appStore) {
    stores.set(
      'apple',
      createAppStore(appStore, { ApiClient: AppStoreServerAPIClient, checksRevocation: true }),
    );
  }
  if (playStore) {
    const scopes = 'https://www.googleapis.com/auth/androidpublisher';
    const credentials = new auth.JWT({ ...playStore.serviceAccount, scopes });
    stores.set('google', createPlayStore(playStore, { auth: credentials, rootUrl: PLAY_API_URL }));
  }
  return stores;
}

export function createIdentityProviders({
  appleSignIn,
  googleSignIn,
}: ServiceSettings): Map<SignInProvider, IdentityProvider> {
  const providers = new Map<SignInProvider, IdentityProvider>();
  if (appleSignIn) providers.set('apple', createAppleProvider(appleSignIn, { issuer: APPLE_ISSUER }));
  if (googleSignIn) providers.set('google', createGoogleProvider(googleSignIn, { issuer: GOOGLE_ISSUER }));
  return providers;
}
