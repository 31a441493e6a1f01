import type { SignIn } from '../../domain/schemas/account';
import { DAY, HOUR } from '../../domain/time';
import type { Session } from '../core/access/actors';
import { rightsOf } from '../core/access/roles';
import type { Context } from '../core/context';
import type { Db } from '../db/tables';
import { accountOf, presentMatches } from './matches';
import { hashToken, newToken } from './tokens';

const SESSION_LIFE = 30 * DAY;
const ADMIN_SESSION_LIFE = 12 * HOUR;

export async function markUsesApp(trx: Db, id: string): Promise<void> {
  await trx.updateTable('consumers').set({ usesApp: 1 }).where('id', '=', id).where('usesApp', '=', 0).execute();
}

export async function openSession(
  trx: Db,
  mobile: string,
  now: number,
  token = newToken(),
): Promise<Omit<SignIn, 'deviceKey'>> {
  const { role, staff, ...matches } = await accountOf(trx, mobile);
  const consumerId = role === 'consumer' ? matches.consumers[0]?.id : undefined;
  if (consumerId) await markUsesApp(trx, consumerId);
  const ids = { consumerId, staffId: staff?.id, hydrantId: staff?.hydrantId };
  const expiresAt = now + (rightsOf({ role }).hasSecondFactor ? ADMIN_SESSION_LIFE : SESSION_LIFE);
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), role, mobile, ...ids, expiresAt })
    .execute();
  return { token, matches: presentMatches(matches), role };
}

/** A session is read on every call and never cached, so that a sign-out holds at once in every process. */
export function findSession({ db, now }: Context, token: string): Promise<Session | undefined> {
  const session = db
    .selectFrom('sessions')
    .leftJoin('staff', 'staff.id', 'staffId')
    .select(['tokenHash', 'sessions.role', 'sessions.mobile', 'sessions.mobile as account', 'staff.name'])
    .select(['consumerId', 'staffId', 'sessions.hydrantId', 'registerNo'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now());
  // A row holds the ids that go with its role, and a change of role or hydrant ends it.
  return session.$castTo<Session>().executeTakeFirst();
}

export async function endSession({ transact }: Context, { tokenHash }: Session): Promise<void> {
  await transact((trx) => trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute());
}

export async function endSessionsOf(trx: Db, mobile: string): Promise<void> {
  await trx.deleteFrom('sessions').where('mobile', '=', mobile).execute();
}

/** For a lost phone. Its device is no longer known, and a code that was already texted to it stops working. */
export async function signOutEverywhere({ dialect }: Context, trx: Db, mobile: string): Promise<void> {
  await dialect.lockSignIn(trx);
  await endSessionsOf(trx, mobile);
  await trx.deleteFrom('devices').where('mobile', '=', mobile).execute();
  await trx
    .updateTable('codes')
    .set({ state: 'void' })
    .where('mobile', '=', mobile)
    .where('state', '=', 'live')
    .execute();
}
