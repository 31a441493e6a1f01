import { DateTime } from 'luxon';
import type { CityEdit } from '../city/edit';
import type { Deed } from '../core/audit';

const shown = (value: unknown): string => JSON.stringify(value ?? null);

export function describeDeed({ action, kind, label, before, after }: Deed): string {
  const changes =
    before && after
      ? Object.entries(after).map(
          ([name, value]) => `${name} ${shown(before[name as keyof object])} -> ${shown(value)}`,
        )
      : [];
  return [`${action} ${kind} ${label}`, changes.join(', ')].filter(Boolean).join(': ');
}

/** The fields that a deed touched. Adding, removing or deactivating a record touches them all. */
function fieldsOf({ kind, before, after }: Deed): string[] | undefined {
  return before && after && !(kind === 'staff' && 'active' in after) ? Object.keys(after) : undefined;
}

/** The changes that admins made since the last load, and that this edit's deeds go against. One a line. */
export async function undoneScreenChanges({ trx, deeds, details }: CityEdit): Promise<string[]> {
  const rows = await trx
    .selectFrom('audit')
    .innerJoin('staff', 'staff.id', 'audit.staffId')
    .selectAll('audit')
    .select('staff.name')
    .where('seq', '>', trx.selectFrom('city').select('loadedSeq'))
    .where('kind', 'in', ['city', 'hydrant', 'zone', 'tariff', 'staff'])
    .orderBy('seq')
    .execute();
  const byRecord = new Map(deeds.map((deed) => [`${deed.kind} ${deed.recordId}`, deed]));

  return rows.flatMap((row) => {
    const ours = byRecord.get(`${row.kind} ${row.recordId}`);
    if (!ours) return [];
    const theirs: Deed = {
      ...row,
      before: JSON.parse(row.before ?? 'null') ?? undefined,
      after: JSON.parse(row.after ?? 'null') ?? undefined,
    };
    const [ourFields, theirFields] = [fieldsOf(ours), fieldsOf(theirs)];
    if (ourFields && theirFields && !ourFields.some((name) => theirFields.includes(name))) return [];
    const when = DateTime.fromMillis(row.at, { zone: details.timeZone }).toFormat('yyyy-MM-dd HH:mm');
    return `  ${when}, ${row.name}: ${describeDeed(theirs)}`;
  });
}
