import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startWorld } from '../support/world';

const add = (trx, number, name = 'Name') => trx.insertInto('register').values({ number, name }).execute();
const outcomesOf = async (writes) => (await Promise.allSettled(writes)).map(({ status }) => status);

test('of writes that share a commit, one that fails is undone alone', async () => {
  const { ctx, rows } = await startWorld();
  const outcomes = await outcomesOf([
    ctx.transact((trx) => add(trx, '1')),
    ctx.transact((trx) => add(trx, '2').then(() => add(trx, '1'))),
    ctx.transact((trx) => add(trx, '3')),
  ]);
  expect(outcomes).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect((await rows('register')).map(({ number }) => number)).toEqual(['1', '3']);
});

test('when the disk fills in a shared commit, each write is saved only if it was told so', async () => {
  const { ctx, rows } = await startWorld();
  await sql`pragma max_page_count = 1`.execute(ctx.db);
  const names = ['Small', 'x'.repeat(4_000_000), 'Small'];
  const outcomes = await outcomesOf(names.map((name, index) => ctx.transact((trx) => add(trx, `${index}`, name))));
  const told = outcomes.flatMap((outcome, index) => (outcome === 'fulfilled' ? `${index}` : []));
  expect(outcomes[1]).toBe('rejected');
  expect((await rows('register')).map(({ number }) => number)).toEqual(told);
});
