import { DEFAULT_LIMITS } from '@glowstep/server/config/limits';
import type { ServerSettings, StorageSettings } from '@glowstep/server/config/settings';

export const LOOPBACK_HOST = '127.0.0.1';

/** Developers and tests sign in to the same few accounts many times, from one address. */
const RELAXED_RATE_LIMIT = { maxCount: 10_000, windowSec: 60 };

export function createDevSettings(
  { databaseUrl, mediaDirectory }: StorageSettings,
  port: number,
): ServerSettings {
  return {
    databaseUrl,
    mediaDirectory,
    host: LOOPBACK_HOST,
    port,
    publicUrl: `http://${LOOPBACK_HOST}:${port}`,
    secret: 'development-only-secret-of-glowstep',
    trustedProxyCount: 0,
    limits: {
      ...DEFAULT_LIMITS,
      codeSendsPerEmail: RELAXED_RATE_LIMIT,
      codeSendsPerClient: RELAXED_RATE_LIMIT,
      codeGuessesPerEmail: RELAXED_RATE_LIMIT,
      codeGuessesPerClient: RELAXED_RATE_LIMIT,
      platformSignInsPerClient: RELAXED_RATE_LIMIT,
      purchaseClaimsPerUser: RELAXED_RATE_LIMIT,
    },
  };
}
