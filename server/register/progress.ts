// What an import leaves behind as it goes, so that one which is cut short is on record, and the next can finish its work.
import { setTimeout as sleep } from 'node:timers/promises';
import { WHOLE_CITY, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { writeAudit } from '../core/writes/audit';
import type { Db } from '../db/tables';
import { newId } from '../db/values';

type Counts = Record<'added' | 'changed' | 'linked', number>;
export type Write = (work: (trx: Db) => Promise<Partial<Counts>>) => Promise<void>;

export function importProgress(ctx: Context, actor: Actor) {
  const total: Counts = { added: 0, changed: 0, linked: 0 };
  const progress = { id: newId(), writes: 0 };
  let entrySeq: number | undefined;

  /** The import has one entry in the record of changes, which holds its counts so far. */
  async function recordTotal(trx: Db): Promise<void> {
    if (entrySeq === undefined) {
      const entry = { kind: 'register', recordId: progress.id, label: '', action: 'import', after: total } as const;
      entrySeq = (await writeAudit({ trx, actor, now: ctx.now() }, entry)).seq;
      return;
    }
    await trx
      .updateTable('audit')
      .set({ after: JSON.stringify(total) })
      .where('seq', '=', entrySeq)
      .execute();
    // The change log's trigger hears only of new entries, so open screens are told here.
    await trx
      .insertInto('changes')
      .values({ kind: 'audit', id: String(entrySeq), hydrantId: WHOLE_CITY })
      .execute();
  }

  async function markUnfinished(trx: Db): Promise<void> {
    progress.writes += 1;
    await trx
      .insertInto('unfinishedImports')
      .values(progress)
      .onConflict((same) => same.column('id').doUpdateSet({ writes: progress.writes }))
      .execute();
  }

  /** Runs a transaction and records what it did. Other writers then get a turn, in proportion to their wait. */
  const write: Write = async (work) => {
    const start = performance.now();
    await ctx.transact(async (trx) => {
      const { added = 0, changed = 0, linked = 0 } = await work(trx);
      if (added + changed + linked === 0) return;
      total.added += added;
      total.changed += changed;
      total.linked += linked;
      await recordTotal(trx);
      await markUnfinished(trx);
    });
    await sleep(Math.min(ctx.dialect.turnForOthers, (performance.now() - start) / 5));
  };

  /** Runs the linking, which is told whether another import has left it undone, and then marks it done for them all. */
  async function finish(link: (isOwed: boolean) => Promise<void>): Promise<void> {
    const others = await ctx.db.selectFrom('unfinishedImports').selectAll().where('id', '!=', progress.id).execute();
    await link(others.length > 0);
    if (progress.writes === 0 && others.length === 0) return;
    await ctx.transact(async (trx) => {
      await ctx.dialect.lockRegister(trx);
      // One that is still running, and has written more meanwhile, stays unfinished.
      for (const linked of [...others, progress])
        await trx
          .deleteFrom('unfinishedImports')
          .where((eb) => eb.and(linked))
          .execute();
    });
  }
  return { total, write, finish };
}
