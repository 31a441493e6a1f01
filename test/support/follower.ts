import { expect } from 'vitest';
import { HASSAN_DESK } from './city';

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

/**
 * Counts the reads of the log that a world's calls make for themselves, and the looks that it takes for them all. A clerk
 * of another hydrant is left waiting, since a world's first wait reads twice.
 */
export async function countReads(world) {
  const elsewhere = await follow(await world.signIn(HASSAN_DESK));
  const counts = { reads: 0, looks: 0 };
  const kinds = new WeakMap();
  world.ctx.db = world.ctx.db.withPlugin({
    transformQuery({ node, queryId }) {
      const text = JSON.stringify(node);
      if (text.includes('"changes"') && text.includes('"name":"kind"')) kinds.set(queryId, 'reads');
      if (text.includes('"changes"') && text.includes('"Distinct"')) kinds.set(queryId, 'looks');
      return node;
    },
    async transformResult({ result, queryId }) {
      if (kinds.has(queryId)) counts[kinds.get(queryId)] += 1;
      return result;
    },
  });
  // It is cut off when the world ends.
  elsewhere(true).catch(() => {});
  await expect.poll(() => counts.reads).toBe(2);
  counts.reads = 0;

  return Object.assign(counts, {
    /** Waits until the log has been looked at this many times more. */
    afterLooks(more) {
      const goal = counts.looks + more;
      return expect.poll(() => counts.looks).toBeGreaterThanOrEqual(goal);
    },
  });
}
