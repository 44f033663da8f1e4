import type { SignInResult } from '@glowstep/core/contract/auth';
import type { ServerContext } from '../context';
import { AuthToken } from '../models/AuthToken';
import type { UserRecord } from '../models/User';
import { createAuthenticatedRead } from '../queries/authenticatedRead';
import { parseJson } from '../queries/json';
import { generateToken, hashToken } from '../security/hashing';
import { serializeUser } from './profile';

const selectCaller = createAuthenticatedRead<Omit<UserRecord, 'createdAt'> & { createdAt: string }>(
  'caller',
  `SELECT id, email, display_name AS "displayName", level, favourite_styles AS "favouriteStyles",
          weight_kg AS "weightKg", save_history AS "saveHistory", is_editor AS "isEditor",
          created_at AS "createdAt"
   FROM users WHERE id = caller.user_id`,
);

export async function issueToken(user: UserRecord): Promise<SignInResult> {
  const token = generateToken();
  await AuthToken.create({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: new Date() });
  return { token, user: serializeUser(user) };
}

export async function revokeToken(token: string): Promise<void> {
  await AuthToken.destroy({ where: { tokenHash: hashToken(token) } });
}

/** Throws a 401 when `token` is unknown or expired. */
export async function authenticateUser(context: ServerContext, token: string): Promise<UserRecord> {
  const { rows } = await selectCaller(context, token);
  const user = parseJson(rows[0]);
  return { ...user, createdAt: new Date(user.createdAt) };
}
