// Whether the provider is taking texts, by the last that any process tried. The table has a row only while it is not.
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

export async function noteTaken(trx: Db): Promise<void> {
  await trx.deleteFrom('textTrouble').execute();
}
