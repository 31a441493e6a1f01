// The trips behind one figure of a report, and those that bear on a ruling.
import { sql, type SelectQueryBuilder } from 'kysely';
import type { RankedPage } from '../../domain/schemas/common';
import type { Evidence, TripInFigure, TripQuery, TripRecord } from '../../domain/schemas/report';
import { scopeOf, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { listSpan, type Span } from '../core/lookup/period';
import type { Tables } from '../db/tables';
import { isoTime, readPage, requestNo } from '../db/values';
import { invalid, notFound } from '../refusal';
import { tripsOf, type Trip } from '../trips/trips';
import { othersAtSamePin } from './consumers';
import { amounts, counts, keyOf, tripsAdjustedIn, tripsIn, type Among } from './figures';

const EARLIER_SHOWN = 5;

async function present({ db, dialect }: Context, trips: Trip[]): Promise<TripRecord[]> {
  const requests = await db
    .selectFrom('requests')
    .innerJoin('consumers', 'consumers.id', 'consumerId')
    .select(['seq', 'requests.id as requestId', 'consumerNo', 'name as consumerName'])
    .where(
      dialect.isAmong(
        'seq',
        trips.map(({ requestSeq }) => requestSeq),
      ),
    )
    .execute();
  return trips.map((trip) => ({
    ...trip,
    ...(requests.find(({ seq }) => seq === trip.requestSeq) as (typeof requests)[number]),
    id: String(trip.seq),
    requestNo: requestNo(trip.requestSeq),
    dispatchedBy: trip.clerkName,
    leftAt: isoTime(trip.leftAt),
    endedAt: trip.outcome && isoTime(trip.at),
    proven: trip.proven === 1,
    disputed: trip.disputed === 1,
  }));
}

function amountOf(trip: Trip, figure: TripQuery['figure'], { start, end }: Span): number {
  const isIn = (time: number | null): boolean => time !== null && time >= start && time < end;
  const adjustment = isIn(trip.adjustedAt) ? trip.adjustment : 0;
  if (figure === 'adjusted') return adjustment;
  if (figure === 'cashDue') return (isIn(trip.at) ? trip.charge : 0) + adjustment;
  const column = figure === 'samePin' ? undefined : amounts[figure];
  return column ? trip[column] : 1;
}

type Source = SelectQueryBuilder<Tables, 'trips', object>;

async function sourcesOf(ctx: Context, { figure, by, key }: TripQuery, span: Span, among: Among): Promise<Source[]> {
  if (figure === 'samePin') {
    if (key === undefined) throw invalid((say) => say.input.missing('key'), 'key');
    const others = (await othersAtSamePin(ctx, span, among, [key])).get(key);
    return [tripsIn(ctx, span, among).where(ctx.dialect.isAmong('seq', [...(others?.values() ?? [])]))];
  }
  const sources: Source[] = [];
  if (figure !== 'adjusted') sources.push(tripsIn(ctx, span, among).where(counts[figure]));
  if (figure === 'adjusted' || figure === 'cashDue') sources.push(tripsAdjustedIn(ctx, span, among));
  if (!by || by === 'day' || key === undefined) return sources;
  return sources.map((source) => source.where(keyOf(ctx.city, by, figure), '=', key));
}

/** The last to leave comes first. Their amounts add up to the figure. */
export async function listTrips(ctx: Context, viewer: Viewer, query: TripQuery): Promise<RankedPage<TripInFigure>> {
  const { figure, cursor } = query;
  const among = scopeOf(viewer, query.hydrantId);
  const span = listSpan(ctx.city, query);
  const sources = await sourcesOf(ctx, query, span, among);

  async function read(count: number): Promise<Trip[]> {
    const found = new Map<number, Trip>();
    for (let select of sources) {
      if (cursor !== undefined) select = select.where('seq', '<', cursor);
      for (const trip of await select.selectAll().orderBy('seq', 'desc').limit(count).execute())
        found.set(trip.seq, trip);
    }
    return [...found.values()].sort((a, b) => b.seq - a.seq);
  }

  const page = await readPage(query, false, read);
  const records = await present(ctx, page.items);
  return {
    ...page,
    items: records.map((record, at) => ({ ...record, amount: amountOf(page.items[at] as Trip, figure, span) })),
  };
}

export async function readEvidence(ctx: Context, id: string): Promise<Evidence> {
  const { db, dialect } = ctx;
  const request = await db
    .selectFrom('requests')
    .select(['seq', 'consumerId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('request'));
  const own = await tripsOf(db, request.seq);
  const last = own.at(-1);
  const earlier = db
    .selectFrom('trips')
    .selectAll()
    .where('disputed', '=', sql.lit(1))
    .where('requestSeq', '!=', request.seq)
    .where('at', '<=', last?.at ?? ctx.now());

  async function disputes(select: typeof earlier): Promise<Evidence['driver']> {
    const trips = (await select.execute()).sort((a, b) => b.at - a.at);
    return { count: trips.length, newest: await present(ctx, trips.slice(0, EARLIER_SHOWN)) };
  }

  const ofConsumer = db.selectFrom('requests').select('seq').where('consumerId', '=', request.consumerId);
  return {
    trips: await present(ctx, own),
    driver: await disputes(earlier.where('driverId', '=', last?.driverId ?? '')),
    consumer: await disputes(earlier.where(dialect.isAmongFew('requestSeq', ofConsumer))),
  };
}
