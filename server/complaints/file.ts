import type { Insertable } from 'kysely';
import { limits } from '../../domain/limits';
import type { ComplaintInput } from '../../domain/schemas/complaint';
import { ownAddress } from '../consumers/addresses';
import { lockConsumer, readConsumer } from '../consumers/consumers';
import { partyOf, scopeOf, staffColumns, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { answeringHydrant } from '../core/loadedCity/coverage';
import { writeAudit } from '../core/writes/audit';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import type { Db, Tables } from '../db/tables';
import { complaintNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { lastTripOf } from '../trips/trips';
import { notifyOfFiling } from './notifications';
import { readComplaint } from './read';

export async function insertComplaint(
  ctx: Context,
  trx: Db,
  values: Omit<Insertable<Tables['complaints']>, 'status' | 'createdAt'>,
): Promise<number> {
  const trip = values.requestSeq ? await lastTripOf(trx, values.requestSeq) : undefined;
  const complaint = await trx
    .insertInto('complaints')
    .values({ ...values, driverId: trip?.driverId, status: 'open', createdAt: ctx.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyOfFiling(ctx, trx, complaint);
  return complaint.seq;
}

/**
 * The hydrant that hears a complaint: the first of `preferred` that the city still has, since one that has gone has no
 * staff to answer. Otherwise it is the one that answers for the consumer's default address.
 */
export async function complaintHydrant(
  { city }: Context,
  trx: Db,
  consumerId: string,
  ...preferred: (string | undefined)[]
): Promise<string> {
  const listed = preferred.find((id) => id !== undefined && city.hydrants.get(id)?.listed);
  if (listed) return listed;
  const { defaultAddressId } = await readConsumer(trx, consumerId);
  return answeringHydrant(city, await ownAddress(trx, consumerId, defaultAddressId)).id;
}

export function fileComplaint(
  ctx: Context,
  viewer: Viewer,
  input: ComplaintInput & { consumerId: string },
  attempt: Attempt,
) {
  const { consumerId, category, requestId, text } = input;

  async function write(trx: Db, id: string): Promise<void> {
    await lockConsumer(ctx, trx, consumerId);
    const own = trx
      .selectFrom('requests')
      .select(['seq', 'hydrantId'])
      .where((eb) => eb.and({ ...scopeOf(viewer), consumerId }));
    const request = requestId === undefined ? null : await own.where('id', '=', requestId).executeTakeFirst();
    if (request === undefined) throw notFound('request');

    const today = await trx
      .selectFrom('complaints')
      .select('id')
      .where((eb) => eb.and({ consumerId, fromDispute: 0 }))
      .where('createdAt', '>=', ctx.city.calendar(ctx.now()).startOfToday)
      .execute();
    if (today.length >= limits.complaintsPerDay) {
      throw new Refusal('complaint_limit', (say) => say.complaint.limit);
    }

    const hydrantId = await complaintHydrant(ctx, trx, consumerId, request?.hydrantId, scopeOf(viewer).hydrantId);
    const requestSeq = request?.seq;
    const complaint = { id, consumerId, hydrantId, requestSeq, category, text, ...staffColumns(viewer) };
    const seq = await insertComplaint(ctx, trx, { ...complaint, fromDispute: 0 });
    const entry = { kind: 'complaint', recordId: id, label: complaintNo(seq), after: { hydrantId } } as const;
    if (partyOf(viewer) === 'admin') await writeAudit({ trx, actor: viewer, now: ctx.now() }, entry);
  }

  return writeOnce(ctx, attempt, {
    write,
    read: (id) => readComplaint(ctx, viewer, id),
    describe: (saved) => `${saved.complaintNo}, "${saved.text}"`,
  });
}
