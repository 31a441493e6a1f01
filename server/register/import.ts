import { sql } from 'kysely';
import { putOnRecord } from '../core/audit';
import type { Context } from '../core/context';
import type { Actor } from '../core/who';
import type { Db } from '../db/tables';
import { newId } from '../db/values';
import type { Importer, Outcome, Values } from '../sheets/importer';
import { linkConsumers } from './link';
import { columns, rowReader, type Field } from './rows';

type Row = Values<Field>;

/** The lengths of the stored numbers that start with a zero. */
async function paddedLengths({ db }: Context): Promise<number[]> {
  const padded = db.selectFrom('register').where('number', '>=', '0').where('number', '<', '1');
  const found = await padded
    .select(sql<number>`length(number)`.as('length'))
    .distinct()
    .execute();
  return found.map(({ length }) => length);
}

async function compare({ db, dialect }: Context, rows: Row[], lengths: number[]): Promise<Outcome[]> {
  async function find(numbers: string[]) {
    const found = await db.selectFrom('register').selectAll().where(dialect.isAmong('number', numbers)).execute();
    return new Map(found.map((row) => [row.number, row]));
  }
  const withZeros = (number: string): string[] =>
    lengths.filter((length) => length > number.length).map((length) => number.padStart(length, '0'));
  const numbers = rows.map(({ number }) => number as string);
  const stored = await find(numbers);
  const padded = await find(numbers.filter((number) => !stored.has(number)).flatMap(withZeros));

  return rows.map((row) => {
    const before = stored.get(row.number as string);
    if (before) return (Object.keys(row) as Field[]).every((key) => row[key] === before[key]) ? 'unchanged' : 'changed';
    const twin = withZeros(row.number as string).find((number) => padded.get(number)?.name === row.name);
    return twin ? (say) => say.imports.register.lostZeros(twin) : 'added';
  });
}

function upsert({ dialect }: Context, trx: Db, rows: Row[]) {
  const keys = Object.keys(rows[0] as Row) as Field[];
  const values = rows.map((row) => keys.map((key) => row[key] ?? null));
  const changeable = keys.filter((key) => key !== 'number');
  return trx
    .insertInto('register')
    .columns(keys)
    .expression(dialect.selectRows(keys, values))
    .onConflict((same) =>
      same.column('number').doUpdateSet(Object.fromEntries(changeable.map((key) => [key, sql.ref(`excluded.${key}`)]))),
    )
    .execute();
}

/** The change log's trigger hears only of new entries, so open screens are told here. */
async function amendRecord(trx: Db, recordId: string, after: object): Promise<void> {
  await trx
    .updateTable('audit')
    .set({ after: JSON.stringify(after) })
    .where('recordId', '=', recordId)
    .execute();
  await sql`insert into changes (kind, id, "hydrantId")
    select 'audit', cast(seq as text), 'CITY' from audit where "recordId" = ${recordId}`.execute(trx);
}

export function registerImport(ctx: Context, actor: Actor): Importer<Field> {
  const recordId = newId();
  let total = { added: 0, changed: 0, linked: 0 };
  let lengths: Promise<number[]> | undefined;

  /** The import's one entry is kept true by each of its transactions, so one that is cut short is on record too. */
  async function write(work: (trx: Db) => Promise<Partial<typeof total>>): Promise<void> {
    total = await ctx.transact(async (trx) => {
      const { added = 0, changed = 0, linked = 0 } = await work(trx);
      if (added + changed + linked === 0) return total;
      const after = { added: total.added + added, changed: total.changed + changed, linked: total.linked + linked };
      const deed = { kind: 'register', recordId, label: '', action: 'import', after } as const;
      if (total.added + total.changed + total.linked === 0) await putOnRecord({ trx, actor, now: ctx.now() }, deed);
      else await amendRecord(trx, recordId, after);
      return after;
    });
  }

  return {
    columns,
    key: 'number',
    read: rowReader(ctx.city.country),
    async save(rows, dryRun) {
      const outcomes = await compare(ctx, rows, await (lengths ??= paddedLengths(ctx)));
      const differing = rows.filter((_, index) => outcomes[index] === 'added' || outcomes[index] === 'changed');
      if (dryRun || differing.length === 0) return outcomes;
      const added = outcomes.filter((outcome) => outcome === 'added').length;
      await write(async (trx) => {
        await upsert(ctx, trx, differing);
        return { added, changed: differing.length - added };
      });
      return outcomes;
    },
    // Also where no row changed: an import that was cut short may have written them all and linked nobody.
    async finish() {
      if (total.added > 0) await ctx.transact((trx) => ctx.dialect.analyze(trx, 'register'));
      await linkConsumers(ctx, (link) => write(async (trx) => ({ linked: await link(trx) })));
      return total.linked > 0 ? (say) => say.imports.register.linked(total.linked) : undefined;
    },
  };
}
