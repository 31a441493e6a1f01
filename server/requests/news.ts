// What a consumer is told of their request.
import { formatMoney } from '../../domain/numbers';
import { totalCharge } from '../../domain/price';
import type { CloseReason, RequestAction } from '../../domain/requestStatus';
import type { Message } from '../../domain/schemas/request';
import { MINUTE } from '../../domain/time';
import { hydrantRef } from '../core/city';
import type { Context } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { requestNo } from '../db/values';
import { queueMessage } from '../outbox/queue';
import { tellConsumer } from '../outbox/tell';
import { markUnreached } from '../outbox/unreached';
import { Refusal } from '../refusal';
import type { Words } from '../words';
import type { WayBack } from '../words/en/texts';

type RequestRow = Row<'requests'>;

interface Happening {
  action: RequestAction | 'book';
  before: RequestRow;
  after: RequestRow;
  reason?: string;
}

/** A new crew is news only once it is on the road. */
function kindOf({ action, after: { status } }: Happening): Message['kind'] | undefined {
  if (action === 'book') return 'pending';
  if (action === 'reassign') return 'reassigned';
  if (action === 'postpone') return 'postponed';
  return status === 'pending' || (action === 'assign' && status !== 'dispatched') ? undefined : status;
}

export async function tellOfRequest(ctx: Context, trx: Db, happening: Happening): Promise<void> {
  const kind = kindOf(happening);
  if (!kind) return;
  const { before, after: request, reason = null } = happening;
  const [{ city }, { id, status }, number] = [ctx, request, requestNo(request.seq)];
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

  await markUnreached(trx, request, false);
  await tellConsumer(ctx, trx, request.consumerId, {
    subject: id,
    text: { kind, say, isOptional: kind === 'closed' || kind === 'cancelled' },
    push: {
      topic: 'pushRequests',
      say: ({ push }) => ({ title: push.request(number), body: push.ofRequest[key], data: { requestId: id, status } }),
    },
  });
}

export function textsAbout(db: Reader, { id }: Pick<RequestRow, 'id'>) {
  return db.selectFrom('messages').where('subject', '=', id).where('channel', '=', 'text');
}

/** Queues the newest text again. While that is still on its way, to ask again is a repeat. */
export async function resend(ctx: Context, trx: Db, request: RequestRow): Promise<void> {
  const text = await textsAbout(trx, request).selectAll().where('superseded', '=', 0).executeTakeFirst();
  if (!text) throw new Refusal('wrong_status', (say) => say.staff.noText(requestNo(request.seq)));
  if (!request.unreached && ctx.now() < (text.sentAt ?? Infinity) + MINUTE) return;
  await markUnreached(trx, request, false);
  await queueMessage(ctx, trx, text);
}
