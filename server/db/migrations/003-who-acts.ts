import { sql, type Migration } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Dialect } from '../dialect';
import { rebuild, run } from './statements';

export const whoActs = (dialect: Dialect): Migration => ({
  async up(db) {
    await run(
      db,
      `create table staff_next (
      id text primary key,
      version integer not null default 1,
      name text not null,
      mobile text not null unique,
      role text not null,
      "hydrantId" text references hydrants (id),
      active integer not null,
      "totpSecret" text,
      "totpStep" bigint not null default 0)`,
    );
    for (const { mobile } of (await sql<{ mobile: string }>`select mobile from staff`.execute(db)).rows) {
      await sql`insert into staff_next (id, name, mobile, role, "hydrantId", active)
        select ${newId()}, name, mobile, 'staff', "hydrantId", active from staff where mobile = ${mobile}`.execute(db);
    }

    await rebuild(db, dialect, 'events', {
      columns:
        '"requestSeq" bigint not null, at bigint not null, action text not null, "by" text not null, "staffId" text, details text',
      references: { requestSeq: 'requests (seq)', staffId: 'staff_next (id)' },
      // Each request gains an event for its booking, ahead of all the others.
      fill: `(seq, "requestSeq", at, action, "by", "staffId")
        select seq, seq, "createdAt", 'book', 'consumer', null from requests
        union all
        select seq + (select max(seq) from requests), "requestSeq", at, action, "by", id
        from events left join staff_next on mobile = "staffMobile"`,
    });
    await run(
      db,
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
    );
  },
});
