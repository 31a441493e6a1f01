import type { Insertable } from 'kysely';
import { randomInt } from 'node:crypto';
import type { RegisterInput } from '../../domain/schemas/account';
import { matchesOf } from '../auth/matches';
import { markUsesApp } from '../auth/sessions';
import { isDesk, type Caller, type Viewer } from '../core/access/actors';
import { sessionOf } from '../core/access/callers';
import type { Context, ServiceContext } from '../core/context';
import { requireMobile } from '../core/lookup/mobile';
import { writeOnce, type Attempt } from '../core/writes/idempotency';
import type { Db, Tables } from '../db/tables';
import { newId } from '../db/values';
import { textAccount } from '../outbox/notify';
import { savePreferences } from '../outbox/preferences';
import { Refusal } from '../refusal';
import { checkServed } from './addresses';
import { settleLink } from './claims';
import { presentConsumer, readConsumer, recordForConsumer, type ConsumerRow } from './consumers';
import { inheritHolds } from './holds';
import { countTypedNumber } from './typedNumber';

type NewConsumer = Omit<Insertable<Tables['consumers']>, 'consumerNo'>;

async function insertWithNumber(trx: Db, values: NewConsumer): Promise<ConsumerRow> {
  const consumer = await trx
    .insertInto('consumers')
    .values({ ...values, consumerNo: String(randomInt(10_000_000, 100_000_000)) })
    .onConflict((conflict) => conflict.column('consumerNo').doNothing())
    .returningAll()
    .executeTakeFirst();
  return consumer ?? insertWithNumber(trx, values);
}

/** Only the clerk's word says that the caller holds that mobile, so the link is their approval, under the bill's name. */
async function recordApproval(ctx: Context, trx: Db, clerk: Viewer, consumer: ConsumerRow): Promise<void> {
  await trx
    .updateTable('consumers')
    .set((eb) => ({
      name: eb.selectFrom('register').select('register.name').whereRef('number', '=', 'existingConsumerNo'),
    }))
    .where('id', '=', consumer.id)
    .execute();
  const approval = { action: 'approve', before: { link: consumer.link }, after: { link: 'verified' } };
  await recordForConsumer(ctx, trx, clerk, consumer, approval);
}

/** Registers the session's own mobile, or for staff a caller's. A mobile's further consumers come only from its rows. */
export async function signUp(ctx: ServiceContext, caller: Caller, input: RegisterInput, attempt: Attempt) {
  const { name, address } = input;
  const clerk = isDesk(caller) ? caller : undefined;
  const session = clerk ? undefined : sessionOf({ caller });
  const mobile = session?.mobile ?? requireMobile(input.mobile ?? '', ctx.city.country, 'mobile');
  if (clerk) checkServed(ctx.city, clerk, address);
  const chosen = caller.role === 'unregistered' && caller.registerNo;
  const number = chosen || input.existingConsumerNo || null;
  if (!chosen) await countTypedNumber(ctx, caller, mobile, number);

  async function write(trx: Db, id: string): Promise<void> {
    await ctx.dialect.lockSignIn(trx);
    const { consumers, rows } = await matchesOf(trx, mobile);
    if (consumers.length > 0 && !rows.some((row) => row.number === number))
      throw new Refusal('already_registered', (say) => say.signIn.registered);

    const consumer = await insertWithNumber(trx, {
      id,
      mobile,
      name,
      existingConsumerNo: number,
      link: number ? 'claimed' : 'none',
      defaultAddressId: newId(),
      usesApp: 0,
      createdAt: ctx.now(),
    });
    await trx
      .insertInto('addresses')
      .values({ ...address, id: consumer.defaultAddressId, consumerId: id })
      .execute();
    if (input.language) await savePreferences(ctx.city, trx, id, { language: input.language });
    const isLinked = await settleLink(ctx, trx, consumer);
    await inheritHolds(ctx, trx, [id]);

    // Its other devices that are waiting at Register for the same consumer go on too.
    const signedIn = await trx
      .updateTable('sessions')
      .set({ role: 'consumer', consumerId: id, registerNo: null })
      .where('mobile', '=', mobile)
      .where((eb) =>
        eb.or([
          eb('tokenHash', '=', session?.tokenHash ?? ''),
          eb('role', '=', 'unregistered').and(eb('registerNo', 'is', null).or('registerNo', '=', number ?? '')),
        ]),
      )
      .returning('tokenHash')
      .execute();
    if (signedIn.length > 0) await markUsesApp(trx, id);
    if (!clerk) return;
    await recordForConsumer(ctx, trx, clerk, consumer, { action: 'add' });
    if (isLinked) await recordApproval(ctx, trx, clerk, consumer);
    await textAccount(ctx, trx, consumer, ({ text }) =>
      text.account.registered(consumer.consumerNo, ctx.city.helpline),
    );
  }
  return writeOnce(ctx, attempt, {
    write,
    read: async (id) => presentConsumer(ctx.city, await readConsumer(ctx.db, id)),
    describe: (saved) => saved.name,
  });
}
