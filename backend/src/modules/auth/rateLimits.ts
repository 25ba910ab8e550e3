import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getSequelize } from '../../db/connection.ts';
import { RateLimitError } from '../../http/problems.ts';

const RATE_LIMITS = {
  ipRequests: {
    points: 300,
    duration: 15 * 60,
    unit: 'sign-in requests per 15 minutes and IP address',
  },
  codes: { points: 10, duration: 60 * 60, unit: 'codes per hour and e-mail address' },
  wrongAttempts: {
    points: 30,
    duration: 24 * 60 * 60,
    unit: 'wrong codes per day and e-mail address',
  },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** A limiter keeps its state in PostgreSQL, so every server process counts toward one limit. */
function createLimiter(name: RateLimitName): RateLimiterPostgres {
  const { points, duration } = RATE_LIMITS[name];
  return new RateLimiterPostgres({
    storeClient: getSequelize(),
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration,
  });
}

/** Counts one use of the limit `name` by `key`, and throws a 429 problem past the limit. */
export async function consumeRateLimit(name: RateLimitName, key: string): Promise<void> {
  try {
    await createLimiter(name).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const { points, unit } = RATE_LIMITS[name];
    throw new RateLimitError(`${points} ${unit}`, Math.ceil(rejection.msBeforeNext / 1000));
  }
}

export async function refundRateLimit(name: RateLimitName, key: string): Promise<void> {
  await createLimiter(name).reward(key);
}
