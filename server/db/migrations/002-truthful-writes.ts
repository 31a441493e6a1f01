import { createHash } from 'node:crypto';
import { sql, type Kysely, type Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { logChanges } from './changeLog';
import { run } from './statements';

const versioned = ['consumers', 'addresses', 'tankers', 'drivers', 'requests', 'complaints'];
const NOBODY = 'cast(null as text)';

/** A key matters only while its sender may retry, so the newest are carried over. */
async function carryKeys(db: Kysely<unknown>): Promise<void> {
  type Keyed = Record<'id' | 'mobile' | 'key' | 'text', string> & { at: number; category?: string; requestId?: string };
  const complaints = await sql<Keyed>`select c.id, mobile, "idempotencyKey" as key, c."createdAt" as at, category,
      r.id as "requestId", text
    from complaints c join consumers on consumers.id = c."consumerId" left join requests r on r.seq = "requestSeq"
    where "idempotencyKey" is not null order by c.seq desc limit 1000`.execute(db);
  const replies = await sql<Keyed>`select c.id, coalesce("staffMobile", mobile) as mobile, r."idempotencyKey" as key,
      at, r.text
    from replies r join complaints c on c.seq = "complaintSeq" join consumers on consumers.id = c."consumerId"
    where r."idempotencyKey" is not null order by r.seq desc limit 1000`.execute(db);

  const hash = (value: unknown): string => createHash('sha256').update(JSON.stringify(value)).digest('base64url');
  for (const { id, mobile, key, at, category, requestId, text } of [...complaints.rows, ...replies.rows]) {
    const scope = category ? [mobile, '/complaints', {}, key] : [mobile, '/complaints/:id/replies', { id }, key];
    const digest = hash({ category, requestId: requestId ?? undefined, text });
    await sql`insert into "writeKeys" values (${hash(scope)}, ${digest}, ${id}, ${at}) on conflict do nothing`.execute(
      db,
    );
  }
}

export const truthfulWrites = (dialect: Dialect): Migration => ({
  async up(db) {
    await run(
      db,
      ...versioned.map((table) => `alter table ${table} add column version integer not null default 1`),
      `create table "writeKeys" (
        id text primary key, digest text not null, "recordId" text not null, "createdAt" bigint not null)`,
      'create index write_keys_by_time on "writeKeys" ("createdAt")',
    );
    await carryKeys(db);
    await run(
      db,
      'alter table complaints drop column "idempotencyKey"',
      'alter table replies drop column "idempotencyKey"',

      `create table devices (
        mobile text not null, hash text not null, "expiresAt" bigint not null, primary key (hash, mobile))`,
      'create index devices_of_mobile on devices (mobile, "expiresAt")',
      'create index devices_by_expiry on devices ("expiresAt")',
      `alter table codes add column device text not null default ''`,
      'alter table codes add column "timedOut" integer not null default 0',
      `create table guesses (
        mobile text not null, device text not null, at bigint not null, "lockedUntil" bigint not null)`,
      'create index guesses_of_mobile on guesses (mobile)',
      // Locks carry over. Counts do not: nothing says whether they are older than the day after which they are forgotten.
      `insert into guesses select mobile, '', "lockedAt", "lockedUntil" from "wrongGuesses" where "lockedAt" > 0`,
      'drop table "wrongGuesses"',

      // The operator's close kept the place of a request that was never dispatched.
      `update "dayLoads" set booked = booked - kept.places
        from (select "hydrantId", "preferredDate", count(*) as places from requests
          where "closeReason" = 'admin' and "dispatchedAt" is null group by 1, 2) kept
        where kept."hydrantId" = "dayLoads"."hydrantId" and "preferredDate" = date`,

      ...dialect.changeLog.create('kind text not null, id text not null, "consumerId" text, "hydrantId" text'),
      // The oldest row says how far back the log is whole. This one is nobody's.
      `insert into changes (position, kind, id) values (0, 'me', '')`,
      ...['requests', 'complaints'].flatMap((kind) =>
        logChanges(dialect, kind, { kind, select: (row) => `${row}.id, ${row}."consumerId", ${row}."hydrantId"` }),
      ),
      ...['tankers', 'drivers'].flatMap((table) =>
        logChanges(dialect, table, { kind: 'fleet', select: (row) => `${row}.id, ${NOBODY}, ${row}."hydrantId"` }),
      ),
      ...logChanges(dialect, 'addresses', {
        kind: 'addresses',
        select: (row) => `${row}.id, ${row}."consumerId", ${NOBODY}`,
      }),
    );
  },
});
