import type { SignIn } from '../../domain/schemas/account';
import { DAY } from '../../domain/time';
import type { Context } from '../core/context';
import type { Session } from '../core/who';
import type { Db, Reader } from '../db/tables';
import { hashToken, newToken } from './tokens';

const SESSION_LIFE = 30 * DAY;

/** Whose mobile this is. One that is listed as staff is staff only. */
export async function accountOf(db: Reader, mobile: string) {
  const staff = await db
    .selectFrom('staff')
    .select('hydrantId')
    .where('mobile', '=', mobile)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (staff) return { role: 'staff', hydrantId: staff.hydrantId } as const;
  const consumer = await db
    .selectFrom('consumers')
    .select(['id', 'consumerNo'])
    .where('mobile', '=', mobile)
    .executeTakeFirst();
  return consumer ? ({ role: 'consumer', consumer } as const) : ({ role: 'unregistered' } as const);
}

export async function openSession(trx: Db, mobile: string, now: number): Promise<Omit<SignIn, 'deviceKey'>> {
  const { role, consumer, hydrantId } = await accountOf(trx, mobile);
  const token = newToken();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), mobile, consumerId: consumer?.id, hydrantId, expiresAt: now + SESSION_LIFE })
    .execute();
  return { token, matches: consumer ? [{ consumerNo: consumer.consumerNo }] : [], role };
}

/** Read on every call and never cached, so that a sign-out holds at once in every process. */
export async function findSession(ctx: Context, token: string): Promise<Session | undefined> {
  const tokenHash = hashToken(token);
  const row = await ctx.db
    .selectFrom('sessions')
    .select(['mobile', 'hydrantId', 'consumerId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
  if (!row) return undefined;
  const { mobile, hydrantId, consumerId } = row;
  if (hydrantId !== null) return { role: 'staff', mobile, hydrantId, tokenHash };
  if (consumerId !== null) return { role: 'consumer', mobile, consumerId, tokenHash };
  return { role: 'unregistered', mobile, tokenHash };
}

export async function endSession({ transact }: Context, { tokenHash }: Session): Promise<void> {
  await transact((trx) => trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}
