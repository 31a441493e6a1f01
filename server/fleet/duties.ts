import type { Tanker } from '../../domain/schemas/fleet';
import { hydrantsIn } from '../core/lookup/search';
import type { Reader } from '../db/tables';
import { requestNo } from '../db/values';

/** What each tanker and driver is doing, by their id: the request that it is out on, and those that wait for it. */
export async function dutiesAt(db: Reader, hydrantId: string | undefined) {
  const crewed = await db
    .selectFrom('requests')
    .select(['seq', 'status', 'tankerId', 'driverId'])
    .where('hydrantId', 'in', hydrantsIn(db, hydrantId))
    .where('status', 'in', ['accepted', 'dispatched'])
    .where('closedAt', 'is', null)
    .where('tankerId', 'is not', null)
    .execute();
  crewed.sort((a, b) => a.seq - b.seq);
  return (id: string | null): Pick<Tanker, 'outOn' | 'assignedTo'> => {
    const own = crewed.filter(({ tankerId, driverId }) => tankerId === id || driverId === id);
    const numbers = (wanted: string) => own.filter(({ status }) => status === wanted).map(({ seq }) => requestNo(seq));
    return { outOn: numbers('dispatched').at(-1) ?? null, assignedTo: numbers('accepted') };
  };
}
