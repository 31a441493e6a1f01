import { isWaiting } from '../../domain/requestStatus';
import type { Message, RequestDetail } from '../../domain/schemas/request';
import { isComplainedOf } from '../complaints/read';
import { contactColumns, contactOf } from '../consumers/consumers';
import { isStaffSide, scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import type { Flag } from '../db/tables';
import { countPassed } from '../line/passed';
import { ERASED } from '../outbox/erase';
import { stuckTexts } from '../outbox/unreached';
import { notFound } from '../refusal';
import { lastTripOf } from '../trips/trips';
import { readEvents } from './events';
import { countAhead } from '../line/line';
import { textsAbout } from './notifications';
import { presentRequest } from './present';

/** A stopped driver is no longer on the request, so his name comes from the fleet. */
async function whoToCall({ db }: Context, { id }: { id: string }): Promise<RequestDetail['notReached']> {
  const stuck = await stuckTexts(db).where('subject', '=', id).orderBy('seq').execute();
  const phones = stuck.filter(({ forDriver }) => forDriver).map(({ to }) => to);
  const drivers = await Promise.all(
    phones.map(async (phone) => {
      const named = await db.selectFrom('drivers').select('name').where('phone', '=', phone).orderBy('name').execute();
      return { phone, name: [...new Set(named.map(({ name }) => name))].join(', ') };
    }),
  );
  // The mark outlasts a consumer's text that has been erased.
  return { consumer: drivers.length === 0 || stuck.length > drivers.length, drivers };
}

async function nearestMetresOf({ db }: Context, seq: number): Promise<number | null> {
  const track = await db.selectFrom('tracks').select('nearestMetres').where('requestSeq', '=', seq).executeTakeFirst();
  return (track ?? (await lastTripOf(db, seq)))?.nearestMetres ?? null;
}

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
    ahead: isWaiting(row) ? await countAhead(ctx.db, row, ctx.city.today()) : undefined,
  };
  if (isForeign) return { ...request, actions: [], callerActions: [], unreached: undefined };
  if (!isStaffSide(viewer)) return request;
  const [messages, driverText = null] = await Promise.all([
    texts(0).orderBy('seq').execute(),
    row.tripHash
      ? texts(1).where('to', 'in', [row.driverPhone, ERASED]).orderBy('seq', 'desc').executeTakeFirst()
      : undefined,
  ]);
  const passes = row.status === 'accepted' ? await countPassed(ctx, ctx.db, row) : undefined;
  return {
    ...request,
    passes,
    nearestMetres: await nearestMetresOf(ctx, row.seq),
    messages,
    driverText,
    notReached: row.unreached ? await whoToCall(ctx, row) : undefined,
  };
}
