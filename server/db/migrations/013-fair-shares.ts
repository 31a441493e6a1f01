import { sql, type Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { run } from './statements';

const classes = [
  `alter table city add column classes text not null
    default '[{"code":"default","name":"Standard","daysBetween":0,"urgent":false}]'`,
  'alter table register add column class text',
  'alter table consumers add column "givenClass" text',
  `alter table quotes add column class text not null default 'default'`,
  `alter table requests add column class text not null default 'default'`,

  `create table tariffs_next (
    id text primary key, version integer not null default 1, "hydrantId" text not null references hydrants (id),
    "tankerSize" integer not null, "effectiveFrom" text not null, "baseCharge" bigint not null, "perKm" bigint not null,
    "minKm" double precision not null, "maxKm" double precision not null, withdrawn integer not null, class text)`,
  `insert into tariffs_next select id, version, "hydrantId", "tankerSize", "effectiveFrom", "baseCharge", "perKm",
    "minKm", "maxKm", withdrawn, null from tariffs`,
  'drop table tariffs',
  'alter table tariffs_next rename to tariffs',
  `create unique index one_tariff_a_day on tariffs ("hydrantId", "tankerSize", "effectiveFrom", coalesce(class, ''))`,
];

const rations = [
  'alter table consumers add column "notBefore" text',
  'alter table consumers add column "suspendedFor" text',
  'alter table consumers add column "suspendedUntil" text',
  'create table holds (hash text not null, kind text not null, date text not null, class text, "expiresAt" bigint not null)',
  'create index holds_by_hash on holds (hash)',
  'create index holds_by_expiry on holds ("expiresAt")',
];

const line = [
  'alter table requests add column urgent integer not null default 0',
  // With other columns than `requests_due`, SQLite would prefer that, and read the whole backlog for the urgent few.
  `create index requests_urgent on requests ("hydrantId", status, "preferredDate", seq)
    where urgent = 1 and "closedAt" is null`,
  'alter table "dayLoads" add column "sentLate" integer not null default 0',
];

const entryColumns = `id text not null unique, "quoteId" text not null,
  "consumerId" text not null unique references consumers (id), "hydrantId" text not null references hydrants (id),
  "addressId" text not null, "addressSnapshot" text not null, lat double precision not null,
  lng double precision not null, class text not null, "tankerSize" integer not null,
  "distanceKm" double precision not null, "baseCharge" bigint not null, "transportCharge" bigint not null,
  "perKm" bigint not null, "minKm" double precision not null, estimate integer not null,
  reassigned integer not null default 0, slot text not null, note text not null, "lastTripOn" text not null,
  "notBefore" text not null, "createdAt" bigint not null`;

export const fairShares = (dialect: Dialect): Migration => ({
  async up(db) {
    await run(db, ...classes, ...rations, ...line);

    await sql`create table waitlist (seq ${dialect.sequenceKey}, ${sql.raw(entryColumns)})`.execute(db);
    const tell = (row: string) =>
      `select 'me', ${row}."consumerId", ${row}."consumerId", cast(null as text)
        union select 'waitlist', ${row}."consumerId", null, ${row}."hydrantId"`;
    const log = (event: string, selects: string) =>
      dialect.trigger(
        `log_waitlist_${event}`,
        event,
        'waitlist',
        `insert into changes (kind, id, "consumerId", "hydrantId") ${selects}`,
      );
    await run(
      db,
      'create index waitlist_of_hydrant on waitlist ("hydrantId", seq, "createdAt")',
      'create index waitlist_by_age on waitlist ("createdAt")',
      ...log('insert', tell('new')),
      ...log('update', `${tell('old')} union ${tell('new')}`),
      ...log('delete', tell('old')),
    );
  },
});
