// A code works once, and the answer to it can be lost. So where a sign-in carries a `retryKey`, its token and its
// device's key are made from that key and the code, and a repeat can be given them again with nothing more stored.
import { createHmac } from 'node:crypto';
import type { SignIn, VerifyInput } from '../../domain/schemas/account';
import type { Db } from '../db/tables';
import { UNKNOWN_DEVICE, type Asker } from './devices';
import { accountOf, presentMatches } from './matches';
import { hashToken, newToken } from './tokens';

export type NewKeys = Pick<SignIn, 'token' | 'deviceKey'>;

export function keysFor(secret: string, mobile: string, { code, retryKey }: VerifyInput): NewKeys {
  const make = (use: string): string =>
    retryKey === undefined
      ? newToken()
      : createHmac('sha256', secret).update(`${use} ${mobile} ${code} ${retryKey}`).digest('base64url');
  return { token: make('token'), deviceKey: make('deviceKey') };
}

/** The answer that an earlier try got, if it opened a session that has not been ended. */
export async function earlierSignIn(
  trx: Db,
  { mobile, device }: Asker,
  keys: NewKeys,
  sentDeviceKey: string | undefined,
): Promise<SignIn | undefined> {
  const session = await trx
    .selectFrom('sessions')
    .select('role')
    .where('tokenHash', '=', hashToken(keys.token))
    .executeTakeFirst();
  if (!session) return undefined;
  const deviceKey = sentDeviceKey && device !== UNKNOWN_DEVICE ? sentDeviceKey : keys.deviceKey;
  return { token: keys.token, deviceKey, role: session.role, matches: presentMatches(await accountOf(trx, mobile)) };
}
