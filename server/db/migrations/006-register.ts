import { sql, type Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { logChanges } from './changeLog';
import { run } from './statements';

/** SQLite drops a constraint only by building its table again. */
const allowSharedMobiles = {
  postgres: ['alter table consumers drop constraint consumers_mobile_key'],
  sqlite: [
    `create table consumers_next (
      id text primary key,
      "consumerNo" text not null unique,
      mobile text not null,
      name text not null,
      "existingConsumerNo" text,
      "defaultAddressId" text not null,
      "createdAt" bigint not null,
      version integer not null default 1)`,
    'insert into consumers_next select * from consumers',
    'drop table consumers',
    'alter table consumers_next rename to consumers',
  ],
};

export const register = (dialect: Dialect): Migration => ({
  async up(db) {
    await run(db, ...allowSharedMobiles[dialect.name], 'create index consumers_of_mobile on consumers (mobile)');
    await sql`create table claims (
      seq ${dialect.sequenceKey},
      "consumerId" text not null unique references consumers (id),
      "hydrantId" text references hydrants (id))`.execute(db);
    await run(
      db,
      `create table register (number text primary key, name text not null, mobile text, address text)${
        dialect.name === 'sqlite' ? ' without rowid' : ''
      }`,
      'create index register_by_mobile on register (mobile) where mobile is not null',

      `alter table consumers add column link text not null default 'none'`,
      'alter table consumers add column "usesApp" integer not null default 1',
      'alter table consumers add column "deletedAt" bigint',
      'create index consumers_by_bill on consumers ("existingConsumerNo") where "existingConsumerNo" is not null',
      `create unique index one_link_a_row on consumers ("existingConsumerNo") where link = 'verified'`,

      // A number that was typed before is a claim, heard by the hydrant of the consumer's last request.
      `update consumers set link = 'claimed' where "existingConsumerNo" is not null`,
      `insert into claims ("consumerId", "hydrantId")
        select id, (select "hydrantId" from requests where "consumerId" = consumers.id order by seq desc limit 1)
        from consumers where link = 'claimed' order by "createdAt"`,
      'create index claims_of_hydrant on claims ("hydrantId", seq)',
      ...logChanges(dialect, 'consumers', { kind: 'me', select: (row) => `${row}.id, ${row}.id, cast(null as text)` }),
      ...logChanges(dialect, 'claims', {
        kind: 'consumers',
        select: (row) => `${row}."consumerId", cast(null as text), coalesce(${row}."hydrantId", 'CITY')`,
      }),

      'alter table sessions add column "registerNo" text',
      'alter table sessions add column "wrongChoices" integer not null default 0',
      'alter table complaints add column "staffId" text references staff (id)',
      'create index audit_of_record on audit ("recordId")',
    );
  },
});
