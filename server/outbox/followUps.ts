// What is still to do for a text once its attempts are over.
import { DAY, HOUR, SECOND } from '../../domain/time';
import type { Context, ServiceContext } from '../core/context';
import type { Db, Reader, Row } from '../db/tables';
import { faultOf, TextRefused, type Report } from '../providers/sms';
import { FIRST_DELIVERY_CHECK, REST } from './texts';
import { noteLoggedFault, noteLoggedPass, noteLogsClosed, readTrouble } from './trouble';
import { updateText } from './unreached';

type TextRow = Row<'messages'>;

const BATCH = 50;
/** Older news is not sent again. */
const GIVE_UP = 7 * DAY;
/** A text that is taken and then refused may be billed, and one network may refuse it for good while others go. */
const MOST_RESENDS = 10;
const PROVIDER_KEEPS_LOGS = 48 * HOUR;
// The logs allow an account 120 calls a minute. These two gaps allow 80 and 15, however many processes there are.
const BETWEEN_CHECKS = 0.75 * SECOND;
const BETWEEN_PROBES = 4 * SECOND;

/** Answers true, and to one process alone, if none has done this job within `gap`. */
async function takeTurn(trx: Db, job: Row<'jobTurns'>['job'], now: number, gap: number): Promise<boolean> {
  const turn = await trx
    .insertInto('jobTurns')
    .values({ job, takenAt: now })
    .onConflict((conflict) =>
      conflict
        .column('job')
        .doUpdateSet({ takenAt: now })
        .where('jobTurns.takenAt', '<=', now - gap),
    )
    .returning('job')
    .executeTakeFirst();
  return turn !== undefined;
}

function dueFor(db: Reader, status: 'sent' | 'failed', now: number) {
  return db
    .selectFrom('messages')
    .where('status', '=', status)
    .where('followUpAt', '<=', now)
    .orderBy('priority', 'desc')
    .orderBy('followUpAt');
}

function release({ transact, dialect, now }: Context, count: number): Promise<void> {
  return transact(async (trx) => {
    const due = dueFor(trx, 'failed', now()).select('seq').limit(count);
    const seqs = (await due.modifyEnd(dialect.lockFreeRows).execute()).map(({ seq }) => seq);
    await trx
      .updateTable('messages')
      .set((eb) => ({
        dueAt: eb
          .case()
          .when('firstTriedAt', '>', now() - GIVE_UP)
          .then(eb.cast<number>(eb.val(now()), 'bigint'))
          .end(),
        followUpAt: null,
      }))
      .where(dialect.isAmong('seq', seqs))
      .execute();
  });
}

async function readLogs(ctx: ServiceContext, ids: string[]): Promise<Map<string, Report> | undefined> {
  try {
    return await ctx.sms.deliveries(ids);
  } catch (err) {
    ctx.log.warn({ err }, 'the delivery of texts could not be checked');
    if (faultOf(err) === 'key') await ctx.transact(noteLogsClosed);
    return undefined;
  }
}

/**
 * Makes failed texts due again once the provider takes texts. On a quiet night nothing else would show that it does,
 * so in an outage one is tried, provided that the provider answers at all. Where the provider takes each and refuses
 * it later, these probes may be billed, so they grow rarer as the outage goes on.
 */
export async function releaseFailedTexts(ctx: ServiceContext): Promise<boolean> {
  const now = ctx.now();
  const first = await dueFor(ctx.db, 'failed', now).select('id').limit(1).executeTakeFirst();
  if (!first) return false;
  const trouble = await readTrouble(ctx.db);
  if (!trouble) {
    await release(ctx, BATCH);
    return true;
  }
  const gap = trouble.lastRefusedSentAt === null ? BETWEEN_PROBES : Math.max(REST, (now - trouble.since) / 2);
  const isTime = await ctx.transact((trx) => takeTurn(trx, 'probe', now, Math.ceil(gap)));
  if (isTime && (await readLogs(ctx, [first.id]))) await release(ctx, 1);
  return false;
}

function afterReport(
  text: TextRow,
  report: Exclude<Report, 'unknown' | 'withOperator'>,
  now: number,
): Partial<TextRow> {
  if (text.status !== 'sent') return {};
  if (!(report instanceof TextRefused)) return { delivery: report, followUpAt: null };
  const goesAgain = report.fault && !text.superseded && text.resends < MOST_RESENDS;
  return { status: 'failed', followUpAt: goesAgain ? now + REST : null };
}

/** Of the texts that show whether the account works, the one that was sent last decides. */
async function judgeAccount(ctx: Context, trx: Db, reports: { text: TextRow; report: Report }[]): Promise<void> {
  let passedSentAt = 0;
  for (const { text, report } of reports) {
    const sentAt = text.sentAt ?? 0;
    if (!(report instanceof TextRefused)) passedSentAt = Math.max(passedSentAt, sentAt);
    else if (report.fault) await noteLoggedFault(ctx, trx, report.fault, sentAt);
  }
  await noteLoggedPass(trx, passedSentAt);
}

/** Asks the provider what became of a batch of sent texts. Each is asked about again at twice its age, until it is known. */
export async function checkDeliveries(ctx: ServiceContext): Promise<void> {
  const now = ctx.now();
  if (!(await dueFor(ctx.db, 'sent', now).select('seq').limit(1).executeTakeFirst())) return;
  const texts = await ctx.transact(async (trx) => {
    if (!(await takeTurn(trx, 'deliveries', now, BETWEEN_CHECKS))) return [];
    const rows = await dueFor(trx, 'sent', now).selectAll().limit(BATCH).modifyEnd(ctx.dialect.lockFreeRows).execute();
    for (const { seq, sentAt } of rows) {
      const age = Math.max(now - (sentAt ?? 0), FIRST_DELIVERY_CHECK);
      const followUpAt = 2 * age < PROVIDER_KEEPS_LOGS ? now + age : null;
      await trx.updateTable('messages').set({ followUpAt }).where('seq', '=', seq).execute();
    }
    return rows;
  });
  if (texts.length === 0) return;

  const ids = texts.map(({ id }) => id);
  const logs = await readLogs(ctx, ids);
  const reports = texts.flatMap((text) => {
    const report = logs?.get(text.id) ?? 'unknown';
    return report === 'unknown' ? [] : [{ text, report }];
  });
  if (reports.length === 0) return;

  await ctx.transact((trx) => judgeAccount(ctx, trx, reports));
  for (const { text, report } of reports) {
    if (report === 'withOperator') continue;
    if (report instanceof TextRefused) ctx.log.warn({ err: report, kind: text.kind }, 'a text could not be sent');
    await ctx.transact((trx) => updateText(ctx, trx, text, (stored) => afterReport(stored, report, ctx.now())));
  }
}
