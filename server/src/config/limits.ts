const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;

export interface RateLimit {
  maxCount: number;
  windowSec: number;
}

export const DEFAULT_LIMITS = {
  codeSendsPerEmail: { maxCount: 5, windowSec: 15 * MINUTE_SEC },
  codeSendsPerClient: { maxCount: 30, windowSec: HOUR_SEC },
  codeGuessesPerEmail: { maxCount: 10, windowSec: HOUR_SEC },
  codeGuessesPerClient: { maxCount: 60, windowSec: HOUR_SEC },
  platformSignInsPerClient: { maxCount: 60, windowSec: HOUR_SEC },
  purchaseClaimsPerUser: { maxCount: 120, windowSec: 10 * MINUTE_SEC },
  storeTimeoutMs: 6000,
  mediaUrlLifetimeSec: HOUR_SEC,
};

export type Limits = typeof DEFAULT_LIMITS;

export const MAX_JSON_BODY_BYTES = 64 * 1024;
export const MAX_JSON_ARRAY_LENGTH = 500;
export const TOKEN_IDLE_LIFETIME_DAYS = 90;
