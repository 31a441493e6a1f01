// The driver is texted each hand-in and each reversal, so that a clerk cannot record other than what he gave.
import type { Insertable } from 'kysely';
import { formatMoney } from '../../domain/numbers';
import type { CashEntry, HandInInput } from '../../domain/schemas/cash';
import { scopeOf, staffColumns, type Viewer } from '../core/access/actors';
import type { Context } from '../core/context';
import { languageIn } from '../core/loadedCity/language';
import { writeAudit } from '../core/writes/audit';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import type { Db, Row, Tables } from '../db/tables';
import { newId } from '../db/values';
import { queueText } from '../outbox/notify';
import { priorities } from '../outbox/queue';
import { notFound, Refusal } from '../refusal';
import { wordsIn } from '../words';
import { readEntry } from './entries';
import { addToLedger } from './ledger';

type Entry = Pick<Insertable<Tables['ledger']>, 'hydrantId' | 'owed' | 'note' | 'reverses'> & {
  id: string;
  kind: 'hand_in' | 'reversal';
};

async function record(ctx: Context, trx: Db, viewer: Viewer, driver: Row<'drivers'>, entry: Entry): Promise<void> {
  const { city } = ctx;
  const { staffName } = staffColumns(viewer);
  const balance = await addToLedger(trx, { ...entry, driverId: driver.id, at: ctx.now(), staffName });
  const money = (amount: number): string => formatMoney(city.currency, Math.abs(amount));
  const body = wordsIn(languageIn(city, driver.language)).text.driver[entry.kind]({
    amount: money(entry.owed),
    staffName: staffName ?? '',
    balance: money(balance),
    isInCredit: balance < 0,
  });
  await queueText(ctx, trx, {
    subject: entry.id,
    to: driver.phone,
    forDriver: 1,
    kind: 'account',
    body,
    priority: priorities.usual,
  });
}

const findDriver = (trx: Db, id: string) =>
  trx
    .selectFrom('drivers')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('driver'));

export function takeHandIn(ctx: Context, viewer: Viewer, input: HandInInput, attempt: Attempt) {
  const { driverId, amount, note } = input;
  return writeOnce<CashEntry>(ctx, attempt, {
    async write(trx, id) {
      const driver = await findDriver(trx, driverId);
      const { hydrantId = driver.hydrantId } = scopeOf(viewer, input.hydrantId);
      // One who has been lent to another hydrant can still settle what he owes here.
      const account = trx
        .selectFrom('balances')
        .select('balance')
        .where((eb) => eb.and({ hydrantId, driverId }));
      if (driver.hydrantId !== hydrantId && !(await account.executeTakeFirst())) throw notFound('driver');
      await record(ctx, trx, viewer, driver, { id, kind: 'hand_in', hydrantId, owed: -amount, note });
    },
    read: (id) => readEntry(ctx, id),
    describe: (saved) => `${saved.driverName}, ${formatMoney(ctx.city.currency, saved.amount)}`,
  });
}

/** Answers with the reversal. A hand-in is reversed once. */
export async function reverseHandIn(ctx: Context, viewer: Viewer, id: string, reason: string) {
  const reversal = await ctx.transact(async (trx) => {
    const handIn = await trx
      .selectFrom('ledger')
      .selectAll()
      .where((eb) => eb.and({ ...scopeOf(viewer), id }))
      .modifyEnd(ctx.dialect.lockRows)
      .executeTakeFirstOrThrow(() => notFound('handIn'));
    if (handIn.kind !== 'hand_in') throw new Refusal('wrong_status', (say) => say.staff.cash.isReversal);
    const earlier = await trx.selectFrom('ledger').selectAll().where('reverses', '=', handIn.seq).executeTakeFirst();
    if (earlier?.note === reason) return earlier.id as string;
    if (earlier) throw new Refusal('wrong_status', (say) => say.staff.cash.reversedAlready(earlier.note));

    const { hydrantId, owed, seq } = handIn;
    const driver = await findDriver(trx, handIn.driverId);
    const entry = { id: newId(), kind: 'reversal', hydrantId, owed: -owed, note: reason, reverses: seq } as const;
    await record(ctx, trx, viewer, driver, entry);
    await writeAudit(
      { trx, actor: viewer, now: ctx.now() },
      {
        kind: 'cash',
        recordId: id,
        label: driver.name,
        action: 'reverse',
        after: { hydrantId, amount: -owed, reason },
      },
    );
    return entry.id;
  });
  return readEntry(ctx, reversal);
}
