import type { SignInResult } from '@glowstep/core/contract/auth';
import { TOKEN_IDLE_LIFETIME_DAYS } from '../config/limits';
import type { ServerContext } from '../context';
import { AuthToken } from '../models/AuthToken';
import type { UserRecord } from '../models/User';
import { createJsonQuery, parseJson } from '../queries/jsonQuery';
import { generateToken, hashToken } from '../security/hashing';
import { serializeUser } from './profile';

const selectTokenUser = createJsonQuery<
  Omit<UserRecord, 'createdAt'> & { createdAt: string; isRenewalDue: boolean }
>(
  'tokenUser',
  `SELECT id, email, display_name AS "displayName", level, favourite_styles AS "favouriteStyles",
          weight_kg AS "weightKg", save_history AS "saveHistory", is_editor AS "isEditor",
          created_at AS "createdAt", last_used_at < now() - interval '1 day' AS "isRenewalDue"
   FROM auth_tokens JOIN users ON users.id = user_id
   WHERE token_hash = $1 AND last_used_at > now() - interval '${TOKEN_IDLE_LIFETIME_DAYS} days'`,
);

export async function issueToken(user: UserRecord): Promise<SignInResult> {
  const token = generateToken();
  await AuthToken.create({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: new Date() });
  return { token, user: serializeUser(user) };
}

export async function revokeToken(token: string): Promise<void> {
  await AuthToken.destroy({ where: { tokenHash: hashToken(token) } });
}

export async function findUserByToken(
  { readPool }: ServerContext,
  token: string,
): Promise<UserRecord | null> {
  const tokenHash = hashToken(token);
  const [row] = await selectTokenUser(readPool, [tokenHash]);
  if (!row) return null;
  const user = parseJson(row);
  // Renewing once a day keeps a write off almost every request.
  if (user.isRenewalDue) await AuthToken.update({ lastUsedAt: new Date() }, { where: { tokenHash } });
  return { ...user, createdAt: new Date(user.createdAt) };
}
