import type { Migration } from 'kysely';
import { run } from './statements';

export const texts = (): Migration => ({
  async up(db) {
    await run(
      db,
      'alter table messages add column priority integer not null default 1',
      'alter table messages add column resends integer not null default 0',
      'alter table messages add column "queuedAt" bigint',
      // Only what is unfinished is written to, since the table may hold millions of rows.
      `update messages set "queuedAt" = coalesce("firstTriedAt", "dueAt") where "dueAt" is not null`,
      // A move or a close stopped a trip if its driver was then told to stop.
      ...['dueAt', 'followUpAt'].map(
        (column) => `update messages set priority = case
            when kind = 'late' then 0
            when kind in ('dispatched', 'recalled') then 2
            when kind in ('reassigned', 'postponed', 'closed') and exists (
              select 1 from messages stop where stop.subject = messages.subject and stop.seq > messages.seq
                and stop."forDriver" = 1 and stop.kind = 'recalled') then 2
            else 1 end
          where "${column}" is not null`,
      ),
      'drop index messages_due',
      'create index messages_due on messages (channel, priority desc, "dueAt") where "dueAt" is not null',
      'drop index messages_to_follow_up',
      `create index messages_to_follow_up on messages (status, priority desc, "followUpAt")
        where "followUpAt" is not null`,
      `create index messages_to_erase on messages (coalesce("queuedAt", "firstTriedAt", "sentAt", 0)) where body != ''`,

      'alter table "textTrouble" add column "lastRefusedSentAt" bigint',
      'create table "jobTurns" (job text primary key, "takenAt" bigint not null)',
    );
  },
});
