import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { optional } from '../../../domain/schemas/common';
import type { Attempt } from '../writes/idempotency';

export const IdempotencyHeaders = z.looseObject({
  'idempotency-key': optional(z.string().max(200, 'An Idempotency-Key has at most 200 characters.')),
});

/** A create takes an Idempotency-Key, and answers 201, or 200 to a repeat. */
export function createSchema<Body extends z.ZodType, Answer extends z.ZodType>(body: Body, answer: Answer) {
  return { headers: IdempotencyHeaders, body, response: { 200: answer, 201: answer } };
}

/** A key holds for its sender and its call alone. */
export function attemptOf({ caller, routeOptions, params, headers, body }: FastifyRequest): Attempt {
  const key = headers['idempotency-key'];
  return { key: key ? [caller.account, routeOptions.url, params, key] : undefined, content: body as object };
}

export function created<T>(reply: FastifyReply, { record, isNew }: { record: T; isNew: boolean }): T {
  reply.code(isNew ? 201 : 200);
  return record;
}
