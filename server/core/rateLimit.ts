import type { RateLimitOptions } from '@fastify/rate-limit';
import { limits } from '../../domain/limits';
import { MINUTE, SECOND } from '../../domain/time';
import { Refusal } from '../refusal';

/** For routes that call a paid or slow provider. Each process counts for itself. */
export function perAccountLimit(what: string): RateLimitOptions {
  return {
    max: limits.callsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ session }) => session.mobile,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate_limited', `Too many ${what}. Wait a minute and try again.`, {
        retryAfter: Math.ceil(ttl / SECOND),
      }),
  };
}
