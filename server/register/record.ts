// An import's one entry in the record of changes. Each of its transactions keeps that true, so an import that is cut
// short is on record too, and the next one learns from it that there may be consumers left to link.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { putOnRecord } from '../core/audit';
import type { Context } from '../core/context';
import type { Actor } from '../core/who';
import type { Db } from '../db/tables';
import { newId } from '../db/values';

/** An entry's `recordId` until everyone whom its rows prove has been linked. */
const UNFINISHED = 'unfinished';

type Counts = Record<'added' | 'changed' | 'linked', number>;
export type Write = (work: (trx: Db) => Promise<Partial<Counts>>) => Promise<void>;

export function importRecord(ctx: Context, actor: Actor) {
  const total: Counts = { added: 0, changed: 0, linked: 0 };
  let own: number | undefined;

  async function open(trx: Db): Promise<number> {
    const deed = { kind: 'register', recordId: newId(), label: '', action: 'import' } as const;
    await putOnRecord({ trx, actor, now: ctx.now() }, deed);
    const entry = trx.selectFrom('audit').select('seq').where('recordId', '=', deed.recordId);
    return (await entry.executeTakeFirstOrThrow()).seq;
  }

  /** The change log's trigger hears only of new entries, so open screens are told here. */
  async function amend(trx: Db, seq: number): Promise<void> {
    const values = { recordId: UNFINISHED, after: JSON.stringify(total) };
    await trx.updateTable('audit').set(values).where('seq', '=', seq).execute();
    await sql`insert into changes (kind, id, "hydrantId") values ('audit', ${String(seq)}, 'CITY')`.execute(trx);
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
      await amend(trx, (own ??= await open(trx)));
    });
    await sleep(Math.min(ctx.dialect.turnForOthers, (performance.now() - start) / 5));
  };

  /** Runs the linking, which is told whether another import has left it undone, and then marks it done for them all. */
  async function finish(link: (isOwed: boolean) => Promise<void>): Promise<void> {
    const entries = ctx.db.selectFrom('audit').select(['seq', 'after']).where('recordId', '=', UNFINISHED);
    const others = (await entries.execute()).filter(({ seq }) => seq !== own);
    await link(others.length > 0);
    if (own === undefined && others.length === 0) return;
    await ctx.transact(async (trx) => {
      await ctx.dialect.lockRegister(trx);
      // One that is still running, and has written more meanwhile, stays unfinished.
      for (const { seq, after } of [...others, { seq: own ?? 0, after: JSON.stringify(total) }]) {
        const entry = trx.updateTable('audit').where('seq', '=', seq).where('after', '=', after);
        await entry.set({ recordId: newId() }).execute();
      }
    });
  }
  return { total, write, finish };
}
