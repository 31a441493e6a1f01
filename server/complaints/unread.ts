// What each side has read of a complaint.
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Reader } from '../db/tables';

/** The column that holds the version which this viewer's side has read. */
export const readColumn = ({ role }: Viewer) => (role === 'consumer' ? 'readByConsumer' : 'readByStaff');

/** Staff watch only open complaints. */
export async function countNew(db: Reader, viewer: Viewer): Promise<number> {
  const { count } = await db
    .selectFrom('complaints')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where((eb) => eb.and(scopeOf(viewer)))
    .$if(viewer.role !== 'consumer', (select) => select.where('resolvedAt', 'is', null))
    .whereRef(readColumn(viewer), '<', 'version')
    .executeTakeFirstOrThrow();
  return count;
}

/** What came after the version that was shown stays new. */
export async function markRead({ transact }: Context, viewer: Viewer, id: string, version: number): Promise<void> {
  await transact((trx) =>
    trx
      .updateTable('complaints')
      .set(readColumn(viewer), version)
      .where((eb) => eb.and({ ...scopeOf(viewer), id }))
      .where(readColumn(viewer), '<', version)
      .where('version', '>=', version)
      .execute(),
  );
}
