import type PgBoss from 'pg-boss';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';
import type { ServerContext } from '../context';
import { Identity } from '../models/Identity';
import { decryptText } from '../security/encryption';

/** The doubling delays add up to about three days. */
export const REVOCATION_QUEUE: PgBoss.Queue = {
  name: 'revoke-refresh-token',
  retryLimit: 12,
  retryDelay: 60,
  retryBackoff: true,
};

interface Revocation {
  provider: SignInProvider;
  encryptedRefreshToken: string;
}

/** Queued, so that a provider's outage neither blocks an account's deletion nor loses the revocation. */
export async function enqueueRevocations({ jobQueue }: ServerContext, userId: string): Promise<void> {
  for (const { provider, encryptedRefreshToken } of await Identity.findAll({ where: { userId } })) {
    if (!encryptedRefreshToken) continue;
    await jobQueue.send(REVOCATION_QUEUE.name, { provider, encryptedRefreshToken } satisfies Revocation);
  }
}

async function revokeRefreshToken(
  { identityProviders, settings }: ServerContext,
  { provider, encryptedRefreshToken }: Revocation,
): Promise<void> {
  const adapter = identityProviders.get(provider);
  if (!adapter) throw new Error(`The sign-in provider "${provider}" is not configured.`);
  await adapter.revokeRefreshToken(await decryptText(settings.secret, encryptedRefreshToken));
}

export async function startRevocationWorker(context: ServerContext): Promise<void> {
  await context.jobQueue.work<Revocation>(REVOCATION_QUEUE.name, ([job]) =>
    revokeRefreshToken(context, job.data),
  );
}
