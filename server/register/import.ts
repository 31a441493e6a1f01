import type { Actor } from '../core/access/actors';
import type { KeyedContext } from '../core/context';
import { readDetails } from '../core/loadedCity/city';
import type { Importer } from '../sheets/importer';
import { columnsFor, type Field } from './columns';
import { linkConsumers } from './link';
import { importProgress } from './progress';
import { notClass, rowReader } from './rows';
import { comparer, writeRows } from './save';

/** With more mobiles than this, to look at every consumer is a small part of an import, and holds nothing in memory. */
const MOST_MOBILES = 50_000;

export function registerImport(ctx: KeyedContext, actor: Actor): Importer<Field> {
  const { dialect } = ctx;
  const { total, write, finish } = importProgress(ctx, actor);
  const compare = comparer(dialect);
  /** Those that the file's rows have or had. A mobile that loses one row may now prove another. */
  const mobiles = new Set<string>();

  return {
    columns: columnsFor(ctx.city),
    memory: { database: ctx, scope: 'register' },
    read: rowReader(ctx.city),
    inBatch(dryRun, work) {
      if (dryRun) return work(async (rows) => (await compare(ctx.db, rows)).outcomes);
      return write(async (trx) => {
        await dialect.lockRegister(trx);
        // A class may have been removed since the file was read, but cannot be while that lock is held.
        const classes = (await readDetails(trx))?.classes ?? [];
        const counts = { added: 0, changed: 0 };
        await work(async (rows) => {
          const compared = await compare(trx, rows);
          rows.forEach((row, at) => {
            if (row.class && !classes.some(({ code }) => code === row.class))
              compared.outcomes[at] = notClass(row.class, classes);
          });
          await writeRows(dialect, trx, rows, compared);
          for (const { mobile } of [...rows, ...compared.stored.values()])
            if (mobile && mobiles.size <= MOST_MOBILES) mobiles.add(mobile);
          for (const outcome of compared.outcomes) if (outcome === 'added' || outcome === 'changed') counts[outcome]++;
          return compared.outcomes;
        });
        return counts;
      });
    },
    async finish() {
      if (total.added > 0) await ctx.transact((trx) => dialect.analyze(trx, 'register'));
      await finish((isOwed) =>
        linkConsumers(ctx, isOwed || mobiles.size > MOST_MOBILES ? undefined : [...mobiles], write),
      );
      return total.linked > 0 ? (say) => say.imports.register.linked(total.linked) : undefined;
    },
  };
}
