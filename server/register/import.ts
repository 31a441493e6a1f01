import type { Context } from '../core/context';
import type { Actor } from '../core/who';
import type { Importer } from '../sheets/importer';
import { linkConsumers } from './link';
import { importRecord } from './record';
import { columns, rowReader, type Field } from './rows';
import { comparer, writeRows } from './save';

/** With more mobiles than this, to look at every consumer is a small part of an import, and holds nothing in memory. */
const MOST_MOBILES = 50_000;

export function registerImport(ctx: Context, actor: Actor): Importer<Field> {
  const { dialect } = ctx;
  const { total, write, finish } = importRecord(ctx, actor);
  const compare = comparer(dialect);
  /** Those that the file's rows have or had. A mobile that loses one row may now prove another. */
  const mobiles = new Set<string>();
  const note = (mobile?: string | null): unknown => mobile && mobiles.size <= MOST_MOBILES && mobiles.add(mobile);

  return {
    columns,
    key: 'number',
    read: rowReader(ctx.city.country),
    inBatch(dryRun, work) {
      if (dryRun) return work(async (rows) => (await compare(ctx.db, rows)).map(({ outcome }) => outcome));
      return write(async (trx) => {
        await dialect.lockRegister(trx);
        const counts = { added: 0, changed: 0 };
        await work(async (rows) => {
          const compared = await compare(trx, rows);
          await writeRows(dialect, trx, compared);
          for (const { row, before, outcome } of compared) {
            if (outcome === 'added' || outcome === 'changed') counts[outcome]++;
            note(row.mobile);
            note(before?.mobile);
          }
          return compared.map(({ outcome }) => outcome);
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
