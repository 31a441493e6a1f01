import type { ErrorCode } from '../domain/errors';
import type { ErrorBody } from '../domain/schemas/common';

/** A rule said no. The message is fit to show, in the app or on the command line. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Pick<ErrorBody, 'field' | 'retryAfter'> = {},
  ) {
    super(message);
  }
}

export function invalid(message: string, field?: string): Refusal {
  return new Refusal('invalid_input', message, { field });
}

/** Also the answer for a record that belongs to someone else. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `That ${what} was not found.`);
}
