import { sql, type Expression, type SqlBool } from 'kysely';
import { limits } from '../../domain/limits';
import type { Party } from '../../domain/requestStatus';
import type { BookingInput, RequestDetail } from '../../domain/schemas/request';
import { mayBookAnyway } from '../consumers/records';
import { putOnRecord } from '../core/audit';
import { closureOn } from '../core/city';
import { isInside, partyOf, scopeOf, staffIdOf, type Viewer } from '../core/who';
import type { Context } from '../core/context';
import { BrokenChain } from '../db/database';
import type { Chain, Dialect } from '../db/dialect';
import type { Slots } from '../db/prepared';
import type { Db, Reader, Row } from '../db/tables';
import { newId, requestNo } from '../db/values';
import { notFound, Refusal } from '../refusal';
import { claimKey, savedDifferently, type Attempt } from '../core/once';
import { holdsAlready } from '../core/versions';
import { checkOpen, checkSlot, placeTaking, whyNoPlace } from '../quotes/capacity';
import { presentEvent } from './events';
import { tellOfRequest } from './news';
import { presentRequest } from './present';
import { readRequest } from './read';

/** `hydrantId` is a clerk's own, for which alone they can book. */
type Booking = BookingInput &
  Pick<Row<'requests'>, 'id' | 'consumerId' | 'createdAt' | 'note'> & { hydrantId?: string };

const quoteExpired = (): Refusal => new Refusal('quote_expired', (say) => say.booking.quoteExpired);

/** The consumer's quote, if it has not expired and its pin has not moved. */
function liveQuote(db: Reader, { quoteId, consumerId, hydrantId, createdAt }: Booking | Slots<Booking>) {
  return db
    .selectFrom('quotes')
    .innerJoin('addresses', 'addresses.id', 'quotes.addressId')
    .where('quotes.id', '=', quoteId)
    .where((eb) => eb.and({ 'quotes.consumerId': consumerId, hydrantId }))
    .where('quotes.expiresAt', '>', createdAt)
    .whereRef('addresses.lat', '=', 'quotes.lat')
    .whereRef('addresses.lng', '=', 'quotes.lng');
}

const quoted = [
  'addressId',
  'lat',
  'lng',
  'hydrantId',
  'tankerSize',
  'distanceKm',
  'baseCharge',
  'transportCharge',
  'perKm',
  'minKm',
  'estimate',
] as const;
const given = ['id', 'quoteId', 'consumerId', 'preferredDate', 'slot', 'note', 'createdAt'] as const;

/** Each booking can cost the utility several texts, so a consumer's day has only so many. Their own postponing counts. */
function bookingLeft(db: Reader, consumerId: string | Expression<string>, startOfToday: number | Expression<number>) {
  return db
    .selectFrom('requests')
    .innerJoin('events', 'events.requestSeq', 'requests.seq')
    .select((eb) => eb(eb.fn.countAll(), '<', limits.bookingsPerDay).as('isLeft'))
    .where('consumerId', '=', consumerId)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>=', startOfToday))
    .where('at', '>=', startOfToday)
    .where((eb) => eb('action', '=', 'book').or(eb.and({ action: 'postpone', by: 'consumer' })));
}

export async function hasBookingLeft({ city, now }: Context, db: Reader, consumerId: string): Promise<boolean> {
  const { isLeft } = await bookingLeft(db, consumerId, city.calendar(now()).startOfToday).executeTakeFirstOrThrow();
  return Boolean(isLeft);
}

export const bookingLimit = (): Refusal => new Refusal('booking_limit', (say) => say.booking.limit);

type Terms = Booking & { startOfToday: number; by: Party; staffId: string | null; details: string } & {
  isOpenThen?: Expression<SqlBool>;
};

/**
 * Copies a live quote into a request, notes its event and takes its place. Unique indexes allow one request a quote, and
 * one open request a consumer.
 */
function bookingChain(db: Db, terms: Slots<Terms>, dialect: Dialect): Chain<Row<'requests'>> {
  const { consumerId, startOfToday, createdAt, by, staffId, details, preferredDate, anyway, isOpenThen } = terms;
  return {
    first: db
      .insertInto('requests')
      .columns([...quoted, ...given, 'addressSnapshot', 'status'])
      .expression(
        liveQuote(db, terms)
          .select(quoted.map((column) => `quotes.${column}` as const))
          .select(given.map((column) => sql`${terms[column]}`.as(column)))
          .select((eb) => ['addresses.text', eb.val('pending').as('status')])
          .where(bookingLeft(db, consumerId, startOfToday).$asScalar().$notNull())
          // Deleting the account waits for this.
          .modifyEnd(dialect.lockRows),
      )
      .onConflict((conflict) => conflict.doNothing())
      .returningAll(),
    later: (ofRequest) => [
      db
        .insertInto('events')
        .columns(['requestSeq', 'at', 'action', 'by', 'staffId', 'staffName', 'details'])
        .expression(
          sql`select ${ofRequest('seq')}, ${createdAt}, 'book', ${by}, ${staffId},
            (select name from staff where id = ${staffId}),
            ${dialect.withField(details, 'hydrantId', ofRequest('hydrantId'))} where ${ofRequest('seq')} is not null`,
        )
        .returning('seq'),
      // Last, since rival bookings wait on its lock until the commit.
      placeTaking(
        db,
        { hydrantId: ofRequest('hydrantId'), preferredDate },
        { anyway, mustBeActive: true, onlyIf: isOpenThen },
      ),
    ],
  };
}

