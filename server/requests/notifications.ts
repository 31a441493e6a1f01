// What a consumer is told of their request.
import { formatMoney } from '../../domain/numbers';
import { totalCharge } from '../../domain/price';
import type { CloseReason, RequestAction } from '../../domain/requestStatus';
import type { EventDetails, Message } from '../../domain/schemas/request';
import { addDays, MINUTE } from '../../domain/time';
import type { Ruling } from '../../domain/trips';
import { readConsumer } from '../consumers/consumers';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import type { Db, Flag, Reader, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { ERASED, WORDS_KEPT_DAYS } from '../outbox/erase';
import { notifyConsumer, textAccount } from '../outbox/notify';
import { priorities, queueMessage } from '../outbox/queue';
import { stuckTexts, unmarkIfReplaced } from '../outbox/unreached';
import { Refusal } from '../refusal';
import type { Words } from '../words';
import type { WayBack } from '../words/en/texts';

type RequestRow = Row<'requests'>;

interface RequestChange {
  action: RequestAction | 'book' | 'late';
  before: RequestRow;
  after: RequestRow;
  details?: EventDetails;
  /** Staff did it in the consumer's name, which is texted whatever their settings say. */
  isForCaller?: boolean;
}

const ownKinds = {
  book: 'pending',
  late: 'late',
  reassign: 'reassigned',
  postpone: 'postponed',
  recall: 'recalled',
  fail: 'failed',
  rule: 'ruled',
} as const;

/** A new crew is news only once it is on the road. */
function kindOf({ action, after: { status } }: RequestChange): Exclude<Message['kind'], 'corrected'> | undefined {
  if (action === 'urgent' || action === 'correct') return undefined;
  if (action in ownKinds) return ownKinds[action as keyof typeof ownKinds];
  return status === 'pending' || (action === 'assign' && status !== 'dispatched') ? undefined : status;
}

/** What sends, changes or stops a trip is urgent. That it has been made is not. */
function priorityOf(kind: Message['kind'], { action, before }: RequestChange): number {
  if (kind === 'late') return priorities.late;
  const stopsTrip = before.status === 'dispatched' && !['deliver', 'confirm', 'dispute'].includes(action);
  return stopsTrip || kind === 'dispatched' || kind === 'recalled' ? priorities.trip : priorities.usual;
}

/** Where one kind of news has several wordings. */
function wordingOf(kind: NonNullable<ReturnType<typeof kindOf>>, { after, details, isForCaller }: RequestChange) {
  if (details?.fromWaitlist) return 'fromWaitlist';
  if (kind === 'ruled') return after.ruling as Ruling;
  const key = kind === 'closed' ? (after.closeReason as CloseReason) : kind;
  if (isForCaller && key === 'confirmed') return 'confirmedForYou';
  return isForCaller && key === 'cancelled' ? 'cancelledForYou' : key;
}

/** What is booked from the waiting list at night wakes nobody, unless its day is near. */
function heldUntil({ city, now }: Context, { after, details }: RequestChange): number | undefined {
  const { today, quietUntil } = city.calendar(now());
  return details?.fromWaitlist && after.preferredDate > addDays(today, 1) ? quietUntil : undefined;
}

/** It goes on the account's thread, so that the request's newest text is still the one with its code. */
async function tellOfCorrection(
  ctx: Context,
  trx: Db,
  { seq, consumerId, addressSnapshot }: RequestRow,
): Promise<void> {
  await textAccount(ctx, trx, await readConsumer(trx, consumerId), ({ text }) =>
    text.account.corrected(requestNo(seq), addressSnapshot, ctx.city.helpline),
  );
}

/** Undefined where there is nothing to pay. */
export function chargeInWords({ city }: Context, request: RequestRow): string | undefined {
  const charge = totalCharge(request);
  return charge > 0 ? formatMoney(city.currency, charge) : undefined;
}

export async function notifyOfRequest(ctx: Context, trx: Db, change: RequestChange): Promise<void> {
  const { action, before, after: request, details, isForCaller } = change;
  if (action === 'correct' && isForCaller) await tellOfCorrection(ctx, trx, request);
  const kind = kindOf(change);
  if (!kind) return;
  const { city } = ctx;
  const { id, status } = request;
  const number = requestNo(request.seq);
  const isRepriced = totalCharge(before) !== totalCharge(request);
  const key = wordingOf(kind, change);
  const say = (words: Words, wayBack: WayBack) =>
    words.text[key]({
      ...request,
      ...wayBack,
      number,
      size: words.size(request.tankerSize, city.unit),
      hydrant: hydrantRef(city, request.hydrantId).name,
      date: request.preferredDate,
      deliveryCode: request.codeLocked ? null : request.deliveryCode,
      reason: details?.reason ?? null,
      charge: chargeInWords(ctx, request),
      oldCharge: isRepriced ? formatMoney(city.currency, totalCharge(before)) : undefined,
    });

  await notifyConsumer(ctx, trx, request.consumerId, {
    subject: id,
    priority: priorityOf(kind, change),
    notBefore: heldUntil(ctx, change),
    text: { kind, say, isOptional: !isForCaller && (kind === 'closed' || kind === 'cancelled') },
    push: {
      topic: 'pushRequests',
      say: ({ push }) => ({ title: push.request(number), body: push.ofRequest[key], data: { requestId: id, status } }),
    },
  });
}

export function textsAbout(db: Reader, { id }: Pick<RequestRow, 'id'>, forDriver: Flag = 0) {
  return db.selectFrom('messages').where((eb) => eb.and({ subject: id, channel: 'text', forDriver }));
}

/** Queues the newest text again. While that is still on its way, to ask again is a repeat. */
export async function resend(ctx: Context, trx: Db, request: RequestRow): Promise<void> {
  const number = requestNo(request.seq);
  const text = await textsAbout(trx, request).selectAll().orderBy('seq', 'desc').executeTakeFirst();
  if (text?.body === ERASED) throw new Refusal('wrong_status', (say) => say.staff.textErased(number, WORDS_KEPT_DAYS));
  if (!text || text.superseded) throw new Refusal('wrong_status', (say) => say.staff.noText(number));
  const isStuck = await stuckTexts(trx).where('seq', '=', text.seq).executeTakeFirst();
  if (!isStuck && ctx.now() < (text.sentAt ?? Infinity) + MINUTE) return;
  await queueMessage(ctx, trx, text);
  await unmarkIfReplaced(trx, request);
}
