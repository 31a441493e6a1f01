import type { ErrorCode } from '../domain/errors';
import type { ErrorBody } from '../domain/schemas/common';
import { HOUR, MINUTE, SECOND } from '../domain/time';
import { en, type Phrase, type Words } from './words';

/** A fault in a setting, a file or the database, for the operator. Its message says enough without a stack. */
export class Fault extends Error {}

/** A rule said no. Its phrase is fit to show, in the app or on the command line. */
export class Refusal extends Fault {
  constructor(
    readonly code: ErrorCode,
    readonly phrase: Phrase,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(phrase(en));
  }
}

export function invalid(phrase: Phrase, field?: string): Refusal {
  return new Refusal('invalid_input', phrase, { field });
}

export const tooLarge = (bytes: number): Refusal => new Refusal('too_large', (say) => say.input.tooLarge(bytes));

/** Also the answer for a record that belongs to someone else. */
export function notFound(thing: keyof Words['things']): Refusal {
  return new Refusal('not_found', (say) => say.notFound(say.things[thing]));
}

export function waitRefusal(code: ErrorCode, cause: Phrase, wait: number): Refusal {
  const [unit, size] =
    wait > 2 * HOUR
      ? (['hour', HOUR] as const)
      : wait > MINUTE
        ? (['minute', MINUTE] as const)
        : (['second', SECOND] as const);
  const phrase: Phrase = (say) => say.tryAgainIn(cause(say), Math.ceil(wait / size), unit);
  return new Refusal(code, phrase, { retryAfter: Math.ceil(wait / SECOND) });
}
