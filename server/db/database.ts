import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CompiledQuery } from 'kysely';
import type { Chain, ConnectOptions, Dialect, Engine, Statement } from './dialect';
import { connectPostgres } from './postgres';
import { filled, statementCache, type Slots } from './prepared';
import { connectSqlite } from './sqlite';
import type { Db, Reader } from './tables';

/** With the pause between them, about five seconds' worth. */
const TRIES = 100;
const PAUSE = 40;

interface Access {
  db: Reader;
  /** Every write is made in here. Use only the handle given, and make no network call. */
  transact<T>(work: (trx: Db) => Promise<T>): Promise<T>;
  /** For a busy read. `build` runs once for each shape of the values. */
  readPrepared<Values extends object, R>(
    build: (db: Reader, slots: Slots<Values>) => Statement<R>,
    values: Values,
  ): Promise<R[]>;
  /** For a busy write: makes all of a chain, or throws `BrokenChain`. */
  writeChain<Values extends object, R>(
    build: (db: Db, slots: Slots<Values>, dialect: Dialect) => Chain<R>,
    values: Values,
  ): Promise<R>;
}

export interface Database extends Access {
  /** The same ways in, as part of a transaction that has begun. */
  within(trx: Db): Access;
  dialect: Dialect;
  /** Set when a write finds the disk full or the database read-only, and cleared by the health check. */
  trouble: { isUnwritable: boolean };
  /** The two writes that cannot be made in a transaction. See `Dialect`. */
  rewrite(): Promise<unknown>;
  emptyLog(): Promise<unknown>;
  close(): Promise<unknown>;
}

/** One of a chain's writes gave no row. */
export class BrokenChain extends Error {
  constructor(readonly at: 'first' | 'later') {
    super(`The ${at} write of a chain gave no row`);
  }
}

export const isPostgresUrl = (url: string): boolean => /^postgres(ql)?:\/\//i.test(url);

export function connectEngine(url: string, options: ConnectOptions): Engine {
  return isPostgresUrl(url) ? connectPostgres(url, options) : connectSqlite(resolve(url), options);
}

async function runChain(db: Db, dialect: Dialect, [first, ...later]: CompiledQuery[], values: object): Promise<object> {
  const { rows } = await db.executeQuery(filled(first as CompiledQuery<object>, values)).catch((error: unknown) => {
    throw dialect.isBrokenChain(error) ? new BrokenChain('later') : error;
  });
  const [row] = rows;
  if (!row) throw new BrokenChain('first');
  for (const query of later)
    if ((await db.executeQuery(filled(query, { ...values, ...row }))).rows.length === 0) throw new BrokenChain('later');
  return row;
}

export function connect(url: string, options: ConnectOptions = {}): Database {
  const { reader, writer, dialect, mustWait } = connectEngine(url, options);
  const trouble = { isUnwritable: false };
  const [reads, chains] = [statementCache<CompiledQuery>(), statementCache<CompiledQuery[]>()];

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

  function access(trx?: Db): Access {
    const db = trx ?? reader;
    const transact: Access['transact'] = (work) => (trx ? work(trx) : write(() => writer.transaction().execute(work)));
    return {
      db,
      transact,
      async readPrepared(build, values) {
        const query = reads(build, values, (slots) => dialect.compileRead(reader, build(reader, slots)));
        return dialect.rowsOf((await db.executeQuery(filled(query, values))).rows) as never[];
      },
      writeChain(build, values) {
        const queries = chains(build, values, (slots) => dialect.compileChain(writer, build(writer, slots, dialect)));
        const run = (on: Db) => runChain(on, dialect, queries, values) as Promise<never>;
        return trx || queries.length > 1 ? transact(run) : write(() => run(writer));
      },
    };
  }

  return {
    ...access(),
    within: access,
    dialect,
    trouble,
    rewrite: () => write(() => dialect.rewrite(writer)),
    emptyLog: () => dialect.emptyLog(writer),
    close: () => Promise.all([reader.destroy(), writer.destroy()]),
  };
}
