import type { Insertable } from 'kysely';
import { limits } from '../../domain/limits';
import type { ComplaintInput } from '../../domain/schemas/complaint';
import type { ConsumerViewer } from '../auth/sessions';
import { ownAddress, withConsumerLocked } from '../consumers/addresses';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { newId } from '../db/values';
import { answeringHydrant } from '../quotes/hydrantChoice';
import { invalid, notFound, Refusal } from '../refusal';
import { findRequest } from '../requests/change';

export const keyReused = (): Refusal => invalid('That Idempotency-Key was already used with a different text.');

export async function insertComplaint(
  ctx: Context,
  trx: Db,
  values: Omit<Insertable<Tables['complaints']>, 'id' | 'status' | 'createdAt'>,
): Promise<string> {
  const id = newId();
  await trx
    .insertInto('complaints')
    .values({ ...values, id, status: 'open', createdAt: ctx.now() })
    .execute();
  return id;
}

export function fileComplaint(
  ctx: Context,
  viewer: ConsumerViewer,
  { category, requestId, text }: ComplaintInput,
  idempotencyKey?: string,
): Promise<{ id: string; isNew: boolean }> {
  const { consumerId } = viewer;
  return withConsumerLocked(ctx, consumerId, async (trx, consumer) => {
    const own = trx.selectFrom('complaints').select(['id', 'text']).where('consumerId', '=', consumerId);
    const earlier = idempotencyKey && (await own.where('idempotencyKey', '=', idempotencyKey).executeTakeFirst());
    if (earlier) {
      if (earlier.text !== text) throw keyReused();
      return { id: earlier.id, isNew: false };
    }

    const request = requestId === undefined ? null : await findRequest(trx, viewer, requestId).executeTakeFirst();
    if (request === undefined) throw notFound('request');

    const { startOfToday } = ctx.city.calendar(ctx.now());
    const today = await own.where('createdAt', '>=', startOfToday).where('fromDispute', '=', 0).execute();
    if (today.length >= limits.complaintsPerDay) {
      const message = `You can file ${limits.complaintsPerDay} complaints a day. Reply to one of them, or try tomorrow.`;
      throw new Refusal('complaint_limit', message);
    }

    // A hydrant that left the city file has no staff to answer.
    const hydrantId =
      request && ctx.city.hydrants.get(request.hydrantId)?.listed
        ? request.hydrantId
        : answeringHydrant(ctx.city, await ownAddress(trx, consumerId, consumer.defaultAddressId)).id;
    const complaint = { consumerId, hydrantId, requestSeq: request?.seq, category, text, idempotencyKey };
    return { id: await insertComplaint(ctx, trx, { ...complaint, fromDispute: 0 }), isNew: true };
  });
}
