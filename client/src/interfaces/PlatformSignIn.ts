import type { SignInGrant, SignInProvider } from '@glowstep/core/contract/platformSignIn';

export interface PlatformSignIn {
  /**
   * Opens the provider's sign-in. Resolves to null when the user cancels, and in a browser, where the
   * page navigates away and `takeRedirectGrant` delivers the grant after it returns.
   */
  requestGrant(provider: SignInProvider): Promise<SignInGrant | null>;
  /** Whether the app was opened by a returning sign-in whose grant has not been taken yet. */
  hasRedirectGrant(): boolean;
  takeRedirectGrant(): Promise<SignInGrant | null>;
}
