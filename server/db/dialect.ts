// What the two engines do differently. postgres.ts and sqlite.ts are the only files that know which one is in use.
import type { Expression, Kysely, RawBuilder, SqlBool } from 'kysely';
import type { Db, Reader } from './tables';

export type Transact = <T>(work: (trx: Db) => Promise<T>) => Promise<T>;

export interface Dialect {
  /** For upgrades alone. */
  name: 'sqlite' | 'postgres';
  /** Ends a migration that rebuilt a table, which SQLite can do only with its foreign keys off. */
  checkReferences(db: Kysely<unknown>): Promise<void>;
  /** A column type: an integer key that counts up and is never reused. */
  sequenceKey: Expression<unknown>;
  /** Makes a table's next sequence key this much higher. */
  skipKeys(table: string, count: number): RawBuilder<unknown>;
  /** Ends a select whose rows the transaction goes on to change. */
  lockRows: Expression<unknown>;
  /** As `lockRows`, and also waits for and holds off inserts that refer to the rows. */
  lockRowsAndReferences: Expression<unknown>;
  /** As `lockRows`, passing over rows that another process holds. */
  lockFreeRows: Expression<unknown>;
  /** Gives the transaction sole use of codes, sessions and the staff list, whose limits span many rows. */
  lockSignIn(trx: Db): Promise<unknown>;
  /** Gives the transaction sole use of the city's tables. */
  lockCity(trx: Db): Promise<unknown>;
  /** Makes the transaction the only one that writes the billing register. */
  lockRegister(trx: Db): Promise<unknown>;
  /** The milliseconds between two transactions in which a writer that is waiting is sure to get its turn. */
  turnForOthers: number;
  /** `column in (…)` as one statement, however many values there are, so that it is prepared once. */
  isAmong(column: string, values: readonly (string | number)[]): RawBuilder<SqlBool>;
  /** `column in (select)`, for a select that finds few rows. PostgreSQL might otherwise try every row against each. */
  isAmongFew(column: string, select: Expression<unknown>): RawBuilder<SqlBool>;
  /** A select of these rows of text, as one statement however many there are. */
  selectRows(columns: readonly string[], rows: (string | null)[][]): RawBuilder<unknown>;
  /** Tells the planner that a table has grown a great deal. */
  analyze(trx: Db, table: string): Promise<unknown>;
  /** The statements that make `statement` run after each such change to a row. */
  trigger(name: string, event: string, table: string, statement: string): string[];
  changeLog: {
    /** Makes the `changes` table, with these columns after `position`. */
    create(columns: string): string[];
    /** Every change below this position has been committed, or never will be. */
    horizon: RawBuilder<number>;
    /** No change at or above this position has been committed. Such rows come from another cluster's dump. */
    end: RawBuilder<number>;
    /** Where the log starts again after a restore: past any cursor that was given out since the backup. */
    restart(now: number): RawBuilder<number>;
  };
  /** The mark that `tanker backup` leaves in its copy. It is in no table, so a copy of any release can carry it. */
  backupMark: {
    /** When the copy was made, to the minute. Undefined where this is no such copy. */
    read(db: Reader): Promise<number | undefined>;
    write(db: Db, takenAt: number | undefined): Promise<unknown>;
  };
  /** Rewrites the file without its unused space, where deleted rows may still be readable. Not in a transaction. */
  rewrite(db: Db): Promise<unknown>;
  /** Empties the write-ahead log, which holds pages as they were before a deletion. Not in a transaction. */
  emptyLog(db: Db): Promise<unknown>;
  isReadOnly: RawBuilder<SqlBool>;
  isMissingTable(error: unknown): boolean;
  /** The database is down, restarting, too busy or unwritable; the same call may work later. */
  isOutage(error: unknown): boolean;
  /** Its disk is full or it is read-only, so reads may work while every write fails. */
  isUnwritable(error: unknown): boolean;
}

export interface Engine {
  reader: Db;
  writer: Db;
  /** Resolves once the work is committed. */
  transact: Transact;
  dialect: Dialect;
  /** Whether a transaction that failed so has not begun, and should be tried again in a moment. */
  mustWait(error: unknown): boolean;
}

export interface ConnectOptions {
  /** A SQLite file is made only where this is set, so a mistyped path is reported and leaves nothing behind. */
  create?: boolean;
  /** For migrations and backups, which may take minutes and have nobody else to serve. */
  isPatient?: boolean;
  isMigrating?: boolean;
  /** Leaves a backup as one plain file, where connecting would otherwise rewrite its header for WAL. */
  keepsJournalMode?: boolean;
  /** For a command whose transactions each change much of a large index. */
  isImporting?: boolean;
}

export const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code);
