import type { FastifyReply } from 'fastify';
import type { ServerResponse } from 'node:http';
import { Changes, ChangesQuery } from '../../domain/schemas/changes';
import { SECOND } from '../../domain/time';
import { needs } from '../core/access/callers';
import type { Routes } from '../core/api/routes';
import { waitRefusal } from '../refusal';
import { readChanges } from './changes';
import { waitingRoom } from './waiting';

const tooManyWaits = waitRefusal('rate_limited', (say) => say.tooManyWaits, 10 * SECOND);

export function refuseWait(reply: FastifyReply): Error {
  // Kept alive, a refused call's connection would hold most of the memory that its wait would have.
  reply.header('connection', 'close');
  return tooManyWaits;
}

/** A caller can hang up before its route is reached, while its session is being read. */
function closeOf(response: ServerResponse): Promise<void> {
  return response.destroyed ? Promise.resolve() : new Promise((resolve) => response.once('close', resolve));
}

export const changeRoutes: Routes = (app, ctx) => {
  const room = waitingRoom(ctx);
  app.addHook('preClose', async () => room.close());

  // A plain call that is answered late, which any proxy passes on. A stream would need each proxy set up for it.
  app.get(
    '/changes',
    { config: needs('session.use'), schema: { querystring: ChangesQuery, response: { 200: Changes } } },
    async ({ caller, query }, reply) => {
      if (!query.wait) return readChanges(ctx, caller, query.cursor);
      if (room.hasPlaceFor(caller)) return room.wait(caller, query.cursor, closeOf(reply.raw));
      throw refuseWait(reply);
    },
  );
};
