// What is waiting in the whole city. Each count reads an index of open rows alone, so history does not slow a scrape.
import { sql } from 'kysely';
import { SECOND } from '../../domain/time';
import type { Context } from '../core/context';
import { listedHydrants } from '../core/loadedCity/city';
import { lateInCity } from '../line/line';
import { readDemand } from '../line/waitlist';

const count = sql<number>`count(*)`.as('count');

/** Those that are queued, or have failed and will be tried again. One that is held for the morning is not waiting yet. */
export async function readWaitingTexts({ db, now }: Context) {
  const texts = db
    .selectFrom('messages')
    .select((eb) => [count, eb.fn.min<number | null>('queuedAt').as('since')])
    .where('queuedAt', '<=', now());
  const due = texts.where('channel', '=', 'text').where('dueAt', 'is not', null);
  const resting = texts.where('status', '=', 'failed').where('followUpAt', 'is not', null).where('dueAt', 'is', null);
  const parts = await Promise.all([due.executeTakeFirstOrThrow(), resting.executeTakeFirstOrThrow()]);
  return {
    count: parts.reduce((sum, part) => sum + part.count, 0),
    oldestSeconds: Math.max(...parts.map(({ since }) => (since === null ? 0 : (now() - since) / SECOND))),
  };
}

export async function readHydrantBacklogs(ctx: Context) {
  const { db, city } = ctx;
  const [open, late, demandAt] = await Promise.all([
    db.selectFrom('requests').select(['hydrantId', count]).where('closedAt', 'is', null).groupBy('hydrantId').execute(),
    lateInCity(db, city.today()).select(['hydrantId', count]).groupBy('hydrantId').execute(),
    readDemand(ctx),
  ]);
  return listedHydrants(city).map(({ id }) => {
    const own = (counts: typeof open): number => counts.find(({ hydrantId }) => hydrantId === id)?.count ?? 0;
    return { hydrant: id, open: own(open), late: own(late), waiting: demandAt(id).waiting };
  });
}
