// A row for each trip, read and sent one hydrant's day at a time, so that a long file takes no more memory than a short one.
import { IANAZone } from 'luxon';
import { bookedClass } from '../../domain/classes';
import { limits } from '../../domain/limits';
import type { Period } from '../../domain/schemas/report';
import { MINUTE } from '../../domain/time';
import { withTextKept } from '../core/api/csvAnswer';
import type { Context } from '../core/context';
import { giveWay } from '../core/giveWay';
import { hydrantRef, type City } from '../core/loadedCity/city';
import { cityDays, type Span } from '../core/lookup/period';
import { requestNo } from '../db/values';
import { notFound } from '../refusal';
import { csvFile, csvRows } from '../sheets/csv';
import { tripsIn, type Among } from './figures';

/** Clocks change only at a quarter of an hour. */
const QUARTER = 15 * MINUTE;

/** Asking the time zone is slow, so it is asked once for each quarter of an hour. */
function clockOf({ timeZone }: City): (time: number | null) => string | null {
  const zone = IANAZone.create(timeZone);
  const offsets = new Map<number, number>();
  return (time) => {
    if (time === null) return null;
    const quarter = Math.floor(time / QUARTER);
    if (!offsets.has(quarter)) offsets.set(quarter, zone.offset(time) * MINUTE);
    return new Date(time + (offsets.get(quarter) as number)).toISOString().slice(0, 19).replace('T', ' ');
  };
}

async function tripsOfDay(ctx: Context, day: Span, among: Among) {
  const trips = await tripsIn(ctx, day, among)
    .innerJoin('requests', 'requests.seq', 'requestSeq')
    .leftJoin('drivers', 'drivers.id', 'trips.driverId')
    .select(['requestSeq', 'trips.consumerId', 'trips.class', 'trips.hydrantId', 'trips.tankerSize', 'price'])
    .select(['trips.plateNo', 'owner', 'trips.driverName', 'clerkName', 'endedBy', 'leftAt', 'at', 'outcome', 'cause'])
    .select(['trips.proven', 'disputed', 'trips.ruling', 'charge', 'adjustment', 'adjustedAt', 'trips.nearestMetres'])
    .select(['distanceKm', 'baseCharge', 'transportCharge', 'requests.createdAt as bookedAt', 'drivers.phone'])
    .orderBy('at')
    .orderBy('trips.seq')
    .execute();
  // Looked up apart: given a join, PostgreSQL reads every consumer for each part of the file.
  const ids = trips.map(({ consumerId }) => consumerId);
  const consumers = await ctx.db
    .selectFrom('consumers')
    .select(['id', 'consumerNo', 'existingConsumerNo', 'link'])
    .where(ctx.dialect.isAmong('id', ids))
    .execute();
  const byId = new Map(consumers.map((consumer) => [consumer.id, consumer]));
  return trips.map((trip) =>
    Object.assign(trip, { consumer: byId.get(trip.consumerId) as (typeof consumers)[number] }),
  );
}

type TripRow = Awaited<ReturnType<typeof tripsOfDay>>[number];

function columnsOf(city: City): Record<string, (trip: TripRow) => string | number | null> {
  const clock = clockOf(city);
  const { currency } = city;
  const yesOrNo = (flag: number): string => (flag ? 'yes' : 'no');
  return {
    Request: (trip) => requestNo(trip.requestSeq),
    'Consumer No': (trip) => trip.consumer.consumerNo,
    'Bill No': (trip) => trip.consumer.existingConsumerNo,
    'Bill link': (trip) => trip.consumer.link,
    Class: (trip) => bookedClass(city.classes, trip.class),
    Hydrant: (trip) => hydrantRef(city, trip.hydrantId).name,
    [`Size (${city.unit})`]: (trip) => trip.tankerSize,
    Km: (trip) => trip.distanceKm,
    [`Base charge (${currency})`]: (trip) => trip.baseCharge,
    [`Transport charge (${currency})`]: (trip) => trip.transportCharge,
    [`Total charge (${currency})`]: (trip) => trip.price,
    Plate: (trip) => trip.plateNo,
    Owner: (trip) => trip.owner,
    Driver: (trip) => trip.driverName,
    'Dispatched by': (trip) => trip.clerkName,
    'Ended by': (trip) => trip.endedBy,
    Booked: (trip) => clock(trip.bookedAt),
    Left: (trip) => clock(trip.leftAt),
    Ended: (trip) => trip.outcome && clock(trip.at),
    Outcome: (trip) => trip.outcome ?? 'out',
    Cause: (trip) => trip.cause,
    Proved: (trip) => yesOrNo(trip.proven),
    Disputed: (trip) => yesOrNo(trip.disputed),
    Ruling: (trip) => trip.ruling,
    [`Charged (${currency})`]: (trip) => trip.charge,
    [`Adjustment (${currency})`]: (trip) => trip.adjustment,
    Adjusted: (trip) => clock(trip.adjustedAt),
    'Nearest metres': (trip) => trip.nearestMetres,
    'Driver phone': (trip) => trip.phone,
  };
}

/** Refuses a wrong period or hydrant at once, before any of the file is sent. */
export function tripsCsv(ctx: Context, { from, to, hydrantId }: Period): AsyncGenerator<string> {
  const { city } = ctx;
  const days = cityDays(city, from, to, limits.listDays);
  if (hydrantId !== undefined && !city.hydrants.has(hydrantId)) throw notFound('hydrant');
  const columns = columnsOf(city);
  const cells = Object.values(columns);

  async function* parts(): AsyncGenerator<string> {
    yield csvFile([Object.keys(columns)]);
    for (const day of days) {
      for (const id of hydrantId ? [hydrantId] : city.hydrants.keys()) {
        const trips = await tripsOfDay(ctx, day, { hydrantId: id });
        if (trips.length > 0) yield csvRows(trips.map((trip) => withTextKept(cells.map((cell) => cell(trip)))));
        await giveWay();
      }
    }
  }
  return parts();
}
