import { setTimeout as sleep } from 'node:timers/promises';
import { limits } from '../../domain/limits';
import { linkProven, rowsOfMobile } from '../consumers/proof';
import type { Context } from '../core/context';
import type { Db } from '../db/tables';

const BATCH = 2000;
/** Longer than a writer waits between its tries at SQLite's lock, in milliseconds. */
const PAUSE = 50;

/** Links every consumer whom the register now proves. `write` runs each step in a transaction. */
export async function linkConsumers(ctx: Context, write: (link: (trx: Db) => Promise<number>) => Promise<void>) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { id: string; link: string; rows: number }[] = await ctx.db
      .selectFrom('consumers')
      .select(['id', 'link', rowsOfMobile.as('rows')])
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    const ids = page
      .filter(({ link, rows }) => link !== 'verified' && rows > 0 && rows <= limits.matches)
      .map(({ id }) => id);
    if (ids.length > 0) {
      await write(async (trx) => {
        await ctx.dialect.lockSignIn(trx);
        return linkProven(ctx, trx, ids);
      });
    }
    await sleep(ids.length > 0 ? PAUSE : 0);
    after = page.at(-1)?.id;
  }
}
