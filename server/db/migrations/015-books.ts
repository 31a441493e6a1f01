import { sql, type Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { run } from './statements';

const tripColumns = `seq bigint not null, "requestSeq" bigint not null, at bigint not null, "hydrantId" text not null,
  outcome text, proven integer not null default 0, disputed integer not null default 0, ruling text,
  price bigint not null, charge bigint not null default 0, adjustment bigint not null default 0, "adjustedAt" bigint,
  took bigint, "tankerSize" integer not null, class text not null, "driverId" text, "clerkId" text, "enderId" text,
  "tankerId" text, owner text, "consumerId" text not null, lat double precision not null, lng double precision not null,
  "leftAt" bigint not null, cause text, "plateNo" text, "driverName" text, "clerkName" text, "endedBy" text`;

const ofRequest = `r."baseCharge" + r."transportCharge", r."tankerSize", r.class, r."consumerId", r.lat, r.lng`;
const ofDispatch = `coalesce(sent.seq, 0), sent."staffId", sent."staffName"`;
const intoTrips = `insert into trips_next (price, "tankerSize", class, "consumerId", lat, lng, seq, "clerkId", "clerkName",
  "requestSeq", "hydrantId", at, "leftAt", "plateNo", "driverName"`;

/** With a bare `max(seq)`, PostgreSQL may walk back through every event there is, once for each request. */
const lastEvent = (actions: string, more = ''): string =>
  `(select max(seq + 0) from events where "requestSeq" = r.seq and action in (${actions}) ${more})`;

/** A dispute from before counts as voided on its own day, which leaves each day's cash as it was. */
const endedTrips = `${intoTrips}, "tankerId", "driverId", outcome, cause, proven, disputed, ruling, charge, adjustment,
    "adjustedAt", took, "enderId", "endedBy")
  select ${ofRequest}, ${ofDispatch}, r.seq, t."hydrantId", t.at, coalesce(r."dispatchedAt", t.at), r."plateNo",
    r."driverName", r."tankerId", t."driverId",
    case when took is null then 'failed' else 'delivered' end, case when took is null then 'not_received' end,
    t.proven, disputed, case when disputed = 1 then 'void' end,
    case when took is null then 0 else charge end, case when disputed = 1 and took is not null then -charge else 0 end,
    case when disputed = 1 and took is not null then t.at end, took,
    ended."staffId", coalesce(ended."staffName", ended."by", 'consumer')
  from trips t join requests r on r.seq = t."requestSeq"
    left join events sent on sent.seq = ${lastEvent("'dispatch'")}
    left join events ended on r."deliveredAt" is not null and ended.seq = ${lastEvent("'deliver'")}`;

const tripsOnTheRoad = `${intoTrips}, "tankerId", "driverId")
  select ${ofRequest}, ${ofDispatch}, r.seq, r."hydrantId", r."dispatchedAt", r."dispatchedAt", r."plateNo",
    r."driverName", r."tankerId", r."driverId"
  from requests r left join events sent on sent.seq = ${lastEvent("'dispatch'")}
  where r.status = 'dispatched' and r."closedAt" is null`;

/** Only its history tells of a trip that was called back, and that holds the crew's names but not their ids. */
function recalledTrips({ name }: Dialect): string {
  const detail = (event: string, key: string) => `${event}.details${name === 'postgres' ? '::json' : ''} ->> '${key}'`;
  const before = 'and seq < stop.seq';
  return `${intoTrips}, outcome, "enderId", "endedBy")
    select ${ofRequest}, ${ofDispatch}, r.seq, coalesce(${detail('place', 'hydrantId')}, r."hydrantId"), stop.at, sent.at,
      coalesce(${detail('sent', 'plateNo')}, r."plateNo"), coalesce(${detail('sent', 'driverName')}, r."driverName"),
      'recalled', stop."staffId", coalesce(stop."staffName", stop."by")
    from events stop join requests r on r.seq = stop."requestSeq"
      join events sent on sent.seq = ${lastEvent("'dispatch', 'recall', 'reassign'", before)}
      left join events place on place.seq = ${lastEvent("'book', 'reassign'", before)}
    where (stop.action in ('recall', 'reassign') or (stop.action = 'close' and r."deliveredAt" is null))
      and sent.action = 'dispatch'`;
}

const otherTables = [
  'alter table requests add column ruling text',
  'alter table requests add column "failCause" text',
  'alter table requests add column "codeLocked" integer not null default 0',
  `update requests set ruling = 'void' where "closeReason" = 'disputed'`,
  `update requests set "codeLocked" = 1 where id in
    (select owner from guesses where secret = 'deliveryCode' group by owner having count(*) >= 5)`,
  'alter table tankers add column owner text',
  'create index drivers_by_phone on drivers (phone)',
  'alter table complaints add column "driverId" text',
  `update complaints set "driverId" = (select "driverId" from requests where seq = "requestSeq" and "dispatchedAt" is not null)
    where "requestSeq" is not null`,
  'create index complaints_by_time on complaints ("createdAt")',
  `create table "endedLinks" (
    hash text primary key, "requestSeq" bigint not null, outcome text not null, "driverId" text, "expiresAt" bigint not null)`,
  'create index ended_links_by_expiry on "endedLinks" ("expiresAt")',
  `create table balances (
    "hydrantId" text not null, "driverId" text not null, balance bigint not null, primary key ("hydrantId", "driverId"))`,
];

const ledgerColumns = `id text, at bigint not null, "hydrantId" text not null, "driverId" text not null, kind text not null,
  owed bigint not null, "requestSeq" bigint, "staffName" text, note text not null default '', reverses bigint`;

const flagColumns = `kind text not null, "tripSeq" bigint not null, "requestSeq" bigint not null, at bigint not null,
  "hydrantId" text not null, "staffId" text, "staffName" text, "driverId" text, "driverName" text, passed integer,
  reason text, "reviewedAt" bigint, "reviewedBy" text, note text, unique ("requestSeq", "tripSeq", kind)`;

export const books = (dialect: Dialect): Migration => ({
  async up(db) {
    const announce = (name: string, event: string, table: string, values: string) =>
      dialect.trigger(name, event, table, `insert into changes (kind, id, "hydrantId") values (${values})`);
    const ofFlag = `'flags', cast(new.seq as text), 'CITY'`;

    // An earlier step has just rebuilt it, which leaves PostgreSQL's planner knowing nothing of it.
    if (dialect.name === 'postgres') await run(db, 'analyze events');
    await sql`create table ledger (seq ${dialect.sequenceKey}, ${sql.raw(ledgerColumns)})`.execute(db);
    await sql`create table flags (seq ${dialect.sequenceKey}, ${sql.raw(flagColumns)})`.execute(db);
    await run(
      db,
      `create table trips_next (${tripColumns}, primary key ("hydrantId", at, seq, "requestSeq"))
        ${dialect.name === 'sqlite' ? 'without rowid' : ''}`,
      endedTrips,
      tripsOnTheRoad,
      recalledTrips(dialect),
      'drop table trips',
      'alter table trips_next rename to trips',
      'create index trips_of_request on trips ("requestSeq")',
      'create index trips_of_tanker on trips ("tankerId", "requestSeq")',
      'create index trips_adjusted on trips ("adjustedAt") where "adjustedAt" is not null',
      'create index trips_disputed on trips (at, ruling, "driverId") where disputed = 1',
      'create index trips_out on trips ("leftAt") where outcome is null',
      ...otherTables,

      'create unique index ledger_by_id on ledger (id) where id is not null',
      'create unique index one_reversal on ledger (reverses) where reverses is not null',
      'create index ledger_by_time on ledger ("hydrantId", at, "driverId", kind, owed)',
      'create index ledger_of_driver on ledger ("driverId", seq)',
      'create index flags_by_time on flags (at)',
      'create index flags_new on flags ("hydrantId", seq) where "reviewedAt" is null',
      ...announce('log_ledger', 'insert', 'ledger', `'cash', new."driverId", new."hydrantId"`),
      ...announce('log_flags_insert', 'insert', 'flags', ofFlag),
      ...announce('log_flags_update', 'update', 'flags', ofFlag),
    );
  },
});
