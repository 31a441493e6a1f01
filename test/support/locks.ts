import { sql } from 'kysely';
import { expect } from 'vitest';

async function countBlocked({ db }) {
  const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await blocked.execute(db)).rows.length;
}

/**
 * Waits until this many of a PostgreSQL site's statements are waiting for a lock, those of its jobs included. Sending a
 * text locks its request, so a test that counts its own calls first waits for `allTextsSent`.
 */
export async function waitForBlocked(site, count) {
  await expect.poll(() => countBlocked(site)).toBeGreaterThanOrEqual(count);
}

const PAUSE = `create sequence pauses;
  create function pause() returns trigger language plpgsql set lock_timeout = 0 as $$
  begin if nextval('pauses') = 1 then perform pg_advisory_xact_lock(99); end if; return null; end $$`;

/**
 * Holds `first` just before it commits a write to `table`, or with `isAtOnce` just after that write. Meanwhile runs
 * `second`, until it ends or waits for a lock. Answers with the outcomes of both.
 */
export async function overlap({ ctx }, table, first, second, { isAtOnce = false } = {}) {
  const run = (statements) => ctx.transact((trx) => sql.raw(statements).execute(trx));
  await run(`${PAUSE}; create constraint trigger pause after insert or update or delete on "${table}"
    initially ${isAtOnce ? 'immediate' : 'deferred'} for each row execute function pause()`);
  const outcomes = [];
  await ctx.transact(async (trx) => {
    await sql`set local idle_in_transaction_session_timeout = 0; select pg_advisory_xact_lock(99)`.execute(trx);
    for (const call of [first, second]) {
      let hasEnded = false;
      outcomes.push(call().finally(() => (hasEnded = call === second)));
      outcomes.at(-1).catch(() => {});
      const isHeld = async () => hasEnded || (await countBlocked(ctx)) >= outcomes.length;
      await expect.poll(isHeld, { interval: 10 }).toBe(true);
    }
  });
  await Promise.allSettled(outcomes);
  await run('drop function pause cascade; drop sequence pauses');
  return Promise.all(outcomes);
}

export const statusesOf = (answers) => answers.map(({ status }) => status);
