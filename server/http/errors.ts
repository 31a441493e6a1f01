import type { FastifyError, FastifyReply, FastifySchemaCompiler } from 'fastify';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { errorStatus } from '../../domain/errors';
import { limits } from '../../domain/limits';
import type { Dialect } from '../db/dialect';
import { invalid, Refusal } from '../refusal';

/** Words the faults that a schema has no message of its own for. */
const plainWords: z.core.$ZodErrorMap = (issue) => {
  const field = issue.path?.join('.') || 'The body';
  if (issue.input === undefined) return `${field} is missing.`;
  if (issue.code === 'invalid_type') return `${field} must be a JSON ${issue.expected}.`;
  if (issue.code === 'invalid_value') return `${field} must be one of: ${issue.values.join(', ')}.`;
  return `${field} is not valid.`;
};

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    // A call with nothing to say may leave its body out.
    const result = schema.safeParse(input ?? {}, { error: plainWords });
    if (result.success) return { value: result.data };
    const [issue] = result.error.issues;
    return { error: invalid(issue?.message ?? 'The input is not valid.', issue?.path.join('.') || undefined) };
  };

interface Service {
  log: Logger;
  dialect: Dialect;
}

function asRefusal(ctx: Service, error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code } = error;
  if (statusCode === 413)
    return new Refusal('too_large', `That is too long. The limit is ${limits.bodyBytes / 1024} kB.`);
  if (statusCode < 500) {
    const isBody = /^FST_ERR_CTP/.test(code);
    return invalid(isBody ? 'The body must be JSON, sent as application/json.' : 'That call could not be read.');
  }
  ctx.log.error({ err: error }, 'a call failed');
  return ctx.dialect.isOutage(error)
    ? new Refusal('unavailable', 'The service is not available just now. Please try again in a moment.')
    : new Refusal('internal', 'Something went wrong on our side. Please try again.');
}

export function sendError(ctx: Service, error: FastifyError | Refusal, reply: FastifyReply): FastifyReply {
  const { code, message, details } = asRefusal(ctx, error as FastifyError);
  if (details.retryAfter !== undefined) reply.header('retry-after', details.retryAfter);
  return reply.code(errorStatus[code]).send({ code, message, ...details });
}
