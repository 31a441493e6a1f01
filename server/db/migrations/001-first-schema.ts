import { sql, type Migration } from 'kysely';
import type { Dialect } from '../dialect';

export const firstSchema = ({ sequenceKey }: Dialect): Migration => ({
  async up(db) {
    const priced = sql`
      "consumerId" text not null references consumers (id),
      "addressId" text not null,
      lat double precision not null,
      lng double precision not null,
      "hydrantId" text not null references hydrants (id),
      "tankerSize" integer not null,
      "distanceKm" double precision not null,
      "baseCharge" bigint not null,
      "transportCharge" bigint not null,
      "perKm" bigint not null,
      "minKm" double precision not null,
      estimate integer not null`;

    const statements = [
      sql`create table city (id integer primary key, version text not null, document text not null)`,

      sql`create table hydrants (
        id text primary key,
        name text not null,
        lat double precision not null,
        lng double precision not null,
        zone text,
        active integer not null,
        listed integer not null,
        "dailyCapacity" integer not null,
        tariffs text not null)`,

      sql`create table staff (
        mobile text primary key,
        name text not null,
        "hydrantId" text not null references hydrants (id),
        active integer not null)`,

      sql`create table consumers (
        id text primary key,
        "consumerNo" text not null unique,
        mobile text not null unique,
        name text not null,
        "existingConsumerNo" text,
        "defaultAddressId" text not null,
        "createdAt" bigint not null)`,

      sql`create table addresses (
        id text primary key,
        "consumerId" text not null references consumers (id),
        label text not null,
        text text not null,
        lat double precision not null,
        lng double precision not null)`,
      sql`create index addresses_of_consumer on addresses ("consumerId")`,

      sql`create table codes (
        seq ${sequenceKey},
        mobile text not null,
        hash text not null,
        ip text not null,
        registered integer not null,
        state text not null,
        "createdAt" bigint not null)`,
      sql`create index codes_of_mobile on codes (mobile, "createdAt")`,
      sql`create index codes_of_ip on codes (ip, "createdAt")`,
      sql`create index codes_by_time on codes (registered, "createdAt")`,

      sql`create table "wrongGuesses" (
        mobile text primary key,
        count integer not null,
        "lockedAt" bigint not null,
        "lockedUntil" bigint not null)`,

      sql`create table sessions (
        "tokenHash" text primary key,
        mobile text not null,
        "consumerId" text references consumers (id),
        "hydrantId" text references hydrants (id),
        "expiresAt" bigint not null)`,
      sql`create index sessions_of_mobile on sessions (mobile)`,
      sql`create index sessions_by_expiry on sessions ("expiresAt")`,

      sql`create table tankers (
        id text primary key,
        "hydrantId" text not null references hydrants (id),
        "plateNo" text not null,
        "plateKey" text not null,
        size integer not null,
        active integer not null,
        unique ("hydrantId", "plateKey"))`,

      sql`create table drivers (
        id text primary key,
        "hydrantId" text not null references hydrants (id),
        name text not null,
        phone text not null,
        active integer not null,
        unique ("hydrantId", name, phone))`,

      sql`create table quotes (id text primary key, ${priced}, "expiresAt" bigint not null)`,

      sql`create table requests (
        seq ${sequenceKey},
        id text not null unique,
        "quoteId" text not null unique,
        ${priced},
        "addressSnapshot" text not null,
        "preferredDate" text not null,
        slot text not null,
        note text not null,
        status text not null,
        "tankerId" text references tankers (id),
        "driverId" text references drivers (id),
        "driverName" text,
        "driverPhone" text,
        "plateNo" text,
        reason text,
        "complaintId" text,
        "createdAt" bigint not null,
        "acceptedAt" bigint,
        "dispatchedAt" bigint,
        "deliveredAt" bigint,
        "closedAt" bigint,
        "closeReason" text)`,
      sql`create unique index one_open_request on requests ("consumerId") where "closedAt" is null`,
      sql`create index requests_of_consumer on requests ("consumerId", seq)`,
      sql`create index requests_of_hydrant on requests ("hydrantId", seq)`,
      sql`create index requests_open on requests ("hydrantId", seq) where "closedAt" is null`,
      sql`create index requests_by_status on requests ("hydrantId", status, seq)`,
      sql`create index requests_by_date on requests ("hydrantId", "preferredDate", seq)`,
      sql`create index requests_to_close on requests ("deliveredAt")
        where "deliveredAt" is not null and "closedAt" is null`,

      sql`create table "dayLoads" (
        "hydrantId" text not null references hydrants (id),
        date text not null,
        booked integer not null,
        primary key ("hydrantId", date))`,

      sql`create table events (
        seq ${sequenceKey},
        "requestSeq" bigint not null references requests (seq),
        at bigint not null,
        action text not null,
        "by" text not null,
        "staffMobile" text references staff (mobile))`,
      sql`create index events_of_request on events ("requestSeq")`,

      sql`create table messages (
        seq ${sequenceKey},
        id text not null,
        "requestSeq" bigint not null references requests (seq),
        "to" text not null,
        kind text not null,
        body text not null,
        status text not null,
        attempts integer not null,
        superseded integer not null,
        "dueAt" bigint,
        "firstTriedAt" bigint,
        "sentAt" bigint)`,
      sql`create index messages_of_request on messages ("requestSeq")`,
      sql`create index messages_due on messages ("dueAt") where "dueAt" is not null`,

      sql`create table complaints (
        seq ${sequenceKey},
        id text not null unique,
        "consumerId" text not null references consumers (id),
        "requestSeq" bigint references requests (seq),
        "hydrantId" text not null references hydrants (id),
        category text not null,
        text text not null,
        status text not null,
        "fromDispute" integer not null,
        "idempotencyKey" text,
        "createdAt" bigint not null,
        "resolvedAt" bigint,
        "reopenedAt" bigint)`,
      sql`create index complaints_of_consumer on complaints ("consumerId", seq)`,
      sql`create index complaints_of_hydrant on complaints ("hydrantId", seq)`,
      sql`create index complaints_open on complaints ("hydrantId", seq) where "resolvedAt" is null`,

      sql`create table replies (
        seq ${sequenceKey},
        "complaintSeq" bigint not null references complaints (seq),
        "by" text not null,
        "staffMobile" text references staff (mobile),
        text text not null,
        "idempotencyKey" text,
        at bigint not null)`,
      sql`create index replies_of_complaint on replies ("complaintSeq")`,
    ];
    for (const statement of statements) await statement.execute(db);
  },
});
