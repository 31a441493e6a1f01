import type { FastifyError, FastifyReply, FastifySchemaCompiler } from 'fastify';
import type { Logger } from 'pino';
import type * as z from 'zod';
import { errorStatus } from '../../domain/errors';
import { limits } from '../../domain/limits';
import type { FieldProblem } from '../../domain/words';
import type { Dialect } from '../db/dialect';
import { invalid, Refusal, tooLarge } from '../refusal';
import { en, wordsIn, type Phrase, type Words } from '../words';
import { languageOf } from './language';

/** Words the faults that a schema has no message of its own for. */
function plainWords({ input: say }: Words, issue: z.core.$ZodRawIssue | z.core.$ZodIssue): string {
  const field = issue.path?.join('.') || say.body;
  if (issue.input === undefined) return say.missing(field);
  if (issue.code === 'invalid_type') return say.wrongType(field, issue.expected);
  if (issue.code === 'invalid_value') return say.notAmong(field, issue.values.join(', '));
  return say.invalid(field);
}

/** The input as its schema reads it, or a refusal that names the first fault. */
export function validated<T>(schema: z.ZodType<T>, input: unknown): T {
  // A call with nothing to say may leave its body out.
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  // Read again for its words, since options slow every parse.
  const { error } = schema.safeParse(input ?? {}, { error: (issue) => plainWords(en, issue), reportInput: true });
  const issue = error?.issues[0] as z.core.$ZodIssue;
  // A field's own rule is what a person typing can break. The other faults are a program's.
  const problem = issue.code === 'custom' ? (issue.params?.problem as FieldProblem | undefined) : undefined;
  // A schema's own messages are in English alone.
  const phrase: Phrase = (say) => problem?.(say.field) ?? (say === en ? issue.message : plainWords(say, issue));
  throw invalid(phrase, issue.path.join('.') || undefined);
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    try {
      return { value: validated(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  };

interface Service {
  log: Logger;
  dialect: Dialect;
}

function asRefusal(ctx: Service, error: FastifyError, reply: FastifyReply): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code } = error;
  // A file's call has room for its escapes, which is no part of the limit that its sender should hear.
  if (statusCode === 413) return tooLarge(Math.min(reply.request.routeOptions.bodyLimit, limits.zoneFileBytes));
  if (statusCode < 500) {
    const isBody = /^FST_ERR_CTP/.test(code);
    return invalid((say) => (isBody ? say.input.notJson : say.input.unreadable));
  }
  ctx.log.error({ err: error }, 'a call failed');
  return ctx.dialect.isOutage(error)
    ? new Refusal('unavailable', (say) => say.unavailable)
    : new Refusal('internal', (say) => say.internal);
}

export function sendError(ctx: Service, error: FastifyError | Refusal, reply: FastifyReply): FastifyReply {
  const { code, phrase, details } = asRefusal(ctx, error as FastifyError, reply);
  if (details.retryAfter !== undefined) reply.header('retry-after', details.retryAfter);
  return reply.code(errorStatus[code]).send({ code, message: phrase(wordsIn(languageOf(reply.request))), ...details });
}
