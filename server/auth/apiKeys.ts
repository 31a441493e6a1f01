import type { Caller } from '../core/access/actors';
import type { Context } from '../core/context';
import { hashToken } from './tokens';

/** A key is read on every call and never cached, so that its removal holds at once in every process. */
export async function findKey({ db }: Context, token: string): Promise<Caller | undefined> {
  const key = await db.selectFrom('apiKeys').selectAll().where('tokenHash', '=', hashToken(token)).executeTakeFirst();
  return key && ({ role: key.role, name: key.name, keyId: key.id, account: key.id } as Caller);
}
