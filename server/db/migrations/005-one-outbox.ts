import type { Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { logChanges } from './changeLog';
import { rebuild, run } from './statements';

export const oneOutbox = (dialect: Dialect): Migration => ({
  async up(db) {
    await rebuild(db, dialect, 'messages', {
      columns: `id text not null,
        channel text not null default 'text',
        subject text not null,
        "to" text not null,
        "forDriver" integer not null default 0,
        kind text not null,
        body text not null,
        status text not null,
        delivery text not null default 'unknown',
        attempts integer not null,
        superseded integer not null,
        "dueAt" bigint,
        "followUpAt" bigint,
        "firstTriedAt" bigint,
        "sentAt" bigint`,
      // Only queued texts were marked as superseded. Those that failed long ago get no follow-up, and stay as they are.
      fill: `(seq, id, subject, "to", kind, body, status, attempts, superseded, "dueAt", "firstTriedAt", "sentAt")
        select m.seq, m.id, r.id, "to", kind, body, m.status, attempts,
          case when m.seq < newest then 1 else superseded end, "dueAt", "firstTriedAt", "sentAt"
        from (select "requestSeq", max(seq) as newest from messages group by 1) threads
          join requests r on r.seq = threads."requestSeq" join messages m on m."requestSeq" = r.seq`,
    });
    await run(
      db,
      'create index messages_by_subject on messages (subject)',
      'create index messages_due on messages (channel, "dueAt") where "dueAt" is not null',
      'create index messages_to_follow_up on messages (status, "followUpAt") where "followUpAt" is not null',
      // Only staff see what became of a text.
      ...logChanges(dialect, 'messages', {
        kind: 'texts',
        select: (row) => `id, cast(null as text), "hydrantId" from requests where id = ${row}.subject`,
        events: ['update of attempts'],
      }),

      'alter table requests add column unreached integer not null default 0',
      `update requests set unreached = 1 where id in (
        select subject from messages where superseded = 0 and attempts > 0 and status != 'sent')`,
      'create index requests_unreached on requests ("hydrantId", seq) where unreached = 1',

      'create table "textTrouble" (id integer primary key, cause text not null, since bigint not null)',
      ...logChanges(dialect, 'textTrouble', { kind: 'me', select: () => 'id, cast(null as text), id from hydrants' }),

      'alter table sessions add column "pushToken" text',
      'alter table sessions add column platform text',
      'create unique index sessions_by_push_token on sessions ("pushToken") where "pushToken" is not null',
      'create index sessions_of_hydrant on sessions ("hydrantId") where "hydrantId" is not null',
      `create table preferences (
        "ownerId" text primary key,
        "pushRequests" integer not null default 1,
        "pushComplaints" integer not null default 1,
        "optionalTexts" integer not null default 1,
        language text)`,

      // What was filed before counts as read, but for a complaint that still waits for the hydrant.
      'alter table complaints add column "readByConsumer" integer not null default 1',
      'alter table complaints add column "readByStaff" integer not null default 0',
      `update complaints set "readByStaff" = 1 where status != 'open'`,
      'alter table replies add column version integer not null default 0',
    );
  },
});
