import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteStatement,
} from 'kysely';
import { closeSync, existsSync, openSync } from 'node:fs';
import { MINUTE } from '../../domain/time';
import { Fault } from '../refusal';
import { codeOf, type ConnectOptions, type Dialect, type Engine } from './dialect';
import { groupCommit } from './groupCommit';
import { forKysely } from './sqliteStatement';
import type { Tables } from './tables';

/** The whole process stands still while SQLite waits for a lock, so it waits briefly and the transaction tries again. */
const BUSY_MILLISECONDS = 10;

const isBusy = (error: unknown): boolean => codeOf(error).startsWith('SQLITE_BUSY');
const isUnwritable = (error: unknown): boolean => /^SQLITE_(FULL|IOERR|READONLY)/.test(codeOf(error));
const nextPosition = sql<number>`(select coalesce(max(position), 0) + 1 from changes)`;

// A transaction holds the whole file, so no finer lock is needed, and changes commit in order.
const dialect: Dialect = {
  name: 'sqlite',
  async checkReferences(db) {
    const [broken] = (await sql<{ table: string }>`select * from pragma_foreign_key_check limit 1`.execute(db)).rows;
    if (broken) throw new Error(`a row of ${broken.table} refers to one that is not there`);
  },
  sequenceKey: sql`integer primary key autoincrement`,
  skipKeys: (table, count) =>
    sql`insert or replace into sqlite_sequence (rowid, name, seq)
      select max(rowid), ${table}, cast(coalesce(max(seq), 0) + ${count} as integer)
      from sqlite_sequence where name = ${table}`,
  lockRows: sql``,
  lockRowsAndReferences: sql``,
  lockFreeRows: sql``,
  lockSignIn: async () => {},
  lockCity: async () => {},
  lockRegister: async () => {},
  turnForOthers: 50,
  isAmong: (column, values) => sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`,
  isAmongFew: (column, select) => sql`${sql.ref(column)} in ${select}`,
  // Without a `where`, SQLite would take the `on` of an `on conflict` for a join's.
  selectRows: (columns, rows) =>
    sql`select ${sql.join(columns.map((_, index) => sql`value ->> ${sql.lit(index)}`))}
      from json_each(${JSON.stringify(rows)}) where true`,
  analyze: async () => {},
  trigger: (name, event, table, statement) => [
    `create trigger ${name} after ${event} on "${table}" begin ${statement}; end`,
  ],
  changeLog: {
    create: (columns) => [`create table changes (position integer primary key, ${columns})`],
    horizon: nextPosition,
    end: nextPosition,
    restart: (now) => sql`${now}`,
  },
  backupMark: {
    async read(db) {
      const mark = db.selectNoFrom(sql<number>`(select user_version from pragma_user_version)`.as('minutes'));
      return (await mark.executeTakeFirstOrThrow()).minutes * MINUTE || undefined;
    },
    // A number in the file's header that SQLite leaves to the application. It has 32 bits, so it holds minutes.
    write: (db, takenAt = 0) => sql`pragma user_version = ${sql.lit(Math.floor(takenAt / MINUTE))}`.execute(db),
  },
  rewrite: (db) => sql`vacuum`.execute(db),
  // While another process is reading, as for a backup, this does what it can and reports no error.
  emptyLog: (db) => sql`pragma wal_checkpoint(truncate)`.execute(db),
  isReadOnly: sql`0`,
  isMissingTable: (error) => error instanceof Error && error.message.startsWith('no such table'),
  isUnwritable,
  isOutage: (error) => isBusy(error) || isUnwritable(error),
};

export function connectSqlite(file: string, options: ConnectOptions): Engine {
  const { create, isPatient, isMigrating, isImporting, keepsJournalMode } = options;
  if (!existsSync(file)) {
    if (!create)
      throw new Fault(`There is no database at ${file}. Check DATABASE_URL, or load a city: tanker load FILE`);
    closeSync(openSync(file, 'a', 0o600));
  }
  const connection = new Sqlite(file, { timeout: MINUTE });
  if (!keepsJournalMode) connection.pragma('journal_mode = WAL');
  connection.pragma('secure_delete = ON');
  connection.pragma('synchronous = FULL');
  connection.pragma(`foreign_keys = ${isMigrating ? 'OFF' : 'ON'}`);
  if (!isPatient) connection.pragma(`busy_timeout = ${BUSY_MILLISECONDS}`);
  // In kilobytes. An import's holds the index of a million mobiles, so that a transaction writes each of its pages once.
  connection.pragma(`cache_size = -${isImporting ? 44_000 : 8000}`);

  // Values are always parameters, so the service has only so many statements, and each is kept for good.
  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string): SqliteStatement {
    if (!statements.has(text)) statements.set(text, forKysely(connection.prepare(text)));
    return statements.get(text) as SqliteStatement;
  }
  const database = { prepare, close: () => connection.close() };

  class Driver extends SqliteDriver {
    private lastInLine = Promise.resolve();
    private letNextIn = (): void => {};

    /** Callers wait in line here. Kysely's own lock wakes all who wait at each release, which in a rush takes seconds. */
    override async acquireConnection(): Promise<DatabaseConnection> {
      const turn = this.lastInLine;
      let release = (): void => {};
      this.lastInLine = new Promise((resolve) => (release = resolve));
      await turn;
      this.letNextIn = release;
      return super.acquireConnection();
    }

    override async releaseConnection(): Promise<void> {
      await super.releaseConnection();
      this.letNextIn();
    }

    /** A plain `begin` fails midway, where it should wait, when another process writes first. */
    override async beginTransaction(held: DatabaseConnection): Promise<void> {
      await held.executeQuery(CompiledQuery.raw('begin immediate'));
    }

    /** On a full disk SQLite has rolled back already, and to ask again would hide that error behind another. */
    override async rollbackTransaction(held: DatabaseConnection): Promise<void> {
      if (connection.inTransaction) await super.rollbackTransaction(held);
    }
  }

  class KyselyDialect extends SqliteDialect {
    override createDriver = () => new Driver({ database });
  }

  const db = new Kysely<Tables>({ dialect: new KyselyDialect({ database }) });
  const transact = groupCommit(db, () => connection.inTransaction);
  return { reader: db, writer: db, transact, dialect, mustWait: isBusy };
}
