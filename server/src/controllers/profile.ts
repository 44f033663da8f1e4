import type { ProfileUpdate, User as UserResponse } from '@glowstep/core/contract/profile';
import type { ServerContext } from '../context';
import { enqueueRevocations } from '../jobs/revokeRefreshTokens';
import { User, type UserRecord } from '../models/User';

export function serializeUser(user: UserRecord): UserResponse {
  const { id, email, displayName, level, favouriteStyles, weightKg, saveHistory, isEditor } = user;
  const createdAt = user.createdAt.toISOString();
  return { id, email, displayName, level, favouriteStyles, weightKg, saveHistory, isEditor, createdAt };
}

/** "sam.lee@example.com" gives "Sam". */
function deriveDisplayName(email: string): string {
  const name = /[a-z0-9]{1,40}/.exec(email)?.[0] ?? '';
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export async function findOrCreateUser(email: string, displayName?: string | null): Promise<User> {
  const [user] = await User.findCreateFind({
    where: { email },
    defaults: { email, displayName: displayName ?? deriveDisplayName(email) },
  });
  return user;
}

export async function updateProfile(user: UserRecord, update: ProfileUpdate): Promise<UserResponse> {
  await User.update(update, { where: { id: user.id } });
  return serializeUser({ ...user, ...update });
}

/** Foreign keys cascade to the user's tokens, identities, sessions, progress and subscription records. */
export async function deleteAccount(context: ServerContext, user: UserRecord): Promise<void> {
  await enqueueRevocations(context, user.id);
  await User.destroy({ where: { id: user.id } });
}
