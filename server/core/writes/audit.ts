import type { AuditEntry as ListedEntry } from '../../../domain/schemas/admin';
import type { Db } from '../../db/tables';
import { staffColumns, type Actor } from '../access/actors';

/** A change, as it goes on record. `before` is absent for what was added, and `after` for what was removed. */
export interface AuditEntry extends Pick<ListedEntry, 'kind' | 'recordId' | 'label'> {
  action?: string;
  before?: object;
  after?: object;
}

export interface Recorder {
  trx: Db;
  actor: Actor;
  now: number;
}

/** The fields of `after` whose values are not `before`'s. */
export function differences<T extends object>(before: T, after: Partial<T>): Partial<T> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    value !== undefined && JSON.stringify(value) !== JSON.stringify(before[name as keyof T]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<T>;
}

/** Records a change in its own transaction. Of an edit it keeps only the fields that changed, and answers with that. */
export async function writeAudit(
  { trx, actor, now }: Recorder,
  entry: AuditEntry,
): Promise<AuditEntry & { seq: number }> {
  const { before: whole, kind, recordId, label } = entry;
  const after = whole && entry.after ? differences(whole, entry.after) : entry.after;
  const before =
    whole && after
      ? Object.fromEntries(Object.keys(after).map((name) => [name, whole[name as keyof object] ?? null]))
      : whole;
  const action = entry.action ?? (!before ? 'add' : !after ? 'remove' : 'change');
  const by = 'name' in actor ? actor.role : 'command';
  const { seq } = await trx
    .insertInto('audit')
    .values({
      at: now,
      by,
      ...staffColumns(actor),
      kind,
      recordId,
      label,
      action,
      before: before && JSON.stringify(before),
      after: after && JSON.stringify(after),
    })
    .returning('seq')
    .executeTakeFirstOrThrow();
  return { ...entry, seq, action, before, after };
}
