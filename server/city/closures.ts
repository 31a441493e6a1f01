import type { ClosureInput } from '../../domain/schemas/admin';
import { invalid } from '../refusal';
import { isToRemove, note, todayIn, type CityEdit } from './edit';
import { listedHydrant } from './hydrants';

export async function addClosure(
  edit: CityEdit,
  id: string,
  { hydrantId, from, to, notice }: ClosureInput,
): Promise<void> {
  if (to < from) throw invalid((say) => say.staff.city.endsBeforeStart, 'to');
  if (to < todayIn(edit)) throw invalid((say) => say.staff.city.inThePast, 'to');
  if (hydrantId !== undefined) await listedHydrant(edit, hydrantId);
  const after = { hydrantId: hydrantId ?? null, from, to, notice };
  await edit.trx
    .insertInto('closures')
    .values({ id, ...after })
    .execute();
  await note(edit, { kind: 'closure', recordId: id, label: notice, after });
}

export async function removeClosure(edit: CityEdit, id: string): Promise<void> {
  const removed = edit.trx.deleteFrom('closures').where('id', '=', id).returning(['hydrantId', 'from', 'to', 'notice']);
  const before = await isToRemove(edit, 'closure', id, await removed.executeTakeFirst());
  if (before) await note(edit, { kind: 'closure', recordId: id, label: before.notice, before });
}
