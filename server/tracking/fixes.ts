// Taking a tracker's report. Only a tanker that is out is followed.
import { fields } from '../../domain/fields';
import { limits } from '../../domain/limits';
import { plateKeyOf } from '../../domain/numbers';
import { MINUTE, SECOND } from '../../domain/time';
import { hashToken } from '../auth/tokens';
import type { Context } from '../core/context';
import { straightMetres } from '../core/loadedCity/coverage';
import { flag, type Db, type Reader } from '../db/tables';
import { requestNo } from '../db/values';
import { notifyConsumer } from '../outbox/notify';
import type { Report } from './formats';
import { isSharp, withFix } from './tracks';

const NEAR_METRES = 1000;
/** A device's clock may run this far ahead of ours. */
const CLOCK_SLACK = 30 * SECOND;

const tankersIn = (db: Reader) =>
  db
    .selectFrom('tankers')
    .leftJoin('trackers', 'trackers.tankerId', 'tankers.id')
    .select(['tankers.id', 'reportedAt'])
    .select((eb) =>
      eb
        .exists(eb.selectFrom('tracks').select('requestSeq').whereRef('tracks.tankerId', '=', 'tankers.id'))
        .as('isOut'),
    );

type Heard = Awaited<ReturnType<ReturnType<typeof tankersIn>['execute']>>[number];

/** A phone names its tanker by the secret. */
export const tankersOfSecret = (db: Reader, { names: [secret = ''] }: Report): Promise<Heard[]> =>
  tankersIn(db).where('phoneSecretHash', '=', hashToken(secret.toLowerCase())).execute();

/** A tracking server names it by its device, or else by its plate, which several hydrants' fleets may list. */
export async function tankersOfDevice(db: Reader, { names }: Report): Promise<Heard[]> {
  const tracked = await tankersIn(db)
    .where('trackerId', '=', fields.trackerId.clean(names[0] ?? ''))
    .execute();
  if (tracked.length > 0) return tracked;
  for (const name of names) {
    const plated = await tankersIn(db)
      .where('plateKey', '=', plateKeyOf(fields.plateNo.clean(name)))
      .execute();
    if (plated.length > 0) return plated;
  }
  return [];
}

async function follow(ctx: Context, trx: Db, tankerId: string, fix: Report & { at: number }): Promise<void> {
  // Most trackers count whole seconds.
  const tracks = trx
    .selectFrom('tracks')
    .selectAll()
    .where('tankerId', '=', tankerId)
    .where('leftAt', '<', fix.at + SECOND);
  for (const track of await tracks.orderBy('requestSeq').modifyEnd(ctx.dialect.lockRows).execute()) {
    const { requestSeq } = track;
    const request = await trx
      .selectFrom('requests')
      .select(['id', 'consumerId', 'status', 'lat', 'lng'])
      .where('seq', '=', requestSeq)
      .executeTakeFirstOrThrow();
    const columns = withFix(track, fix, request);
    const isFresh = columns.at !== undefined && ctx.now() - fix.at <= limits.silentMinutes * MINUTE;
    const hasComeNear = !track.toldNear && isFresh && straightMetres(fix, request) <= NEAR_METRES;
    const toldNear = flag(hasComeNear || track.toldNear === 1);
    await trx
      .updateTable('tracks')
      .set({ ...columns, toldNear })
      .where('requestSeq', '=', requestSeq)
      .execute();
    if (!hasComeNear) continue;

    const data = { requestId: request.id, status: request.status };
    await notifyConsumer(ctx, trx, request.consumerId, {
      subject: request.id,
      push: {
        topic: 'pushRequests',
        say: ({ push }) => ({ title: push.request(requestNo(requestSeq)), body: push.ofRequest.near, data }),
      },
    });
  }
}

export async function takeReport(ctx: Context, { id, reportedAt, isOut }: Heard, report: Report): Promise<void> {
  const now = ctx.now();
  const { at = now, isValid = true } = report;
  const isTimePossible = at > 0 && at <= now + CLOCK_SLACK;
  const isFollowed = Boolean(isOut) && isValid && isSharp(report) && isTimePossible;
  const isNewsOfTracker = reportedAt === null || now - reportedAt >= MINUTE;
  if (!isFollowed && !isNewsOfTracker) return;

  await ctx.transact(async (trx) => {
    if (isFollowed) await follow(ctx, trx, id, { ...report, at: Math.min(at, now) });
    if (!isNewsOfTracker) return;
    await trx
      .insertInto('trackers')
      .values({ tankerId: id, reportedAt: now })
      .onConflict((same) => same.column('tankerId').doUpdateSet({ reportedAt: now }))
      .execute();
  });
}
