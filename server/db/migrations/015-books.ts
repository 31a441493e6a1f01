import { sql, type Migration } from 'kysely';
import { DAY } from '../../../domain/time';
import type { Dialect } from '../dialect';
import { run } from './statements';

const tripColumns = `seq bigint not null, "requestSeq" bigint not null, at bigint not null, "hydrantId" text not null,
  outcome text, proven integer not null default 0, disputed integer not null default 0, ruling text,
  price bigint not null, charge bigint not null default 0, adjustment bigint not null default 0, "adjustedAt" bigint,
  took bigint, "tankerSize" integer not null, class text not null, "driverId" text, "clerkId" text, "enderId" text,
  "tankerId" text, owner text, "consumerId" text not null, lat double precision not null, lng double precision not null,
  "leftAt" bigint not null, cause text, "plateNo" text, "driverName" text, "clerkName" text, "endedBy" text`;
const tripKey = 'primary key ("hydrantId", at, seq, "requestSeq")';

const ofRequest = `r."baseCharge" + r."transportCharge", r."tankerSize", r.class, r."consumerId", r.lat, r.lng`;
const ofDispatch = `coalesce(sent.seq, 0), sent."staffId", sent."staffName"`;
const intoTrips = `insert into trips_next (price, "tankerSize", class, "consumerId", lat, lng, seq, "clerkId", "clerkName",
  "requestSeq", "hydrantId", at, "leftAt", "plateNo", "driverName", "tankerId", "driverId"`;

/** With a bare `max(seq)`, PostgreSQL may walk back through every event there is, once for each request. */
const lastEvent = (actions: string, more = ''): string =>
  `(select max(seq + 0) from events where "requestSeq" = r.seq and action in (${actions}) ${more})`;

/**
 * A dispute from before counts as voided on its own day, which leaves each day's cash as it was. The cross joins make
 * SQLite read requests and events once, in their own order, and not once for each hydrant.
 */
const endedTrips = `${intoTrips}, outcome, cause, proven, disputed, ruling, charge, adjustment,
    "adjustedAt", took, "enderId", "endedBy")
  select ${ofRequest}, ${ofDispatch}, r.seq, t."hydrantId", t.at, coalesce(r."dispatchedAt", t.at), r."plateNo",
    r."driverName", r."tankerId", t."driverId",
    case when took is null then 'failed' else 'delivered' end, case when took is null then 'not_received' end,
    t.proven, disputed, case when disputed = 1 then 'void' end,
    case when took is null then 0 else charge end, case when disputed = 1 and took is not null then -charge else 0 end,
    case when disputed = 1 and took is not null then t.at end, took,
    ended."staffId", coalesce(ended."staffName", ended."by", 'consumer')
  from (
      select "requestSeq", max(case action when 'dispatch' then seq end) as dispatch,
        max(case action when 'deliver' then seq end) as delivery
      from events group by 1) latest
    cross join requests r cross join trips t
    left join events sent on sent.seq = latest.dispatch
    left join events ended on r."deliveredAt" is not null and ended.seq = latest.delivery
  where r.seq = latest."requestSeq" and t."requestSeq" = r.seq`;

const tripsOnTheRoad = `${intoTrips})
  select ${ofRequest}, ${ofDispatch}, r.seq, r."hydrantId", r."dispatchedAt", r."dispatchedAt", r."plateNo",
    r."driverName", r."tankerId", r."driverId"
  from requests r left join events sent on sent.seq = ${lastEvent("'dispatch'")}
  where r.status = 'dispatched' and r."closedAt" is null`;

/**
 * Only its history tells of a trip that was called back, and that holds the crew's names but not their ids. A request
 * that was closed on the road still has its crew. 0.1.0's events hold nothing, so where a request of that time was
 * booked shows only in the record of its first reassignment.
 */
