import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { QueryTypes, type Sequelize } from 'sequelize';
import type { Limits, RateLimit } from '../config/limits';
import type { ServerContext } from '../context';
import { HttpError } from '../HttpError';
import { computeHmac } from './hashing';

type RateLimitName = { [Name in keyof Limits]: Limits[Name] extends RateLimit ? Name : never }[keyof Limits];

/** The limiter's own Sequelize store bypasses `query`, and so returns timed-out connections to the pool. */
function createStoreClient(sequelize: Sequelize) {
  return {
    async query({ text, values }: { text: string; values: unknown[] }) {
      return { rows: await sequelize.query(text, { bind: values, type: QueryTypes.SELECT }) };
    },
  };
}

/** Counts one use of a limit by `subject`, across all server processes, and throws a 429 past the limit. */
export async function consumeRateLimit(
  { sequelize, settings }: ServerContext,
  limitName: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowSec } = settings.limits[limitName];
  const limiter = new RateLimiterPostgres({
    storeClient: createStoreClient(sequelize),
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: maxCount,
    duration: windowSec,
  });
  try {
    await limiter.consume(computeHmac(settings.secret, 'rateLimit', subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSec = Math.ceil(rejection.msBeforeNext / 1000);
    throw new HttpError(429, 'rateLimited', `Too many requests. Retry in ${retryAfterSec} s.`, {
      details: { retryAfterSec },
    });
  }
}
