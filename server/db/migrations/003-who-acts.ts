import { sql, type Migration } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Dialect } from '../dialect';
import { logChanges } from './changeLog';

/** SQLite drops a constraint only by building its table again, which loses the table's triggers. */
const rebuildConsumers = (dialect: Dialect): string[] => [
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
  ...logChanges(dialect, 'consumers', { kind: 'me', select: (row) => `${row}.id, ${row}.id, null` }),
];

export const whoActs = (dialect: Dialect): Migration => ({
  async up(db) {
    const run = async (...statements: string[]): Promise<void> => {
      for (const statement of statements) await sql.raw(statement).execute(db);
    };

    await run(`create table staff_next (
      id text primary key,
      version integer not null default 1,
      name text not null,
      mobile text not null unique,
      role text not null,
      "hydrantId" text references hydrants (id),
      active integer not null,
      "totpSecret" text,
      "totpStep" bigint not null default 0)`);
    for (const { mobile } of (await sql<{ mobile: string }>`select mobile from staff`.execute(db)).rows) {
      await sql`insert into staff_next (id, name, mobile, role, "hydrantId", active)
        select ${newId()}, name, mobile, 'staff', "hydrantId", active from staff where mobile = ${mobile}`.execute(db);
    }

    await sql`create table events_next (
      seq ${dialect.sequenceKey},
      "requestSeq" bigint not null references requests (seq),
      at bigint not null,
      action text not null,
      "by" text not null,
      "staffId" text references staff_next (id),
      details text)`.execute(db);
    await run(
      `insert into events_next ("requestSeq", at, action, "by")
        select seq, "createdAt", 'book', 'consumer' from requests order by seq`,
      `insert into events_next ("requestSeq", at, action, "by", "staffId")
        select "requestSeq", at, action, "by", id from events left join staff_next on mobile = "staffMobile" order by seq`,
      'drop table events',
      'alter table events_next rename to events',
      'create index events_of_request on events ("requestSeq")',

      'alter table replies add column "staffId" text references staff_next (id)',
      `update replies set "staffId" = (select id from staff_next where mobile = "staffMobile")`,
      'alter table replies drop column "staffMobile"',
      'drop table staff',
      'alter table staff_next rename to staff',

      `alter table sessions add column role text not null default 'consumer'`,
      'alter table sessions add column "staffId" text references staff (id)',
      `update sessions set role = 'unregistered' where "consumerId" is null`,
      `update sessions set role = 'staff', "staffId" = (select id from staff where staff.mobile = sessions.mobile)
        where "hydrantId" is not null`,

      // A mobile can have several consumers.
      ...(dialect.name === 'sqlite'
        ? rebuildConsumers(dialect)
        : ['alter table consumers drop constraint consumers_mobile_key']),
      'create index consumers_of_mobile on consumers (mobile)',
    );
    await dialect.checkReferences(db);
  },
});