function recalledTrips({ name }: Dialect): string {
  const field = (json: string, key: string) => `${json}${name === 'postgres' ? '::json' : ''} ->> '${key}'`;
  const ifClosed = (column: string) => `case stop.action when 'close' then r."${column}" end`;
  const ofCrew = (column: string) => `coalesce(${ifClosed(column)}, ${field('crew.details', column)})`;
  const before = 'and seq < stop.seq';
  const bookedAt = `(select ${field('before', 'hydrantId')} from audit
    where "recordId" = r.id and action = 'reassign' order by seq + 0 limit 1)`;
  return `${intoTrips}, outcome, "enderId", "endedBy")
    select ${ofRequest}, ${ofDispatch}, r.seq, coalesce(${field('place.details', 'hydrantId')}, ${bookedAt}, r."hydrantId"),
      stop.at, sent.at, ${ofCrew('plateNo')}, ${ofCrew('driverName')}, ${ifClosed('tankerId')}, ${ifClosed('driverId')},
      'recalled', stop."staffId", coalesce(stop."staffName", stop."by")
    from events stop join requests r on r.seq = stop."requestSeq"
      join events sent on sent.seq = ${lastEvent("'dispatch', 'recall', 'reassign'", before)}
      join events crew on crew.seq = ${lastEvent("'dispatch', 'assign'", before)}
      left join events place on place.seq = ${lastEvent("'book', 'reassign'", before)}
    where (stop.action in ('recall', 'reassign') or (stop.action = 'close' and r."deliveredAt" is null))
      and sent.action = 'dispatch'`;
}

/** A link that ended in the last week of use says how. A recall left nothing of its link. */
const endedLinks = `insert into "endedLinks"
  select "tripHash", seq,
    case when "deliveredAt" is not null or "closeReason" = 'confirmed' then 'delivered'
      when "closeReason" = 'disputed' then 'failed' else 'recalled' end,
    "driverId", coalesce("deliveredAt", "closedAt") + ${7 * DAY}
  from requests
  where "tripHash" is not null and coalesce("deliveredAt", "closedAt") > (select max("createdAt") from requests) - ${7 * DAY}`;

const otherTables = [
  'alter table requests add column ruling text',
  'alter table requests add column "failCause" text',
  `update requests set ruling = 'void' where seq in (select "requestSeq" from trips where disputed = 1)`,
  'alter table tankers add column owner text',
  'create index drivers_by_phone on drivers (phone)',
  'alter table complaints add column "driverId" text',
  `update complaints set "driverId" = (select "driverId" from requests where seq = "requestSeq" and "dispatchedAt" is not null)
    where "requestSeq" is not null`,
  'create index complaints_by_time on complaints ("createdAt")',
  `create table "endedLinks" (
    hash text primary key, "requestSeq" bigint not null, outcome text not null, "driverId" text, "expiresAt" bigint not null)`,
  'create index ended_links_by_expiry on "endedLinks" ("expiresAt")',
  endedLinks,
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
    const isSqlite = dialect.name === 'sqlite';
    const announce = (name: string, event: string, table: string, values: string) =>
      dialect.trigger(name, event, table, `insert into changes (kind, id, "hydrantId") values (${values})`);
    const ofFlag = `'flags', cast(new.seq as text), 'CITY'`;

    // Earlier steps have just built these, which leaves PostgreSQL's planner knowing nothing of them.
    if (!isSqlite) await run(db, 'analyze events, trips');
    await sql`create table ledger (seq ${dialect.sequenceKey}, ${sql.raw(ledgerColumns)})`.execute(db);
    await sql`create table flags (seq ${dialect.sequenceKey}, ${sql.raw(flagColumns)})`.execute(db);
    await run(
      db,
      isSqlite
        ? `create table trips_next (${tripColumns}, ${tripKey}) without rowid`
        : `create table trips_next (${tripColumns})`,
      ...(isSqlite ? ['create index old_trips_of_request on trips ("requestSeq")'] : []),
      endedTrips,
      tripsOnTheRoad,
      recalledTrips(dialect),
      ...(isSqlite ? [] : [`alter table trips_next add ${tripKey}`]),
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
