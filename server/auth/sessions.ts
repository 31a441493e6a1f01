import type { SignIn } from '../../domain/schemas/account';
import { DAY, HOUR } from '../../domain/time';
import type { Context } from '../core/context';
import type { Session } from '../core/who';
import type { Db, Reader } from '../db/tables';
import { hashToken, newToken } from './tokens';

const SESSION_LIFE = 30 * DAY;
const ADMIN_SESSION_LIFE = 12 * HOUR;

/** Whose mobile this is. One that is an active clerk's or admin's is only that. */
export async function accountOf(db: Reader, mobile: string) {
  const staff = await db
    .selectFrom('staff')
    .selectAll()
    .where((eb) => eb.and({ mobile, active: 1 }))
    .executeTakeFirst();
  if (staff) return { role: staff.role, staff, consumers: [] };
  const consumers = await db
    .selectFrom('consumers')
    .select(['id', 'consumerNo'])
    .where('mobile', '=', mobile)
    .orderBy('id')
    .execute();
  return { role: consumers.length > 0 ? ('consumer' as const) : ('unregistered' as const), consumers };
}

export async function openSession(trx: Db, mobile: string, now: number): Promise<Omit<SignIn, 'deviceKey'>> {
  const { role, staff, consumers } = await accountOf(trx, mobile);
  const token = newToken();
  const ids = { consumerId: consumers[0]?.id, staffId: staff?.id, hydrantId: staff?.hydrantId };
  const expiresAt = now + (role === 'admin' ? ADMIN_SESSION_LIFE : SESSION_LIFE);
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), role, mobile, ...ids, expiresAt })
    .execute();
  return { token, matches: consumers.map(({ consumerNo }) => ({ consumerNo })), role };
}

/** Read on every call and never cached, so that a sign-out holds at once in every process. */
export function findSession(ctx: Context, token: string): Promise<Session | undefined> {
  const session = ctx.db
    .selectFrom('sessions')
    .select(['tokenHash', 'role', 'mobile', 'consumerId', 'staffId', 'hydrantId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', ctx.now());
  // A row holds the ids that go with its role, and a change of role or hydrant ends it.
  return session.$castTo<Session>().executeTakeFirst();
}

export async function endSession({ transact }: Context, { tokenHash }: Session): Promise<void> {
  await transact((trx) => trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}

export async function endSessionsOf(trx: Db, mobile: string): Promise<void> {
  await trx.deleteFrom('sessions').where('mobile', '=', mobile).execute();
}
