import type { ErrorCode } from '../domain/errors';
import type { ErrorBody } from '../domain/schemas/common';
import { HOUR, MINUTE, SECOND } from '../domain/time';

/** A rule said no. The message is fit to show, in the app or on the command line. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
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

export function waitRefusal(code: ErrorCode, cause: string, wait: number): Refusal {
  const [unit, size] = wait > 2 * HOUR ? ['hour', HOUR] : wait > MINUTE ? ['minute', MINUTE] : ['second', SECOND];
  const count = Math.ceil(wait / size);
  const message = `${cause} Try again in ${count} ${unit}${count === 1 ? '' : 's'}.`;
  return new Refusal(code, message, { retryAfter: Math.ceil(wait / SECOND) });
}
