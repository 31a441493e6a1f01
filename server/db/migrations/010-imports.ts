import type { Migration } from 'kysely';
import { run } from './statements';

export const imports = (): Migration => ({
  async up(db) {
    await run(
      db,
      'create table "unfinishedImports" (id text primary key, writes integer not null)',
      'create table "importChoices" (headers text primary key, choice text not null)',
      // 0.2.0 marked them in the record of changes.
      `insert into "unfinishedImports" select cast(seq as text), 1 from audit where "recordId" = 'unfinished'`,
      `update audit set "recordId" = cast(seq as text) where "recordId" = 'unfinished'`,
    );
  },
});
