import { sql, type InferResult } from 'kysely';
import type { RankedPage } from '../../domain/schemas/common';
import type { Flag, FlagQuery } from '../../domain/schemas/flags';
import { staffColumns, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { listSpan, within } from '../core/lookup/period';
import type { Reader } from '../db/tables';
import { isoTime, readPage, requestNo } from '../db/values';
import { notFound, Refusal } from '../refusal';

const flagsIn = (db: Reader) =>
  db
    .selectFrom('flags')
    .selectAll('flags')
    .select((eb) =>
      eb.selectFrom('requests').select('id').whereRef('requests.seq', '=', 'requestSeq').$asScalar().as('requestId'),
    );

function present(row: InferResult<ReturnType<typeof flagsIn>>[number]): Flag {
  const { reviewedAt, reviewedBy, note } = row;
  return {
    ...row,
    id: String(row.seq),
    requestId: row.requestId as string,
    requestNo: requestNo(row.requestSeq),
    at: isoTime(row.at),
    review: reviewedAt === null ? null : { at: isoTime(reviewedAt), by: reviewedBy ?? '', note: note ?? '' },
  };
}

/** Newest first. With no days named, it is of all time. */
export async function listFlags({ db, city }: Context, query: FlagQuery): Promise<RankedPage<Flag>> {
  const { from, to, hydrantId, kind, requestId, isNew, cursor } = query;
  let select = flagsIn(db).where((eb) => eb.and({ hydrantId, kind }));
  if ((from ?? to) !== undefined) select = select.where(within('at', listSpan(city, query)));
  for (const column of ['staffId', 'driverId'] as const)
    if (query[column] !== undefined) select = select.where(sql`coalesce(${sql.ref(column)}, '')`, '=', query[column]);
  if (requestId)
    select = select.where('requestSeq', '=', db.selectFrom('requests').select('seq').where('id', '=', requestId));
  if (isNew) select = select.where('reviewedAt', 'is', null);
  if (cursor !== undefined) select = select.where('seq', '<', cursor);
  const page = await readPage(query, false, (count) => select.orderBy('seq', 'desc').limit(count).execute());
  return { ...page, items: page.items.map(present) };
}

/** Marks a flag as looked into, once. */
export function reviewFlag(ctx: Context, admin: Viewer, id: string, note: string): Promise<Flag> {
  const seq = /^\d{1,15}$/.test(id) ? Number(id) : 0;
  return ctx.transact(async (trx) => {
    await trx
      .updateTable('flags')
      .set({ reviewedAt: ctx.now(), reviewedBy: staffColumns(admin).staffName, note })
      .where('seq', '=', seq)
      .where('reviewedAt', 'is', null)
      .execute();
    const flag = await flagsIn(trx)
      .where('seq', '=', seq)
      .executeTakeFirstOrThrow(() => notFound('flag'));
    if (flag.note !== note)
      throw new Refusal('changed', (say) => say.staff.reviewedAlready(flag.reviewedBy, flag.note));
    return present(flag);
  });
}
