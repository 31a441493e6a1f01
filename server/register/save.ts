import { sql } from 'kysely';
import type { Dialect } from '../db/dialect';
import type { Db, Reader, Tables } from '../db/tables';
import type { Outcome, Values } from '../sheets/importer';
import type { Field } from './columns';

type Row = Values<Field>;

export interface Compared {
  outcomes: Outcome[];
  /** What the register had, by number. */
  stored: Map<unknown, Tables['register']>;
}

/** The lengths of the stored numbers that start with a zero. */
async function paddedLengths(db: Reader): Promise<number[]> {
  const padded = db.selectFrom('register').where('number', '>=', '0').where('number', '<', '1');
  const found = await padded
    .select(sql<number>`length(number)`.as('length'))
    .distinct()
    .execute();
  return found.map(({ length }) => length);
}

/** Compares one import's rows with the register. */
export function comparer(dialect: Dialect): (db: Reader, rows: Row[]) => Promise<Compared> {
  let lengths: number[] | undefined;
  const withZeros = (number: string): string[] =>
    (lengths ?? []).filter((length) => length > number.length).map((length) => number.padStart(length, '0'));

  return async (db, rows) => {
    async function find(numbers: string[]) {
      const select = db.selectFrom('register').selectAll().where(dialect.isAmong('number', numbers));
      return new Map((numbers.length > 0 ? await select.execute() : []).map((row) => [row.number, row]));
    }
    const numbers = rows.map(({ number }) => number as string);
    const stored = await find(numbers);
    const unknown = numbers.filter((number) => !stored.has(number));
    if (unknown.length > 0) lengths ??= await paddedLengths(db);
    const padded = await find(unknown.flatMap(withZeros));

    const outcomes = rows.map((row): Outcome => {
      const before = stored.get(row.number as string);
      if (before)
        return (Object.keys(row) as Field[]).every((key) => row[key] === before[key]) ? 'unchanged' : 'changed';
      const twin = withZeros(row.number as string).find((number) => padded.get(number)?.name === row.name);
      return twin ? (say) => say.imports.register.lostZeros(twin) : 'added';
    });
    return { outcomes, stored };
  };
}

/** Writes the rows that differ. The caller has held the register's lock since they were compared. */
export async function writeRows(dialect: Dialect, trx: Db, rows: Row[], { outcomes, stored }: Compared): Promise<void> {
  const valueOf = (row: Row, key: Field) => (key in row ? row[key] : stored.get(row.number)?.[key]);
  async function upsert(some: Row[], keys: Field[]): Promise<void> {
    if (some.length === 0) return;
    const values = some.map((row) => keys.map((key) => valueOf(row, key) ?? null));
    const changes = keys.filter((key) => key !== 'number').map((key) => [key, sql.ref(`excluded.${key}`)]);
    await trx
      .insertInto('register')
      .columns(keys)
      .expression(dialect.selectRows(keys, values))
      .onConflict((same) => same.column('number').doUpdateSet(Object.fromEntries(changes)))
      .execute();
  }
  const differing = rows.filter((_, at) => outcomes[at] === 'added' || outcomes[at] === 'changed');
  const keys = [...new Set(differing.flatMap(Object.keys))] as Field[];
  // To set a mobile rewrites a page of its index, even where it stays the same.
  const keepsMobile = (row: Row): boolean => valueOf(row, 'mobile') === stored.get(row.number)?.mobile;
  await upsert(
    differing.filter(keepsMobile),
    keys.filter((key) => key !== 'mobile'),
  );
  await upsert(
    differing.filter((row) => !keepsMobile(row)),
    keys,
  );
}
