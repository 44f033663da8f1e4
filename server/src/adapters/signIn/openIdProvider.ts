import * as openId from 'openid-client';
import type { Schema } from 'yup';
import { emailField } from '@glowstep/core/contract/auth';
import { profileSchema } from '@glowstep/core/contract/profile';
import type { IdentityProvider } from './IdentityProvider';

const REQUEST_TIMEOUT_SEC = 10;
const displayNameField = profileSchema.fields.displayName as Schema<string>;

export interface ProviderConnection {
  issuer: URL;
  discoveryOptions?: openId.DiscoveryRequestOptions;
}

/** What differs between providers. */
interface ProviderRules {
  clientId: string;
  getClientSecret(): Promise<string> | string;
  authorizationParameters: Record<string, string>;
  isEmailTrusted(claims: openId.IDToken): boolean;
  getFirstName(claims: openId.IDToken, response: URLSearchParams): unknown;
  keepsRefreshToken: boolean;
}

/** Normalises a claim as the same text typed into the app would be, or drops it if it is invalid. */
function parseClaim(field: Schema<string>, value: unknown): string | null {
  return field.isValidSync(value) ? field.cast(value) : null;
}

export function createOpenIdProvider(
  rules: ProviderRules,
  { issuer, discoveryOptions }: ProviderConnection,
): IdentityProvider {
  /** Runs for each use, so a provider's outage cannot stop the server from starting. */
  async function discoverProvider(): Promise<openId.Configuration> {
    const options = { timeout: REQUEST_TIMEOUT_SEC, ...discoveryOptions };
    return openId.discovery(issuer, rules.clientId, await rules.getClientSecret(), undefined, options);
  }

  return {
    async createAuthorizationUrl(callbackUrl, { state, nonce, codeVerifier }) {
      const configuration = await discoverProvider();
      const parameters = new URLSearchParams({
        ...rules.authorizationParameters,
        redirect_uri: callbackUrl,
        state,
        nonce,
      });
      if (configuration.serverMetadata().supportsPKCE()) {
        parameters.set('code_challenge', await openId.calculatePKCECodeChallenge(codeVerifier));
        parameters.set('code_challenge_method', 'S256');
      }
      return openId.buildAuthorizationUrl(configuration, parameters);
    },

    async fetchIdentity(responseUrl, { state, nonce, codeVerifier }) {
      const configuration = await discoverProvider();
      const tokens = await openId.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: configuration.serverMetadata().supportsPKCE() ? codeVerifier : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error(`The token response of ${issuer.href} has no ID token.`);
      return {
        issuer: claims.iss,
        subject: claims.sub,
        email: parseClaim(emailField, claims.email),
        isEmailTrusted: rules.isEmailTrusted(claims),
        firstName: parseClaim(displayNameField, rules.getFirstName(claims, responseUrl.searchParams)),
        refreshToken: rules.keepsRefreshToken ? (tokens.refresh_token ?? null) : null,
      };
    },

    async revokeRefreshToken(refreshToken) {
      await openId.tokenRevocation(await discoverProvider(), refreshToken, {
        token_type_hint: 'refresh_token',
      });
    },
  };
}
