// Whether the provider is taking texts, by the last that any process tried. The table has a row only while it is not.
import type { TextFault } from '../../domain/schemas/account';
import type { Context } from '../core/context';
import type { Db, Reader } from '../db/tables';
import { faultOf } from '../providers/sms';

export const readTrouble = (db: Reader) => db.selectFrom('textTrouble').selectAll().executeTakeFirst();

export async function noteFault({ now }: Context, trx: Db, error: unknown): Promise<void> {
  const cause = faultOf(error);
  if (!cause) return;
  await trx
    .insertInto('textTrouble')
    .values({ id: 1, cause, since: now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ cause }).where('textTrouble.cause', '!=', cause))
    .execute();
}

/** A provider that refuses texts only in its logs takes every one, so then its taking one shows nothing. */
export async function noteTaken(trx: Db): Promise<void> {
  await trx.deleteFrom('textTrouble').where('lastRefusedSentAt', 'is', null).execute();
}

/** The logs show that a text which was taken at `sentAt` was refused afterwards. */
export async function noteLoggedFault({ now }: Context, trx: Db, cause: TextFault, sentAt: number): Promise<void> {
  const refusal = { cause, lastRefusedSentAt: sentAt };
  await trx
    .insertInto('textTrouble')
    .values({ id: 1, since: now(), ...refusal })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(refusal)
        .where((eb) => eb(eb.fn.coalesce('textTrouble.lastRefusedSentAt', eb.lit(0)), '<', sentAt)),
    )
    .execute();
}

/** The logs show that a text which was taken at `sentAt` went on to the network. */
export async function noteLoggedPass(trx: Db, sentAt: number): Promise<void> {
  await trx.deleteFrom('textTrouble').where('lastRefusedSentAt', '<', sentAt).execute();
}

/** Logs that this key may not read can never end an outage, so the next text that is taken does. */
export async function noteLogsClosed(trx: Db): Promise<void> {
  await trx
    .updateTable('textTrouble')
    .set({ lastRefusedSentAt: null })
    .where('lastRefusedSentAt', 'is not', null)
    .execute();
}