async function whyNotBooked(ctx: Context, actor: Viewer, booking: Booking, { at }: BrokenChain): Promise<Refusal> {
  const [{ db }, { consumerId, quoteId, preferredDate }] = [ctx, booking];
  const live = await liveQuote(db, booking).select('hydrantId').executeTakeFirst();
  if (!live) {
    const quote = await db.selectFrom('quotes').select('consumerId').where('id', '=', quoteId).executeTakeFirst();
    return quote && quote.consumerId !== consumerId ? notFound('quote') : quoteExpired();
  }
  if (at === 'later') {
    checkOpen(ctx, { ...live, preferredDate });
    return whyNoPlace(db, live.hydrantId, quoteExpired);
  }
  const open = db
    .selectFrom('requests')
    .select('id')
    .where('consumerId', '=', consumerId)
    .where('closedAt', 'is', null);
  return (await hasBookingLeft(ctx, db, consumerId)) || (await open.executeTakeFirst())
    ? new Refusal('open_request_exists', (say) =>
        isInside(actor) ? say.staff.consumers.alreadyOpen : say.booking.alreadyOpen,
      )
    : bookingLimit();
}

const eventOf = ({ createdAt, hydrantId, preferredDate, slot }: Row<'requests'>, anyway?: true) =>
  ({ at: createdAt, action: 'book', details: { hydrantId, preferredDate, slot, anyway } }) as const;

async function bookedForCaller(ctx: Context, trx: Db, actor: Viewer, request: Row<'requests'>, anyway?: true) {
  await tellOfRequest(ctx, trx, { action: 'book', before: request, after: request });
  if (actor.role !== 'admin') return;
  const { action, details, at } = eventOf(request, anyway);
  const deed = {
    kind: 'request',
    recordId: request.id,
    label: requestNo(request.seq),
    action,
    after: details,
  } as const;
  await putOnRecord({ trx, actor, now: at }, deed);
}

async function writeBooking(ctx: Context, actor: Viewer, booking: Booking, anyway?: true) {
  const [{ city }, { preferredDate, slot, createdAt }] = [ctx, booking];
  checkSlot(ctx, booking);
  const closed = [...city.hydrants.keys()].filter((id) => closureOn(city, id, preferredDate));
  const terms: Terms = {
    ...booking,
    anyway,
    startOfToday: city.calendar(createdAt).startOfToday,
    by: partyOf(actor),
    staffId: staffIdOf(actor),
    details: JSON.stringify({ preferredDate, slot, anyway }),
    isOpenThen: closed.length > 0 ? sql`not (${ctx.dialect.isAmong('hydrants.id', closed)})` : undefined,
  };
  return ctx.writeChain(bookingChain, terms);
}

/** The new request, or the one that an earlier try with this key made. */
function insertRequest(ctx: Context, actor: Viewer, booking: Booking, attempt: Attempt) {
  if (!attempt.key && !isInside(actor)) return writeBooking(ctx, actor, booking);
  return ctx.transact(async (trx) => {
    const earlier = await claimKey(ctx, trx, attempt, booking.id);
    if (earlier) return earlier;
    const anyway = (booking.anyway && (await mayBookAnyway(trx, actor, booking.consumerId))) || undefined;
    const request = await writeBooking({ ...ctx, ...ctx.within(trx) }, actor, booking, anyway);
    if (isInside(actor)) await bookedForCaller(ctx, trx, actor, request, anyway);
    return request;
  });
}

/** Whatever stands in the way now, a quote that was booked before answers with its request. */
async function bookedBefore({ db }: Context, { quoteId, consumerId, preferredDate, slot, note }: Booking) {
  const booked = await db
    .selectFrom('requests')
    .innerJoin('events', 'events.requestSeq', 'requests.seq')
    .select(['id', 'preferredDate', 'slot', 'note', 'details'])
    .where((eb) => eb.and({ quoteId, consumerId, action: 'book' }))
    .executeTakeFirst();
  // It may have been postponed since.
  const asBooked = booked && { ...booked, ...(JSON.parse(booked.details ?? '{}') as object) };
  return asBooked && { id: asBooked.id, isSame: holdsAlready(asBooked, { preferredDate, slot, note }) };
}

export async function book(
  ctx: Context,
  viewer: Viewer,
  consumerId: string,
  input: BookingInput,
  attempt: Attempt,
): Promise<{ record: RequestDetail; isNew: boolean }> {
  const booking = {
    ...input,
    ...scopeOf(viewer),
    note: input.note ?? '',
    id: newId(),
    consumerId,
    createdAt: ctx.now(),
  };
  const saved = await insertRequest(ctx, viewer, booking, attempt).catch(async (error: unknown) => {
    const earlier = (error instanceof Refusal || error instanceof BrokenChain) && (await bookedBefore(ctx, booking));
    if (earlier) return earlier;
    throw error instanceof BrokenChain ? await whyNotBooked(ctx, viewer, booking, error) : error;
  });
  // A resident's new request is known whole, and the commonest write is spared three reads.
  if ('seq' in saved && !isInside(viewer)) {
    const events = [presentEvent(viewer, { by: 'consumer', ...eventOf(saved) })];
    return { record: { events, ...presentRequest(ctx, viewer, saved) }, isNew: true };
  }
  const record = await readRequest(ctx, viewer, saved.id);
  if ('seq' in saved || saved.isSame) return { record, isNew: 'seq' in saved };
  throw savedDifferently(record.id, (say) => say.write.theBooking(record.requestNo, record.preferredDate, record.slot));
}
