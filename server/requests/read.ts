import { isWaiting } from '../../domain/requestStatus';
import type { Message, RequestDetail } from '../../domain/schemas/request';
import { isComplainedOf } from '../complaints/read';
import { contactColumns, contactOf } from '../consumers/consumers';
import { isStaffSide, scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Flag } from '../db/tables';
import { ERASED } from '../outbox/erase';
import { notFound } from '../refusal';
import { readEvents } from './events';
import { countAhead } from './line';
import { textsAbout } from './notifications';
import { presentRequest } from './present';

export async function readRequest(ctx: Context, viewer: Viewer, id: string): Promise<RequestDetail> {
  const { consumerId, hydrantId } = scopeOf(viewer);
  const row = await ctx.db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'requests.consumerId')
    .selectAll('requests')
    .select(contactColumns)
    .where((eb) => eb.and({ consumerId, 'requests.id': id }))
    .executeTakeFirst();
  // A desk that answers a complaint about another hydrant's request may read it, and do nothing to it.
  const isForeign = hydrantId !== undefined && row?.hydrantId !== hydrantId;
  if (!row || (isForeign && !(await isComplainedOf(ctx, row.seq, hydrantId)))) throw notFound('request');

  const texts = (forDriver: Flag) =>
    textsAbout(ctx.db, row, forDriver)
      .select(['kind', 'status', 'attempts', 'delivery'])
      .$narrowType<Pick<Message, 'kind'>>();
  const request = {
    ...presentRequest(ctx, viewer, row, contactOf(row)),
    events: await readEvents(ctx.db, viewer, row.seq),
  };
  if (isForeign) return { ...request, actions: [], unreached: undefined };
  if (!isStaffSide(viewer)) return { ...request, ahead: isWaiting(row) ? await countAhead(ctx.db, row) : undefined };
  const [messages, driverText = null] = await Promise.all([
    texts(0).orderBy('seq').execute(),
    row.tripHash
      ? texts(1).where('to', 'in', [row.driverPhone, ERASED]).orderBy('seq', 'desc').executeTakeFirst()
      : undefined,
  ]);
  return { ...request, messages, driverText };
}
