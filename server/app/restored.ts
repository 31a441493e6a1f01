// A restored database knows nothing of what happened after its backup was taken. This makes it safe to serve.
import { DateTime } from 'luxon';
import { SECOND } from '../../domain/time';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { restartChangeLog } from '../db/restartChangeLog';
import type { Db } from '../db/tables';
import { requestNo } from '../db/values';

const SPARE_NUMBERS = 10_000;

const TO_REDO = [
  'dismissals of staff and administrators, and new second factors',
  "removals of keys, and tankers' new phone secrets",
  'suspensions, and deletions of accounts',
  'hand-ins of cash, and rulings',
  'changes of mobile',
  'sign-outs everywhere',
];

/** Skips a number for each second since the newest request or the city's founding: far more than any city books. */
async function skipIssuedNumbers({ dialect, now }: Context, trx: Db): Promise<{ skipped: number; next: string }> {
  const requests = trx.selectFrom('requests').select(['seq', 'createdAt']);
  const newest = await requests.orderBy('seq', 'desc').limit(1).executeTakeFirst();
  const founding = await trx.selectFrom('audit').select('at').orderBy('seq').limit(1).executeTakeFirst();
  const since = newest?.createdAt ?? founding?.at ?? now();
  const skipped = SPARE_NUMBERS + Math.max(0, Math.ceil((now() - since) / SECOND));
  for (const table of ['requests', 'complaints']) await dialect.skipKeys(table, skipped).execute(trx);
  return { skipped, next: requestNo((newest?.seq ?? 0) + skipped + 1) };
}

/** They have probably gone out since, and may no longer be true. Answers with the number of texts. */
async function dropWaitingMessages(trx: Db): Promise<number> {
  const waiting = trx
    .selectFrom('messages')
    .where((eb) => eb('dueAt', 'is not', null).or(eb('status', '=', 'failed').and('followUpAt', 'is not', null)));
  await trx.deleteFrom('messages').where('channel', '=', 'push').execute();
  const unheard = waiting.select('subject').where('superseded', '=', 0).where('forDriver', '=', 0);
  await trx.updateTable('requests').set({ unreached: 1 }).where('id', 'in', unheard).execute();
  const { numUpdatedRows } = await trx
    .updateTable('messages')
    .set({ status: 'failed', dueAt: null, followUpAt: null })
    .where('seq', 'in', waiting.select('seq'))
    .executeTakeFirstOrThrow();
  // To ask what became of a sent text could send it again.
  await trx.updateTable('messages').set({ followUpAt: null }).where('followUpAt', 'is not', null).execute();
  return Number(numUpdatedRows);
}

async function recover(ctx: Context, trx: Db): Promise<string> {
  const { dialect, city, now } = ctx;
  await dialect.lockSignIn(trx);
  const takenAt = await dialect.backupMark.read(trx);
  const { skipped, next } = await skipIssuedNumbers(ctx, trx);
  await trx.deleteFrom('sessions').where('staffId', 'is not', null).execute();
  const texts = await dropWaitingMessages(trx);
  await restartChangeLog(trx, dialect, now());
  await writeAudit(
    { trx, actor: { role: 'command' }, now: now() },
    { kind: 'city', recordId: 'numbers', label: city.name, action: 'restored', after: { skipped } },
  );
  await dialect.backupMark.write(trx, undefined);

  const when = takenAt && DateTime.fromMillis(takenAt, { zone: city.timeZone }).toFormat('yyyy-MM-dd HH:mm z');
  return [
    `Request numbers go on from ${next} or later.`,
    'All staff and administrators are signed out.',
    `Waiting texts dropped: ${texts}. A request whose consumer was not told shows as Not reached.`,
    `The restore undid whatever was done after the backup was taken${when ? `, at ${when}` : ''}. Do these again now:`,
    ...TO_REDO.map((what) => `  - ${what}`),
  ].join('\n');
}

/** `tanker restored`. Answers with what to tell the operator. */
export const recoverFromRestore = (ctx: Context): Promise<string> => ctx.transact((trx) => recover(ctx, trx));

/**
 * The same, if this is a copy from `tanker backup` that has never been served. No other command does it unasked: the
 * original may go on issuing numbers until its copy takes over.
 */
export async function recoverIfBackup(ctx: Context): Promise<string | undefined> {
  return (await ctx.dialect.backupMark.read(ctx.db)) ? recoverFromRestore(ctx) : undefined;
}
