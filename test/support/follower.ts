import { expect } from 'vitest';

/** Follows the change feed as an app does, from now on. Each call of the result gives the news since the last. */
export async function follow(who) {
  let { cursor } = await who.get('/changes');
  async function next(wait = false) {
    const { cursor: after, ...news } = await who.get(`/changes?cursor=${cursor}&wait=${wait}`);
    cursor = after;
    return news;
  }
  await next();
  return next;
}

export const idsOf = ({ changed }, kind) => changed.find((change) => change.kind === kind)?.ids;

/** Waits until no change so far can be told twice. On PostgreSQL, other tests' transactions delay that. */
export function settled({ db, dialect }) {
  const unsettled = db.selectFrom('changes').select('id').where('position', '>=', dialect.changeLog.horizon).limit(1);
  return expect.poll(() => unsettled.execute()).toEqual([]);
}
