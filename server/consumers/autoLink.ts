import { sql } from 'kysely';
import { limits } from '../../domain/limits';
import type { Context } from '../core/context';
import type { Db } from '../db/tables';

/** Counted no further than matters, since a billing clerk's mobile can be on thousands of rows. */
export const rowsOfMobile = sql<number>`(select count(*) from
  (select 1 from register alike where alike.mobile = consumers.mobile limit ${sql.lit(limits.matches + 1)}) few)`;

/**
 * Links each of these consumers whose mobile proves a row of the register to be theirs: they typed its number, or each
 * is that mobile's only one. A link that an admin has undone is left for staff to approve. The caller holds the sign-in
 * lock. Answers with the ids of those that it linked.
 */
export async function linkProven({ dialect }: Context, trx: Db, among: string[]): Promise<string[]> {
  const linked = await trx
    .updateTable('consumers')
    .where(dialect.isAmong('consumers.id', among))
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
    .where(
      sql<boolean>`not exists (select 1 from unlinks where unlinks.number = register.number
        and (unlinks."consumerId" = consumers.id or unlinks.mobile = consumers.mobile))`,
    )
    .returning('id')
    .execute();
  const ids = linked.map(({ id }) => id);
  if (ids.length > 0) await trx.deleteFrom('claims').where(dialect.isAmong('consumerId', ids)).execute();
  return ids;
}
