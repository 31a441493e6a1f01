import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ConnectOptions, Dialect, Engine, Transact } from './dialect';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import type { Reader } from './tables';

/** With the pause between them, about five seconds' worth. */
const TRIES = 100;
const PAUSE = 40;

export interface Database {
  db: Reader;
  /** Every write is made in here. Use only the handle given, and make no network call. */
  transact: Transact;
  dialect: Dialect;
  /** Set when a write finds the disk full or the database read-only, and cleared by the health check. */
  trouble: { isUnwritable: boolean };
  /** The two writes that cannot be made in a transaction. See `Dialect`. */
  rewrite(): Promise<unknown>;
  emptyLog(): Promise<unknown>;
  close(): Promise<unknown>;
}

export const isPostgresUrl = (url: string): boolean => /^postgres(ql)?:\/\//i.test(url);

export function connectEngine(url: string, options: ConnectOptions): Engine {
  return isPostgresUrl(url) ? connectPostgres(url, options) : connectSqlite(resolve(url), options);
}

export function connect(url: string, options: ConnectOptions = {}): Database {
  const { reader, writer, transact, dialect, mustWait } = connectEngine(url, options);
  const trouble = { isUnwritable: false };

  async function write<T>(work: () => Promise<T>): Promise<T> {
    for (let tries = 1; ; tries++) {
      try {
        return await work();
      } catch (error) {
        trouble.isUnwritable ||= dialect.isUnwritable(error);
        if (!mustWait(error) || tries === TRIES) throw error;
        await sleep(PAUSE);
      }
    }
  }

  return {
    db: reader,
    transact: (work) => write(() => transact(work)),
    dialect,
    trouble,
    rewrite: () => write(() => dialect.rewrite(writer)),
    emptyLog: () => dialect.emptyLog(writer),
    close: () => Promise.all([reader.destroy(), writer.destroy()]),
  };
}
