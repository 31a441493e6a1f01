import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import type { ServiceContext } from '../core/context';
import type { Db, Row } from '../db/tables';
import { faultOf, TooFast } from '../providers/sms';
import { claimDue } from './claim';
import { noteFault, noteTaken } from './trouble';
import { updateText } from './unreached';

type TextRow = Row<'messages'>;

/** When the second and third attempts start, counted from the first. */
const RETRIES = [3 * MINUTE, 9 * MINUTE];
/** Longer than the wait for a turn and an attempt together. */
const LEASE = 15 * SECOND;
/** A failed text rests this long before it is tried as a new message. */
export const REST = 2 * MINUTE;
export const FIRST_DELIVERY_CHECK = MINUTE;

/** For how long the network tries a phone that is off. "On its way" is soon untrue. */
const validFor = ({ kind }: TextRow): number => (kind === 'dispatched' ? 6 * HOUR : DAY);

/** A text that has failed is tried again as a new message, which is stored only once it has gone out. */
const idOf = ({ id, status }: TextRow): string => (status === 'failed' ? `${id}-2` : id);

function afterFailure(text: TextRow, error: unknown, now: number): Partial<TextRow> {
  if (error instanceof TooFast) return { dueAt: text.dueAt && now + SECOND };
  const firstTriedAt = text.firstTriedAt ?? now;
  const attempts = text.status === 'failed' ? text.attempts : text.attempts + 1;
  const retry = text.status === 'failed' ? undefined : RETRIES[attempts - 1];
  if (retry === undefined) {
    const goesAgain = faultOf(error) && !text.superseded;
    return { attempts, status: 'failed', dueAt: null, followUpAt: goesAgain ? now + REST : null };
  }
  if (text.superseded) return { attempts, firstTriedAt, status: 'dropped', dueAt: null };
  return { attempts, firstTriedAt, dueAt: firstTriedAt + retry };
}

async function afterSuccess(trx: Db, text: TextRow, now: number): Promise<Partial<TextRow>> {
  const sent = { status: 'sent', dueAt: null, sentAt: now, followUpAt: now + FIRST_DELIVERY_CHECK } as const;
  if (text.status !== 'failed') return { ...sent, attempts: text.attempts + 1, firstTriedAt: text.firstTriedAt ?? now };
  const copy = { ...text, ...sent, seq: undefined, id: idOf(text), attempts: 1, resends: text.resends + 1 };
  await trx.insertInto('messages').values(copy).execute();
  return { superseded: 1, dueAt: null };
}

class Replaced extends Error {}

/** Newer news does not wait for a text that is being tried again, and may have passed it in the line for a turn. */
async function checkStillNewest({ db }: ServiceContext, { seq, attempts }: TextRow): Promise<void> {
  if (attempts === 0) return;
  const text = await db.selectFrom('messages').select('superseded').where('seq', '=', seq).executeTakeFirst();
  if (!text || text.superseded) throw new Replaced();
}

async function attempt(ctx: ServiceContext, text: TextRow): Promise<void> {
  const startedAt = ctx.now();
  try {
    await ctx.sms.send(
      { id: idOf(text), to: text.to, body: text.body, validMinutes: validFor(text) / MINUTE },
      { priority: text.priority, check: () => checkStillNewest(ctx, text) },
    );
  } catch (err) {
    if (err instanceof Replaced) return;
    ctx.log.warn({ err, kind: text.kind, attempts: text.attempts }, 'a text could not be sent');
    return ctx.transact(async (trx) => {
      await updateText(ctx, trx, text, (now) => (now.status === 'sent' ? {} : afterFailure(now, err, startedAt)));
      await noteFault(ctx, trx, err);
    });
  }
  await ctx.transact(async (trx) => {
    await updateText(ctx, trx, text, (now) => afterSuccess(trx, now, ctx.now()));
    await noteTaken(trx);
  });
}

/** Tries one batch of due texts. Answers whether there were any. */
export async function sendDueTexts(ctx: ServiceContext): Promise<boolean> {
  const texts = await claimDue(ctx, 'text', LEASE, ctx.sms.room());
  await Promise.all(texts.map((text) => attempt(ctx, text)));
  return texts.length > 0;
}
