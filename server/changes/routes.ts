import { limits } from '../../domain/limits';
import { Changes, ChangesQuery } from '../../domain/schemas/changes';
import { SECOND } from '../../domain/time';
import { isViewer, scopeOf } from '../core/who';
import { anySession } from '../core/access';
import type { Routes } from '../core/routes';
import { readChanges } from './changes';
import { waitingRoom } from './waiting';

export const changeRoutes: Routes = (app, ctx) => {
  const room = waitingRoom(ctx);
  app.addHook('preClose', async () => room.close());

  // A plain call that is answered late, which any proxy passes on. A stream would need each proxy set up for it.
  app.get(
    '/changes',
    { config: { access: anySession }, schema: { querystring: ChangesQuery, response: { 200: Changes } } },
    async ({ session, query }, reply) => {
      if (!query.wait) return readChanges(ctx, session, query.cursor);

      let isOver = false;
      let ring = (): void => {};
      const end = (): void => ((isOver = true), ring());
      const timer = setTimeout(end, limits.waitSeconds * SECOND);
      reply.raw.once('close', end);
      const leave = room.listen(isViewer(session) ? scopeOf(session) : { consumerId: '' }, () => ring());
      try {
        for (let { cursor } = query; ;) {
          // Made before the read, so that a change during the read still rings.
          const rung = new Promise<void>((resolve) => (ring = resolve));
          const answer = await readChanges(ctx, session, cursor);
          if (answer.everything || answer.city || answer.changed.length > 0 || isOver || room.isClosed()) return answer;
          cursor = answer.cursor;
          await rung;
        }
      } finally {
        clearTimeout(timer);
        leave();
      }
    },
  );
};
