import { sql } from 'kysely';
import { expect } from 'vitest';

/** Waits until this many of a PostgreSQL site's statements are waiting for a lock. */
export async function waitForBlocked({ db }, count) {
  const blocked = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await blocked.execute(db)).rows.length).toBeGreaterThanOrEqual(count);
}
