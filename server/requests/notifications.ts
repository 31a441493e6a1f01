// What a consumer is told of their request.
import { formatMoney } from '../../domain/numbers';
import { totalCharge } from '../../domain/price';
import type { CloseReason, RequestAction } from '../../domain/requestStatus';
import type { Message } from '../../domain/schemas/request';
import { MINUTE } from '../../domain/time';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';
import type { Db, Flag, Reader, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { ERASED, WORDS_KEPT_DAYS } from '../outbox/erase';
import { notifyConsumer } from '../outbox/notify';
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
  reason?: string;
}

const ownKinds = {
  book: 'pending',
  late: 'late',
  reassign: 'reassigned',
  postpone: 'postponed',
  recall: 'recalled',
} as const;

/** A new crew is news only once it is on the road. */
function kindOf({ action, after: { status } }: RequestChange): Message['kind'] | undefined {
  if (action in ownKinds) return ownKinds[action as keyof typeof ownKinds];
  return status === 'pending' || (action === 'assign' && status !== 'dispatched') ? undefined : status;
}

/** What sends, changes or stops a trip is urgent. That it has been made is not. */
function priorityOf(kind: Message['kind'], { action, before }: RequestChange): number {
  if (kind === 'late') return priorities.late;
  const stopsTrip = before.status === 'dispatched' && !['deliver', 'confirm', 'dispute'].includes(action);
  return stopsTrip || kind === 'dispatched' || kind === 'recalled' ? priorities.trip : priorities.usual;
}

export async function notifyOfRequest(ctx: Context, trx: Db, change: RequestChange): Promise<void> {
  const kind = kindOf(change);
  if (!kind) return;
  const { before, after: request, reason = null } = change;
  const { city } = ctx;
  const { id, status } = request;
  const number = requestNo(request.seq);
  const [charge, quoted] = [request, before].map((price) => formatMoney(city.currency, totalCharge(price)));
  const key = kind === 'closed' ? (request.closeReason as CloseReason) : kind;
  const say = (words: Words, wayBack: WayBack) =>
    words.text[key]({
      ...request,
      ...wayBack,
      number,
      size: words.size(request.tankerSize, city.unit),
      hydrant: hydrantRef(city, request.hydrantId).name,
      date: request.preferredDate,
      reason,
      charge: charge as string,
      oldCharge: quoted === charge ? undefined : quoted,
    });

  await notifyConsumer(ctx, trx, request.consumerId, {
    subject: id,
    priority: priorityOf(kind, change),
    text: { kind, say, isOptional: kind === 'closed' || kind === 'cancelled' },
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
