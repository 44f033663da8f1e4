import type { IDToken } from 'openid-client';
import type { IdentityProvider } from './IdentityProvider';
import { createOpenIdProvider, type ProviderConnection } from './openIdProvider';

export interface GoogleSignInSettings {
  clientId: string;
  clientSecret: string;
}

/** Google hosts Gmail and Workspace (`hd`) mailboxes. Any other address may have changed hands since. */
function isEmailTrusted({ email, email_verified, hd }: IDToken): boolean {
  return email_verified === true && (Boolean(hd) || /@gmail\.com$/i.test(String(email)));
}

export function createGoogleProvider(
  settings: GoogleSignInSettings,
  connection: ProviderConnection,
): IdentityProvider {
  return createOpenIdProvider(
    {
      clientId: settings.clientId,
      getClientSecret: () => settings.clientSecret,
      authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
      isEmailTrusted,
      getFirstName: (claims) => claims.given_name,
      keepsRefreshToken: false,
    },
    connection,
  );
}
