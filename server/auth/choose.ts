import { limits } from '../../domain/limits';
import type { Role } from '../../domain/schemas/account';
import type { Context } from '../core/context';
import type { Session } from '../core/who';
import { Refusal } from '../refusal';
import { matchesOf } from './matches';
import { markUsesApp } from './sessions';

/** Makes the session that of one of its mobile's matches. No other number is looked up, so none can be probed. */
export async function choose(ctx: Context, { tokenHash, mobile }: Session, number: string): Promise<Role> {
  const outcome = await ctx.transact(async (trx) => {
    await ctx.dialect.lockSignIn(trx);
    const { consumers, rows } = await matchesOf(trx, mobile);
    const consumer = consumers.find(
      (one) => one.consumerNo === number || (one.link === 'verified' && one.existingConsumerNo === number),
    );
    const session = trx.updateTable('sessions').where('tokenHash', '=', tokenHash);
    if (consumer || rows.some((row) => row.number === number)) {
      const role = consumer ? 'consumer' : 'unregistered';
      await session.set({ role, consumerId: consumer?.id ?? null, registerNo: consumer ? null : number }).execute();
      // Pushes that still wait are about the consumer that it leaves.
      await trx
        .deleteFrom('messages')
        .where('channel', '=', 'push')
        .where('dueAt', 'is not', null)
        .where('to', '=', tokenHash)
        .execute();
      if (consumer) await markUsesApp(trx, consumer.id);
      return role;
    }

    const counted = await session
      .set((eb) => ({ wrongChoices: eb('wrongChoices', '+', 1) }))
      .returning('wrongChoices')
      .executeTakeFirst();
    const left = limits.wrongChoices - (counted?.wrongChoices ?? limits.wrongChoices);
    // Returned, since throwing would undo the count.
    if (left > 0) return new Refusal('wrong_number', (say) => say.signIn.wrongNumber(left), { field: 'consumerNo' });
    await trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    return new Refusal('wrong_number', (say) => say.signIn.tooManyNumbers);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
