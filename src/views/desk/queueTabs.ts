import type { BulkInput } from '../../../domain/schemas/admin';
import type { RequestFilter } from '../../store/queries/requests';
import { pendingFilter } from '../../store/ui/queue';
import type { useRequestColumns } from '../staff/requests/useRequestColumns';

interface QueueTab {
  filter: RequestFilter;
  columns: (keyof ReturnType<typeof useRequestColumns>)[];
  /** What can be done to many at once. */
  actions: BulkInput['action'][];
}

const waiting: QueueTab['columns'] = ['markedNumber', 'visit', 'consumer', 'size', 'address', 'charge'];
const crewed: QueueTab['columns'] = ['markedNumber', 'visit', 'consumer', 'crew', 'size', 'address', 'charge'];
const mixed: QueueTab['columns'] = ['number', 'status', 'visit', 'consumer', 'size', 'address', 'charge'];
const trip: QueueTab['columns'] = ['plate', 'driver', 'timeOut', 'consumer', 'address', 'charge'];
const order = 'due';

export const queueTabs = {
  pending: { filter: pendingFilter, columns: waiting, actions: ['accept', 'reject', 'postpone'] },
  accepted: { filter: { status: 'accepted', order }, columns: crewed, actions: ['reject', 'postpone'] },
  dispatched: { filter: { status: 'dispatched', order }, columns: ['number', ...trip], actions: [] },
  delivered: { filter: { status: 'delivered', order }, columns: ['markedNumber', ...trip], actions: [] },
  closed: { filter: { state: 'closed' }, columns: mixed, actions: [] },
  late: { filter: { state: 'open', late: true, order }, columns: mixed, actions: ['accept', 'reject', 'postpone'] },
  unreached: { filter: { toCall: true, order: 'oldest' }, columns: mixed, actions: [] },
} satisfies Record<string, QueueTab>;

export type Tab = keyof typeof queueTabs;

/** A caller's request may be in any state, so a search leaves the tabs and filters aside. */
export const searched = (q: string): QueueTab => ({ filter: { q, order: 'newest' }, columns: mixed, actions: [] });
