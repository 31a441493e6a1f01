// Keys let a program call the API under its own name. Only a key's hash is stored.
import type { Key, KeyInput } from '../../domain/schemas/keys';
import { hashToken, newToken } from '../auth/tokens';
import type { Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import { claimKey, writeOnce, type Attempt } from '../core/writes/idempotency';
import type { Reader } from '../db/tables';
import { isoTime } from '../db/values';
import { notFound, Refusal } from '../refusal';

export async function listKeys(db: Reader): Promise<Key[]> {
  const keys = await db.selectFrom('apiKeys').select(['id', 'name', 'role', 'createdAt']).orderBy('name').execute();
  return keys.map((key) => ({ ...key, createdAt: isoTime(key.createdAt) }));
}

export async function keyNamed(db: Reader, name: string): Promise<Key | undefined> {
  return (await listKeys(db)).find((key) => key.name.toLowerCase() === name.toLowerCase());
}

/** Only the try that makes the key is given its token. */
export function addKey(ctx: Context, actor: Actor, { name, role }: KeyInput, attempt: Attempt) {
  let token: string | undefined;
  return writeOnce<Key>(ctx, attempt, {
    async write(trx, id) {
      await ctx.dialect.lockSignIn(trx);
      if (await keyNamed(trx, name))
        throw new Refusal('already_exists', (say) => say.staff.people.keyNameTaken, { field: 'name' });
      // With a prefix, it cannot be mistaken for a command's option, and is easy to spot where it has leaked.
      token = `tanker_${newToken()}`;
      const now = ctx.now();
      await trx
        .insertInto('apiKeys')
        .values({ id, name, role, tokenHash: hashToken(token), createdAt: now })
        .execute();
      await writeAudit({ trx, actor, now }, { kind: 'key', recordId: id, label: name, after: { role } });
    },
    async read(id) {
      const key = (await listKeys(ctx.db)).find((one) => one.id === id);
      if (!key) throw notFound('key');
      return { ...key, token };
    },
    describe: (key) => key.name,
  });
}

export function removeKey(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.transact(async (trx) => {
    const wasRemoved = await claimKey(ctx, trx, { key: ['key', 'delete', id], content: {} }, id);
    const key = await trx.deleteFrom('apiKeys').where('id', '=', id).returning(['name', 'role']).executeTakeFirst();
    if (!key && !wasRemoved) throw notFound('key');
    if (key)
      await writeAudit(
        { trx, actor, now: ctx.now() },
        { kind: 'key', recordId: id, label: key.name, before: { role: key.role } },
      );
  });
}
