import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import { limits } from '../../domain/limits';
import type { Db, Tables } from '../db/tables';

/**
 * Links each of these consumers whose mobile proves a row of the register to be theirs: they typed its number, or each
 * is that mobile's only one. The caller holds the sign-in lock. Answers with how many it linked.
 */
export async function linkProven(trx: Db, among: ExpressionOrFactory<Tables, 'consumers', SqlBool>): Promise<number> {
  const rowsOfMobile = sql`(select count(*) from register alike where alike.mobile = consumers.mobile)`;
  const linked = await trx
    .updateTable('consumers')
    .where(among)
    .from('register')
    .set((eb) => ({
      link: 'verified',
      existingConsumerNo: eb.ref('register.number'),
      version: eb('consumers.version', '+', 1),
    }))
    .whereRef('register.mobile', '=', 'consumers.mobile')
    .where('link', '!=', 'verified')
    .where(
      sql<boolean>`case when number = "existingConsumerNo" then ${rowsOfMobile} <= ${sql.lit(limits.matches)}
        else ${rowsOfMobile} = 1 and (select count(*) from consumers alike where alike.mobile = consumers.mobile) = 1 end`,
    )
    .where(
      sql<boolean>`not exists (select 1 from consumers rival where rival."existingConsumerNo" = register.number
        and (rival.link = 'verified' or (rival.mobile = consumers.mobile and rival.id < consumers.id)))`,
    )
    .returning('id')
    .execute();
  for (const { id } of linked) await trx.deleteFrom('claims').where('consumerId', '=', id).execute();
  return linked.length;
}
