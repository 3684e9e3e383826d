import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {errors} from '../errors.js';

const SECONDS_PER_HOUR = 3600;

const createLimit = (database, {keyPrefix, points, duration, createError}) => {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix,
    points,
    duration,
  });
  return {
    consume: key =>
      limiter.consume(key).catch(rejection => {
        throw rejection instanceof RateLimiterRes
          ? createError(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)))
          : rejection;
      }),
    refund: key => limiter.reward(key),
    reset: key => limiter.delete(key),
  };
};

/** Returns the sign-in limits, whose counters are in PostgreSQL. `consume` throws a 429 error. */
export const createSignInLimits = ({database, limits}) => ({
  addressLimit: createLimit(database, {
    keyPrefix: 'address',
    points: limits.otpCallsPerAddressPerHour,
    duration: SECONDS_PER_HOUR,
    createError: errors.rateLimited,
  }),
  phoneLimit: createLimit(database, {
    keyPrefix: 'phone',
    points: limits.otpCodesPerPhonePerHour,
    duration: SECONDS_PER_HOUR,
    createError: errors.rateLimited,
  }),
  resendLimit: createLimit(database, {
    keyPrefix: 'resend',
    points: 1,
    duration: limits.otpResendSeconds,
    createError: errors.resendTooSoon,
  }),
});
