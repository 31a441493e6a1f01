import type { AuditEntry } from '../../domain/schemas/admin';
import type { Db } from '../db/tables';
import { staffColumns, type Actor } from './who';

/** A change, as it goes on record. `before` is absent for what was added, and `after` for what was removed. */
export interface Deed extends Pick<AuditEntry, 'kind' | 'recordId' | 'label'> {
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
export async function putOnRecord({ trx, actor, now }: Recorder, deed: Deed): Promise<Deed & { seq: number }> {
  const { before: whole, kind, recordId, label } = deed;
  const after = whole && deed.after ? differences(whole, deed.after) : deed.after;
  const before =
    whole && after
      ? Object.fromEntries(Object.keys(after).map((name) => [name, whole[name as keyof object] ?? null]))
      : whole;
  const action = deed.action ?? (!before ? 'add' : !after ? 'remove' : 'change');
  const by = 'name' in actor ? actor.role : 'command';
  const { seq } = await trx
    .insertInto('audit')
    .values({
      ...{ at: now, by, ...staffColumns(actor), kind, recordId, label, action },
      ...{ before: before && JSON.stringify(before), after: after && JSON.stringify(after) },
    })
    .returning('seq')
    .executeTakeFirstOrThrow();
  return { ...deed, seq, action, before, after };
}
