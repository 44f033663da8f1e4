import { QueryTypes } from 'sequelize';
import type { SignInResult } from '@glowstep/core/contract/auth';
import { TOKEN_IDLE_LIFETIME_DAYS } from '../config/limits';
import type { ServerContext } from '../context';
import { AuthToken } from '../models/AuthToken';
import { User, type UserRecord } from '../models/User';
import { generateToken, hashToken } from '../security/hashing';
import { serializeUser } from './profile';

export async function issueToken(user: UserRecord): Promise<SignInResult> {
  const token = generateToken();
  await AuthToken.create({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: new Date() });
  return { token, user: serializeUser(user) };
}

export async function revokeToken(token: string): Promise<void> {
  await AuthToken.destroy({ where: { tokenHash: hashToken(token) } });
}

export async function findUserByToken(
  { sequelize }: ServerContext,
  token: string,
): Promise<UserRecord | null> {
  const tokenHash = hashToken(token);
  const row = (await sequelize.query(
    `SELECT users.*, last_used_at < now() - interval '1 day' AS "isRenewalDue"
     FROM auth_tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND last_used_at > now() - make_interval(days => $2)`,
    {
      bind: [tokenHash, TOKEN_IDLE_LIFETIME_DAYS],
      type: QueryTypes.SELECT,
      model: User,
      mapToModel: true,
      raw: true,
      plain: true,
    },
  )) as (UserRecord & { isRenewalDue: boolean }) | null;
  // Renewing once a day keeps a write off almost every request.
  if (row?.isRenewalDue) await AuthToken.update({ lastUsedAt: new Date() }, { where: { tokenHash } });
  return row;
}
