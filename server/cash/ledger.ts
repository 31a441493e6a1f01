// Each driver has an account at each hydrant that he has driven for. Nothing in it is edited or deleted.
import type { Insertable } from 'kysely';
import type { Db, Tables } from '../db/tables';

/** Answers with the driver's balance at that hydrant. */
export async function addToLedger(trx: Db, entry: Insertable<Tables['ledger']>): Promise<number> {
  const { hydrantId, driverId, owed } = entry;
  await trx.insertInto('ledger').values(entry).execute();
  const { balance } = await trx
    .insertInto('balances')
    .values({ hydrantId, driverId, balance: owed })
    .onConflict((account) =>
      account.columns(['hydrantId', 'driverId']).doUpdateSet((eb) => ({ balance: eb('balances.balance', '+', owed) })),
    )
    .returning('balance')
    .executeTakeFirstOrThrow();
  return balance;
}
