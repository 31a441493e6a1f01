// Makes both drivers prepare each statement once and hand back rows as arrays, which they do much faster than objects.
// Values are always parameters, so the service has only so many statements, and each can be kept for good.
import type Sqlite from 'better-sqlite3';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import pg from 'pg';
import { kept } from './kept';

type ToRow = (values: unknown[]) => object;

function rowMaker(columns: { name: string }[]): ToRow {
  const names = columns.map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null as unknown]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index] as string] = values[index];
    return row;
  };
}

export function preparingSqlite(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string): SqliteStatement {
    const statement = database.prepare<unknown[], unknown[]>(text);
    if (!statement.reader) return statement;
    const toRow = rowMaker(statement.raw().columns());
    return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) } as SqliteStatement;
  }
  return { prepare: (text) => kept(statements, text, () => prepare(text)), close: () => database.close() };
}

const namedStatements = new Map<string, { name: string; toRow?: ToRow }>();

export class PreparingClient extends pg.Client {
  /** Kysely calls only this one of the overloads. */
  override query(...[text, values]: unknown[]): never {
    return this.run(text as string, values as unknown[]) as never;
  }

  private async run(text: string, values: unknown[]) {
    if (values.length === 0) return super.query(text);
    const statement = kept(namedStatements, text, () => ({ name: `tanker${namedStatements.size}` }));
    const { command, rowCount, rows, fields } = await super.query({
      name: statement.name,
      text,
      values,
      rowMode: 'array',
    });
    return { command, rowCount, rows: rows.map((statement.toRow ??= rowMaker(fields))) };
  }
}
