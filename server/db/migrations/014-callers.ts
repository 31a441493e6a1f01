import type { Migration } from 'kysely';
import { run } from './statements';

export const callers = (): Migration => ({
  async up(db) {
    await run(
      db,
      'alter table requests add column "confirmedByStaff" integer not null default 0',
      'create index requests_confirmed_by_staff on requests ("closedAt") where "confirmedByStaff" = 1',
      'alter table replies add column "takenBy" text',
      `create table "apiKeys" (
        id text primary key, name text not null unique, role text not null, "tokenHash" text not null unique,
        "createdAt" bigint not null)`,
    );
  },
});
