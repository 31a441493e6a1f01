// The record of changes, as an admin reads it.
import { sql, type SqlBool } from 'kysely';
import { cleanLine } from '../../domain/fields';
import { asciiDigits } from '../../domain/numbers';
import type { AuditEntry, AuditQuery } from '../../domain/schemas/admin';
import type { RankedPage } from '../../domain/schemas/common';
import type { Context } from '../core/context';
import { anywhere } from '../core/lookup/search';
import { isoTime, readPage } from '../db/values';

type Sides = Pick<AuditEntry, 'before' | 'after'>;

/** Whether this word is in the name of what was changed, or of whoever changed it. */
const mentions = (word: string) =>
  sql<SqlBool>`lower(label || ' ' || coalesce("staffName", '')) like lower(${anywhere(word)}) escape '!'`;

const idsIn = ({ before, after }: Sides, field: string): string[] =>
  [before?.[field], after?.[field]].flat().filter((id) => typeof id === 'string');

/** An entry holds ids, which mean nothing to its reader. */
async function withNames<Entry extends Sides>({ db, dialect, city }: Context, entries: Entry[]) {
  const driverIds = entries.flatMap((entry) => idsIn(entry, 'driverId'));
  const drivers = await db
    .selectFrom('drivers')
    .select(['id', 'name'])
    .where(dialect.isAmong('id', driverIds))
    .execute();
  const known = { hydrantId: [...city.hydrants.values()], zoneIds: city.zones, driverId: drivers };
  return entries.map((entry) => {
    const named = Object.entries(known).flatMap(([field, records]) =>
      idsIn(entry, field).flatMap((id) => records.find((record) => record.id === id) ?? []),
    );
    return { ...entry, names: Object.fromEntries(named.map(({ id, name }) => [id, name])) };
  });
}

/** Newest first. */
export async function listAudit(ctx: Context, query: AuditQuery): Promise<RankedPage<AuditEntry>> {
  const { cursor, ids, kind, q } = query;
  let select = ctx.db.selectFrom('audit').selectAll();
  if (cursor !== undefined) select = select.where('seq', '<', cursor);
  if (ids) select = select.where(ctx.dialect.isAmong('seq', ids.map(Number).filter(Number.isSafeInteger)));
  if (kind) select = select.where('kind', '=', kind);
  for (const word of q ? asciiDigits(cleanLine(q)).split(' ') : []) select = select.where(mentions(word));

  const page = await readPage(query, false, (count) => select.orderBy('seq', 'desc').limit(count).execute());
  const values = (json: string | null) => JSON.parse(json ?? 'null') as AuditEntry['before'];
  const entries = page.items.map((row) => ({
    ...row,
    id: String(row.seq),
    version: 1,
    at: isoTime(row.at),
    before: values(row.before),
    after: values(row.after),
  }));
  return { ...page, items: await withNames(ctx, entries) };
}
