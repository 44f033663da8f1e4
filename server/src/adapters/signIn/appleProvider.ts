import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import type { IdentityProvider } from './IdentityProvider';
import { createOpenIdProvider, type ProviderConnection } from './openIdProvider';

export interface AppleSignInSettings {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

function signClientSecret(
  { clientId, teamId, keyId, privateKey }: AppleSignInSettings,
  issuer: URL,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(issuer.origin)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(privateKey));
}

/** Apple posts the name once, as unsigned JSON beside the code. A malformed one only loses the name. */
function parseFirstName(userJson: string | null): unknown {
  try {
    return (JSON.parse(userJson ?? '{}') as { name?: { firstName?: unknown } }).name?.firstName;
  } catch {
    return undefined;
  }
}

export function createAppleProvider(
  settings: AppleSignInSettings,
  connection: ProviderConnection,
): IdentityProvider {
  return createOpenIdProvider(
    {
      clientId: settings.clientId,
      getClientSecret: () => signClientSecret(settings, connection.issuer),
      authorizationParameters: { scope: 'openid name email', response_mode: 'form_post' },
      // Apple sends this claim as a boolean or as a string.
      isEmailTrusted: (claims) => String(claims.email_verified) === 'true',
      getFirstName: (_claims, response) => parseFirstName(response.get('user')),
      keepsRefreshToken: true,
    },
    connection,
  );
}
