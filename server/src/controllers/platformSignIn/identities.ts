import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';
import type { ProviderIdentity } from '../../adapters/signIn/IdentityProvider';
import type { ServerContext } from '../../context';
import { Identity } from '../../models/Identity';
import { User } from '../../models/User';
import { encryptText } from '../../security/encryption';
import { findOrCreateUser } from '../profile';

const FALLBACK_DISPLAY_NAME = 'Dancer';

export async function findLinkedUser({ issuer, subject }: ProviderIdentity): Promise<User | null> {
  const identity = await Identity.findOne({ where: { issuer, subject } });
  return identity && User.findByPk(identity.userId);
}

/** Links to the account of `email`, which the caller must have verified, or else to a new account. */
export async function linkIdentity(
  provider: SignInProvider,
  { issuer, subject, email, firstName }: ProviderIdentity,
): Promise<User> {
  const user = email
    ? await findOrCreateUser(email, firstName)
    : await User.create({ email, displayName: firstName ?? FALLBACK_DISPLAY_NAME });
  // A parallel sign-in may have linked the identity first.
  const [identity] = await Identity.findCreateFind({
    where: { issuer, subject },
    defaults: { issuer, subject, provider, userId: user.id },
  });
  return User.findByPk(identity.userId, { rejectOnEmpty: true });
}

export async function saveRefreshToken(
  { settings }: ServerContext,
  { issuer, subject, refreshToken }: ProviderIdentity,
): Promise<void> {
  if (!refreshToken) return;
  const encryptedRefreshToken = await encryptText(settings.secret, refreshToken);
  await Identity.update({ encryptedRefreshToken }, { where: { issuer, subject } });
}
