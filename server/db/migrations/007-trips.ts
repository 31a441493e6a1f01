import type { Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { run } from './statements';

export const trips = (dialect: Dialect): Migration => ({
  async up(db) {
    const onTheRoad = (row: string) =>
      `select 'fleet', ${row}.id, ${row}."hydrantId" where ${row}.status = 'dispatched'`;
    await run(
      db,
      'alter table requests add column "deliveryCode" text',
      'alter table requests add column "wrongCodes" integer not null default 0',
      'alter table requests add column proven integer not null default 0',
      'alter table requests add column "tripHash" text',
      'alter table requests add column "toldLate" integer not null default 0',
      'create unique index requests_by_trip on requests ("tripHash") where "tripHash" is not null',
      'create index requests_due on requests ("hydrantId", status, "preferredDate", seq) where "closedAt" is null',
      'create index requests_booked on requests ("createdAt", "hydrantId")',
      `create index requests_rejected on requests ("closedAt", "hydrantId") where status = 'rejected'`,
      // Who is out is part of the fleet's list.
      ...dialect.trigger(
        'log_crews',
        'update of status, "tankerId", "driverId"',
        'requests',
        `insert into changes (kind, id, "hydrantId") ${onTheRoad('old')} union ${onTheRoad('new')}`,
      ),

      'alter table tankers add column "driverId" text references drivers (id)',
      'alter table drivers add column language text',

      `create table trips (
        "requestSeq" bigint not null,
        at bigint not null,
        "hydrantId" text not null,
        "driverId" text,
        "clerkId" text,
        proven integer not null,
        disputed integer not null,
        charge bigint not null,
        took bigint,
        primary key ("hydrantId", at, "requestSeq"))${dialect.name === 'sqlite' ? ' without rowid' : ''}`,
      // Nothing could be recalled, so a request was dispatched once.
      `insert into trips select requests.seq, coalesce("deliveredAt", "closedAt"), "hydrantId", "driverId", "staffId",
          0, case "closeReason" when 'disputed' then 1 else 0 end, "baseCharge" + "transportCharge",
          coalesce("deliveredAt", case "closeReason" when 'confirmed' then "closedAt" end) - "createdAt"
        from requests left join events on "requestSeq" = requests.seq and action = 'dispatch'
        where "deliveredAt" is not null or "closeReason" in ('confirmed', 'disputed')`,
    );
  },
});
