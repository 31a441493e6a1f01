import { setImmediate as letOthersRun } from 'node:timers/promises';
import { limits } from '../../domain/limits';
import { linkProven, rowsOfMobile } from '../consumers/autoLink';
import { inheritHolds } from '../consumers/holds';
import type { Context, KeyedContext } from '../core/context';
import type { Write } from './progress';

const BATCH = 2000;

type Page = { id: string; link: string; rows: number }[];

async function* pagesOf({ db, dialect }: Context, mobiles: string[] | undefined): AsyncGenerator<Page> {
  const consumers = db.selectFrom('consumers').select(['id', 'link', rowsOfMobile.as('rows')]);
  if (mobiles) {
    for (let at = 0; at < mobiles.length; at += BATCH)
      yield consumers.where(dialect.isAmong('mobile', mobiles.slice(at, at + BATCH))).execute();
    return;
  }
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: Page = await consumers.where('id', '>', after).orderBy('id').limit(BATCH).execute();
    yield page;
    after = page.at(-1)?.id;
  }
}

/** Links the consumers whom the register now proves: those of these mobiles, or with none given, of any. */
export async function linkConsumers(ctx: KeyedContext, mobiles: string[] | undefined, write: Write): Promise<void> {
  // Waits out a registration that read the register before its last rows came, and cannot be seen yet itself.
  await ctx.transact((trx) => ctx.dialect.lockSignIn(trx));
  for await (const page of pagesOf(ctx, mobiles)) {
    const ids = page
      .filter(({ link, rows }) => link !== 'verified' && rows > 0 && rows <= limits.matches)
      .map(({ id }) => id);
    if (ids.length > 0) {
      await write(async (trx) => {
        await ctx.dialect.lockSignIn(trx);
        const linked = await linkProven(ctx, trx, ids);
        await inheritHolds(ctx, trx, linked);
        return { linked: linked.length };
      });
    }
    await letOthersRun();
  }
}
