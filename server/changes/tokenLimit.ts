import type { onRequestHookHandler } from 'fastify';
import { limits } from '../../domain/limits';
import { ChangesQuery } from '../../domain/schemas/changes';
import { refuseWait } from './routes';

/**
 * Refuses one token's surplus waits before its session is read. Thousands of those reads at once would fill the queue
 * for the database, ahead of everyone else's. The account's own limit, over all its tokens, is in the route.
 */
export function limitWaitsByToken(): onRequestHookHandler {
  const waitsOfToken = new Map<string, number>();

  function count(token: string, change: number): void {
    const waits = (waitsOfToken.get(token) ?? 0) + change;
    if (waits > 0) waitsOfToken.set(token, waits);
    else waitsOfToken.delete(token);
  }

  return ({ url, query, headers: { authorization: token } }, reply, done) => {
    if (!token || !url.startsWith('/changes?') || !ChangesQuery.safeParse(query).data?.wait) return done();
    if ((waitsOfToken.get(token) ?? 0) >= limits.waits) return done(refuseWait(reply));
    count(token, 1);
    reply.raw.once('close', () => count(token, -1));
    done();
  };
}
