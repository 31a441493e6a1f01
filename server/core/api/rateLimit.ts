import type { RateLimitOptions } from '@fastify/rate-limit';
import { limits } from '../../../domain/limits';
import { MINUTE } from '../../../domain/time';
import { waitRefusal } from '../../refusal';
import type { Phrase } from '../../words';

/** For routes that call a paid or slow provider. Each process counts for itself. */
export function perAccountLimit(cause: Phrase): RateLimitOptions {
  return {
    max: limits.callsPerMinute,
    timeWindow: MINUTE,
    keyGenerator: ({ caller }) => (caller.role === 'consumer' ? caller.consumerId : caller.account),
    errorResponseBuilder: (_request, { ttl }) => waitRefusal('rate_limited', cause, ttl),
  };
}
