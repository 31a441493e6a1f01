import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { languages, type Language } from '../../domain/words';

/** The language that a call's Accept-Language prefers, if it names one of ours. */
export function languageOf({ headers }: Pick<FastifyRequest, 'headers'>): Language | undefined {
  const header = headers['accept-language'];
  // With no header, or a *, any language is as good as another.
  return header && header !== '*'
    ? (new Negotiator({ headers }).language([...languages]) as Language | undefined)
    : undefined;
}
