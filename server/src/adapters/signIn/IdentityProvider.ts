/** The values that tie a provider's response to the request that the server made. */
export interface AuthorizationChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProviderIdentity {
  issuer: string;
  subject: string;
  email: string | null;
  /** Whether the provider vouches that this user controls `email` today. */
  isEmailTrusted: boolean;
  firstName: string | null;
  /** Kept only for a provider that requires revocation when the account is deleted. */
  refreshToken: string | null;
}

export interface IdentityProvider {
  createAuthorizationUrl(callbackUrl: string, checks: AuthorizationChecks): Promise<URL>;
  /** `responseUrl` is the callback URL with the provider's response as its query. */
  fetchIdentity(responseUrl: URL, checks: AuthorizationChecks): Promise<ProviderIdentity>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
