import { createHash } from 'node:crypto';
import type { Db } from '../../db/tables';
import { newId } from '../../db/values';
import { Refusal } from '../../refusal';
import type { Phrase, Words } from '../../words';
import type { Context } from '../context';

/** One try at a write, which its sender may repeat. */
export interface Attempt {
  /** Who sent which key to which call. Absent where no key was sent. */
  key?: unknown[];
  content: object;
}

/** For a write that the service makes by itself, which nobody repeats. */
export const noKey: Attempt = { content: {} };

interface Write<T> {
  /** The record's id, where the write adds to one that exists. */
  id?: string;
  write(trx: Db, id: string): Promise<unknown>;
  read(id: string): Promise<T>;
  /** The saved record in a few words, for a sender who now says something else. */
  describe(record: T, say: Words): string;
}

const hash = (value: unknown): string => createHash('sha256').update(JSON.stringify(value)).digest('base64url');

/** Takes the key for this record. If an earlier try took it, answers with that try's record instead. */
export async function claimKey(ctx: Pick<Context, 'now'>, trx: Db, { key, content }: Attempt, recordId: string) {
  if (!key) return undefined;
  const row = { id: hash(key), digest: hash({ ...content, version: undefined }), recordId, createdAt: ctx.now() };
  // A rival try with the same key waits here until the first has ended.
  const insert = trx.insertInto('writeKeys').values(row);
  if (
    await insert
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst()
  )
    return undefined;
  const earlier = await trx.selectFrom('writeKeys').selectAll().where('id', '=', row.id).executeTakeFirstOrThrow();
  return { id: earlier.recordId, isSame: earlier.digest === row.digest };
}

export function savedDifferently(savedId: string, saved: Phrase): Refusal {
  return new Refusal('changed', (say) => say.write.savedEarlier(saved(say)), {
    savedId,
  });
}

/** Makes a write once for each key. A repeat answers with the record, and one with other content is refused. */
export async function writeOnce<T extends { id: string }>(
  ctx: Context,
  attempt: Attempt,
  { id = newId(), write, read, describe }: Write<T>,
): Promise<{ record: T; isNew: boolean }> {
  const earlier = await ctx.transact(async (trx) => {
    const claimed = await claimKey(ctx, trx, attempt, id);
    if (!claimed) await write(trx, id);
    return claimed;
  });
  const record = await read(earlier?.id ?? id);
  if (earlier && !earlier.isSame) throw savedDifferently(record.id, (say) => describe(record, say));
  return { record, isNew: !earlier };
}
