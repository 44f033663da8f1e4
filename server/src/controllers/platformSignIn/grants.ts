import { calculatePKCECodeChallenge } from 'openid-client';
import { Op } from 'sequelize';
import { SIGN_IN_CODE_LIFETIME_MINUTES, type SignInResult } from '@glowstep/core/contract/auth';
import type { EmailConfirmationDetails, SignInGrant } from '@glowstep/core/contract/platformSignIn';
import type { ProviderIdentity } from '../../adapters/signIn/IdentityProvider';
import type { ServerContext } from '../../context';
import { HttpError } from '../../HttpError';
import type { AuthorizationAttempt } from '../../models/AuthorizationAttempt';
import { AuthorizationGrant } from '../../models/AuthorizationGrant';
import { decryptText, encryptText } from '../../security/encryption';
import { generateToken, hashToken } from '../../security/hashing';
import { consumeSignInCode } from '../signInCodes';
import { issueToken } from '../tokens';
import { findLinkedUser, linkIdentity, saveRefreshToken } from './identities';

function createInvalidGrantError(): HttpError {
  return new HttpError(
    400,
    'invalidGrant',
    'grantCode is unknown, used or expired, or codeVerifier does not match.',
  );
}

/** Returns the grant's code. It lasts as long as an e-mail code, which its redemption may need. */
export async function createGrant(
  { settings }: ServerContext,
  { provider, codeChallenge }: AuthorizationAttempt,
  identity: ProviderIdentity,
): Promise<string> {
  const grantCode = generateToken();
  await AuthorizationGrant.create({
    codeHash: hashToken(grantCode),
    codeChallenge,
    provider,
    encryptedIdentity: await encryptText(settings.secret, JSON.stringify(identity)),
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  });
  return grantCode;
}

/** `code` is the e-mail code, needed on the first sign-in with an address that the provider does not vouch for. */
export async function redeemGrant(
  context: ServerContext,
  { grantCode, codeVerifier, code }: SignInGrant & { code?: string },
  clientAddress: string,
): Promise<SignInResult> {
  const where = {
    codeHash: hashToken(grantCode),
    codeChallenge: await calculatePKCECodeChallenge(codeVerifier),
    expiresAt: { [Op.gt]: new Date() },
  };
  const grant = await AuthorizationGrant.findOne({ where });
  if (!grant) throw createInvalidGrantError();
  const identity = JSON.parse(
    await decryptText(context.settings.secret, grant.encryptedIdentity),
  ) as ProviderIdentity;

  const linkedUser = await findLinkedUser(identity);
  const { email, isEmailTrusted } = identity;
  if (!linkedUser && email && !isEmailTrusted) {
    if (!code) {
      const details: EmailConfirmationDetails = { email };
      throw new HttpError(409, 'emailConfirmationRequired', 'The address needs an e-mail code.', { details });
    }
    await consumeSignInCode(context, { email, code }, clientAddress);
  }

  if ((await AuthorizationGrant.destroy({ where })) === 0) throw createInvalidGrantError();
  const user = linkedUser ?? (await linkIdentity(grant.provider, identity));
  await saveRefreshToken(context, identity);
  return issueToken(user);
}
