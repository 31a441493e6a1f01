import type { Insertable } from 'kysely';
import { limits } from '../../domain/limits';
import type { ComplaintInput } from '../../domain/schemas/complaint';
import { putOnRecord } from '../core/audit';
import { scopeOf, staffIdOf, type Viewer } from '../core/who';
import { complaintNo } from '../db/values';
import { ownAddress } from '../consumers/addresses';
import { lockConsumer, readConsumer } from '../consumers/consumers';
import type { Context } from '../core/context';
import type { Db, Tables } from '../db/tables';
import { answeringHydrant } from '../core/coverage';
import { notFound, Refusal } from '../refusal';
import { writeOnce, type Attempt } from '../core/once';
import { tellOfFiling } from './news';
import { readComplaint } from './read';

export async function insertComplaint(
  ctx: Context,
  trx: Db,
  values: Omit<Insertable<Tables['complaints']>, 'status' | 'createdAt'>,
): Promise<number> {
  const complaint = await trx
    .insertInto('complaints')
    .values({ ...values, status: 'open', createdAt: ctx.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tellOfFiling(ctx, trx, complaint);
  return complaint.seq;
}

/** The hydrant that answers for a consumer's default address. */
export async function nearestToHome({ city }: Context, trx: Db, consumerId: string): Promise<string> {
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

    // A hydrant that left the city file has no staff to answer.
    const hydrantId =
      request && ctx.city.hydrants.get(request.hydrantId)?.listed
        ? request.hydrantId
        : (scopeOf(viewer).hydrantId ?? (await nearestToHome(ctx, trx, consumerId)));
    const requestSeq = request?.seq;
    const complaint = { id, consumerId, hydrantId, requestSeq, category, text, staffId: staffIdOf(viewer) };
    const seq = await insertComplaint(ctx, trx, { ...complaint, fromDispute: 0 });
    const deed = { kind: 'complaint', recordId: id, label: complaintNo(seq), after: { hydrantId } } as const;
    if (viewer.role === 'admin') await putOnRecord({ trx, actor: viewer, now: ctx.now() }, deed);
  }

  return writeOnce(ctx, attempt, {
    write,
    read: (id) => readComplaint(ctx, viewer, id),
    describe: (saved) => `${saved.complaintNo}, "${saved.text}"`,
  });
}
