import { DateTime } from 'luxon';
import type { CityEdit } from '../city/edit';
import { zoneKey } from '../city/zoneText';
import type { AuditEntry } from '../core/writes/audit';

/** What both a file and a screen can change. */
const SHARED = ['city', 'hydrant', 'zone', 'tariff', 'staff'] as const;

const shown = (value: unknown): string => JSON.stringify(value ?? null);

export function describeEntry({ action, kind, label, before, after }: AuditEntry): string {
  const changes =
    before && after
      ? Object.entries(after).map(
          ([name, value]) => `${name} ${shown(before[name as keyof object])} -> ${shown(value)}`,
        )
      : [];
  return [`${action} ${kind} ${label}`, changes.join(', ')].filter(Boolean).join(': ');
}

/** The fields that an entry touched. Adding, removing or deactivating a record touches them all. */
function fieldsOf({ kind, before, after }: AuditEntry): string[] | undefined {
  return before && after && !(kind === 'staff' && 'active' in after) ? Object.keys(after) : undefined;
}

function overlap(ours: AuditEntry, theirs: AuditEntry): boolean {
  const ourFields = fieldsOf(ours);
  const theirFields = fieldsOf(theirs);
  return !ourFields || !theirFields || ourFields.some((name) => theirFields.includes(name));
}

/** A file knows a zone by its name and a clerk by their mobile, so it brings back under a new id what lost one of those. */
function fileKey(
  kind: AuditEntry['kind'],
  { name, mobile }: { name?: string; mobile?: string } = {},
): string | undefined {
  return kind === 'zone' ? name && zoneKey(name) : mobile;
}

/** The changes that admins made since the last load, and that this edit's entries go against. One a line. */
export async function undoneScreenChanges({ trx, entries, details }: CityEdit): Promise<string[]> {
  const rows = await trx
    .selectFrom('audit')
    .selectAll()
    .where('staffId', 'is not', null)
    .where('seq', '>', trx.selectFrom('city').select('loadedSeq'))
    .where('kind', 'in', SHARED)
    .where('action', 'in', ['add', 'change', 'remove'])
    .orderBy('seq')
    .execute();
  const byRecord = new Map(entries.map((entry) => [`${entry.kind} ${entry.recordId}`, entry]));
  const added = new Set(entries.map(({ kind, before, after }) => !before && fileKey(kind, after)).filter(Boolean));

  return rows.flatMap((row) => {
    const theirs: AuditEntry = {
      ...row,
      before: JSON.parse(row.before ?? 'null') ?? undefined,
      after: JSON.parse(row.after ?? 'null') ?? undefined,
    };
    const ours = byRecord.get(`${row.kind} ${row.recordId}`);
    if (!(ours && overlap(ours, theirs)) && !added.has(fileKey(row.kind, theirs.before))) return [];
    const when = DateTime.fromMillis(row.at, { zone: details.timeZone }).toFormat('yyyy-MM-dd HH:mm');
    return `  ${when}, ${row.staffName}: ${describeEntry(theirs)}`;
  });
}

/** The changes so far no longer stand in a file's way. */
export async function markLoaded({ trx }: CityEdit): Promise<void> {
  const newest = trx.selectFrom('audit').select('seq').where('kind', 'in', SHARED).orderBy('seq', 'desc').limit(1);
  await trx
    .updateTable('city')
    .set((eb) => ({ loadedSeq: eb.fn.coalesce(newest, eb.lit(0)) }))
    .execute();
}
