import { createHash } from 'node:crypto';
import { sql, type Kysely, type Migration } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Dialect } from '../dialect';
import { logChanges } from './changeLog';
import { run } from './statements';

type Values = Record<string, unknown>;

/** Spreads what a city file left in JSON over the new tables. */
async function carryCity(db: Kysely<Record<string, Values>>): Promise<void> {
  const insert = (table: string, values: Values) => db.insertInto(table).values(values).execute();
  const stored = await db.selectFrom('city_before').select('document').executeTakeFirst();
  if (!stored) return;
  type Document = Values & { places: Values[]; zones: { name: string; shape: unknown }[] };
  const { places, zones, bounds, ...details } = JSON.parse(stored.document as string) as Document;

  await insert('city', { id: 1, ...details, unit: 'gallons', bounds: JSON.stringify(bounds) });
  for (const [seq, place] of places.entries()) await insert('places', { seq, ...place });
  for (const { name, shape } of zones) {
    const json = JSON.stringify(shape);
    await insert('zones', { id: name, name, shape: json, digest: createHash('sha256').update(json).digest('hex') });
  }
  const hydrants = await db.selectFrom('hydrants').select(['id', 'zone', 'tariffs', 'listed']).execute();
  for (const { id: hydrantId, zone, tariffs, listed } of hydrants) {
    if (listed && zone !== null) await insert('hydrantZones', { hydrantId, zoneId: zone });
    for (const tariff of JSON.parse(tariffs as string) as Values[]) {
      await insert('tariffs', { id: newId(), hydrantId, ...tariff, withdrawn: 0 });
    }
  }
}

export const cityInTables = (dialect: Dialect): Migration => ({
  async up(db) {
    const version = 'version integer not null default 1';

    await run(
      db,
      'alter table city rename to city_before',
      `create table city (
        id integer not null unique, ${version},
        revision integer not null default 1,
        "loadedSeq" bigint not null default 0,
        name text not null,
        country text not null,
        "timeZone" text not null,
        currency text not null,
        unit text not null,
        helpline text,
        utility text,
        languages text not null default '["en"]',
        bounds text not null)`,
      `create table places (
        seq integer primary key, text text not null, lat double precision not null, lng double precision not null)`,
      `create table zones (id text primary key, ${version}, name text not null, digest text not null, shape text not null)`,
      `create table "hydrantZones" (
        "hydrantId" text not null references hydrants (id),
        "zoneId" text not null references zones (id),
        primary key ("zoneId", "hydrantId"))`,
      `create table tariffs (
        id text primary key, ${version},
        "hydrantId" text not null references hydrants (id),
        "tankerSize" integer not null,
        "effectiveFrom" text not null,
        "baseCharge" bigint not null,
        "perKm" bigint not null,
        "minKm" double precision not null,
        "maxKm" double precision not null,
        withdrawn integer not null,
        unique ("hydrantId", "tankerSize", "effectiveFrom"))`,
      `create table closures (
        id text primary key, ${version},
        "hydrantId" text references hydrants (id),
        "from" text not null,
        "to" text not null,
        notice text not null)`,
    );
    await sql`create table audit (
      seq ${dialect.sequenceKey},
      at bigint not null,
      "by" text not null,
      "staffId" text references staff (id),
      kind text not null,
      "recordId" text not null,
      label text not null,
      action text not null,
      before text,
      after text)`.execute(db);
    await carryCity(db as Kysely<Record<string, Values>>);
    await run(
      db,
      'drop table city_before',
      'create index complaints_of_request on complaints ("requestSeq")',
      'alter table hydrants drop column zone',
      'alter table hydrants drop column tariffs',
      `alter table hydrants add column ${version}`,
      // No hydrant has that code, so only admins hear of it.
      ...logChanges(dialect, 'audit', {
        kind: 'audit',
        select: (row) => `cast(${row}.seq as text), null, 'CITY'`,
        events: ['insert'],
      }),
    );
  },
});
