import { sql, type Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { logChanges } from './changeLog';

export const oneOutbox = (dialect: Dialect): Migration => ({
  async up(db) {
    const statements = [
      'drop index messages_of_request',
      'drop index messages_due',
      `alter table messages add column subject text not null default ''`,
      `alter table messages add column channel text not null default 'text'`,
      `alter table messages add column delivery text not null default 'unknown'`,
      'alter table messages add column "followUpAt" bigint',
      // Only queued texts were marked as superseded. Those that failed long ago get no follow-up, and stay as they are.
      'create index messages_of_request on messages ("requestSeq", seq)',
      `update messages set subject = (select id from requests where seq = "requestSeq"), superseded = case when exists (
        select 1 from messages newer where newer."requestSeq" = messages."requestSeq" and newer.seq > messages.seq
      ) then 1 else superseded end`,
      'drop index messages_of_request',
      'alter table messages drop column "requestSeq"',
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
    ];
    for (const statement of statements) await sql.raw(statement).execute(db);
  },
});
