// Who takes the most water, and how many others take it at the same gate. A reseller shows as one or the other.
import { sql } from 'kysely';
import { limits } from '../../domain/limits';
import type { Point } from '../../domain/schemas/common';
import type { Context } from '../core/context';
import { straightMetres } from '../core/loadedCity/coverage';
import { within, type Span } from '../core/lookup/period';
import { unindexed } from '../core/lookup/search';
import { counts, tripsIn, type Among } from './figures';

const SAME_PIN_METRES = 30;
/** In a degree of latitude, and at most in one of longitude. */
const METRES_A_DEGREE = 111_000;
const CELLS_A_DEGREE = 1000;

/** The most loads first. */
export async function busiestConsumers(ctx: Context, span: Span, among: Among): Promise<string[]> {
  const rows = await tripsIn(ctx, span, among)
    .select('consumerId')
    .where(counts.delivered)
    .groupBy('consumerId')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('consumerId')
    .limit(limits.consumersInReport)
    .execute();
  return rows.map(({ consumerId }) => consumerId);
}

/** As `tripsIn`, found through their requests and not by reading every trip of the span. */
export function tripsOfConsumers({ db, dialect }: Context, span: Span, { hydrantId }: Among, ids: string[]) {
  const requests = db.selectFrom('requests').select('seq').where(dialect.isAmong('consumerId', ids));
  const trips = db.selectFrom('trips').where(dialect.isAmongFew('requestSeq', requests)).where(within('at', span));
  return hydrantId === undefined ? trips : trips.where(unindexed('hydrantId'), '=', hydrantId);
}

/** The map's cells that may hold a point near this pin, so that the database can pass over all the others. */
function cellsAround({ lat, lng }: Point): number[] {
  const across = (middle: number, reach: number): number[] => {
    const first = Math.round((middle - reach) * CELLS_A_DEGREE);
    const last = Math.round((middle + reach) * CELLS_A_DEGREE);
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  const reach = SAME_PIN_METRES / METRES_A_DEGREE;
  const columns = across(lng, reach / Math.cos((lat * Math.PI) / 180));
  return across(lat, reach).flatMap((row) => columns.map((column) => row * 1e6 + column));
}

/** For each of these consumers, the others who took a load within 30 m of one of their pins, each with the last such trip. */
export async function othersAtSamePin(
  ctx: Context,
  span: Span,
  among: Among,
  ids: string[],
): Promise<Map<string, Map<string, number>>> {
  const { db, dialect } = ctx;
  const own = await tripsOfConsumers(ctx, span, among, ids)
    .select(['consumerId', 'lat', 'lng'])
    .distinct()
    .where(counts.delivered)
    // A deleted account's pins are 0, 0.
    .where((eb) => eb('lat', '!=', 0).or('lng', '!=', 0))
    .execute();
  const inCells = (column: string) => sql`round(${sql.ref(column)} * ${sql.lit(CELLS_A_DEGREE)})`;
  const loads = tripsIn(ctx, span, among)
    .select([
      'seq',
      'consumerId',
      'lat',
      'lng',
      sql<number>`cast(${inCells('lat')} * 1000000 + ${inCells('lng')} as bigint)`.as('cell'),
    ])
    .where(counts.delivered);
  const cells = [...new Set(own.flatMap(cellsAround))];
  const near = await db
    .selectFrom(loads.as('loads'))
    .select((eb) => ['consumerId', 'lat', 'lng', 'cell', eb.fn.max('seq').as('seq')])
    .where(dialect.isAmong('cell', cells))
    .groupBy(['consumerId', 'lat', 'lng', 'cell'])
    .execute();
  const byCell = new Map(cells.map((cell) => [cell, [] as typeof near]));
  for (const load of near) byCell.get(load.cell)?.push(load);

  const others = new Map(ids.map((id) => [id, new Map<string, number>()]));
  for (const pin of own) {
    const found = others.get(pin.consumerId);
    for (const load of cellsAround(pin).flatMap((cell) => byCell.get(cell) ?? [])) {
      const isNear = load.consumerId !== pin.consumerId && straightMetres(pin, load) <= SAME_PIN_METRES;
      if (isNear) found?.set(load.consumerId, Math.max(load.seq, found.get(load.consumerId) ?? 0));
    }
  }
  return others;
}
