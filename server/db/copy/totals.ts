// A table's count and the sum of each of its columns, which must be the same on both sides of a copy.
import type Sqlite from 'better-sqlite3';
import { sql, type ColumnMetadata, type TableMetadata } from 'kysely';
import { Fault } from '../../refusal';
import type { Db } from '../tables';

type Totals = Record<string, string | null>;

/** A whole number for each value, which both engines work out alike, and whose sum cannot overflow. */
function term({ name, dataType }: ColumnMetadata): string {
  if (dataType.startsWith('int')) return `"${name}" % 1000000007`;
  return dataType === 'float8' ? `cast(floor("${name}" * 10000000) as bigint)` : `octet_length("${name}")`;
}

function selectTotals({ name, columns }: TableMetadata): string {
  const sums = columns.map((column) => `cast(sum(${term(column)}) as text) as "sum of ${column.name}"`);
  return `select cast(count(*) as text) as "count of rows", ${sums.join()} from "${name}"`;
}

export async function checkTotals(source: Sqlite.Database, trx: Db, table: TableMetadata): Promise<void> {
  const select = selectTotals(table);
  const original = source.prepare(select).get() as Totals;
  const [copy] = (await sql.raw<Totals>(select).execute(trx)).rows;
  for (const [total, value] of Object.entries(original)) {
    if (copy?.[total] !== value)
      throw new Fault(`The ${total} in ${table.name} is ${value}, and was ${copy?.[total]} in the copy.`);
  }
}
