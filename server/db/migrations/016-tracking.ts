import type { Migration } from 'kysely';
import { run } from './statements';

export const tracking = (): Migration => ({
  async up(db) {
    await run(
      db,
      'alter table tankers add column "trackerId" text',
      'alter table tankers add column "phoneSecretHash" text',
      'create unique index tankers_by_tracker on tankers ("trackerId") where "trackerId" is not null',
      'create unique index tankers_by_secret on tankers ("phoneSecretHash") where "phoneSecretHash" is not null',
      'create index tankers_by_plate on tankers ("plateKey")',
      'create table trackers ("tankerId" text primary key references tankers (id), "reportedAt" bigint not null)',
      'alter table trips add column "nearestMetres" integer',
      `create table tracks (
        "requestSeq" bigint primary key, "tankerId" text, "leftAt" bigint not null, lat double precision,
        lng double precision, at bigint, "nearestMetres" integer, silences text not null default '[]',
        "toldNear" integer not null default 0)`,
      'create index tracks_of_tanker on tracks ("tankerId")',
      'insert into tracks ("requestSeq", "tankerId", "leftAt") select "requestSeq", "tankerId", "leftAt" from trips where outcome is null',
    );
  },
});
