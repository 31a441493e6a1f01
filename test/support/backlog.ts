import { sql } from 'kysely';

/** Other people's late notices, written straight into the outbox. They have waited for a minute. */
export function queueLateNotices({ ctx }, count, { channel = 'text', to, body = 'Late' } = {}) {
  const at = sql.lit(ctx.now() - 60_000);
  const insert = sql`insert into messages
      (id, channel, subject, "to", kind, body, priority, status, attempts, superseded, "queuedAt", "dueAt")
    with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < ${sql.lit(count)})
    select 'late-' || n, ${sql.lit(channel)}, 'request-' || n, ${to ? sql.lit(to) : sql`'+9234' || (10000000 + n)`},
      'late', ${sql.lit(body)}, 0, 'queued', 0, 0, ${at}, ${at} from numbers`;
  return ctx.transact((trx) => insert.execute(trx));
}
