import type { Migration } from 'kysely';
import type { Dialect } from '../dialect';
import { run } from './statements';

export const desk = (dialect: Dialect): Migration => ({
  async up(db) {
    const assigned = (row: string) =>
      `select 'fleet', ${row}.id, ${row}."hydrantId" where ${row}.status = 'accepted' and ${row}."tankerId" is not null`;
    await run(
      db,
      'alter table requests add column reassigned integer not null default 0',
      // Only an admin can reassign, so each is on record.
      `update requests set reassigned = 1
        where id in (select "recordId" from audit where kind = 'request' and action = 'reassign')`,
      // Who is assigned is part of the fleet's list.
      ...dialect.trigger(
        'log_assignments',
        'update of status, "tankerId", "driverId"',
        'requests',
        `insert into changes (kind, id, "hydrantId") ${assigned('old')} union ${assigned('new')}`,
      ),
    );
  },
});
