// SQLite waits for the disk at each commit, and the whole process with it. So writes that arrive together share one.
import { CompiledQuery } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import type { Transact } from './dialect';
import type { Db } from './tables';

/** Few enough that reads, which wait for the whole group, hardly notice. */
const MOST_IN_A_GROUP = 32;

interface Write {
  work(trx: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/** Each write still succeeds or fails by itself, and hears of it only once the group is on the disk. */
export function groupCommit(db: Db, isInTransaction: () => boolean): Transact {
  const waiting: Write[] = [];
  let isRunning = false;

  /** Runs one write of several, and answers with how to tell it its outcome. */
  async function runAmongOthers(trx: Db, { work, resolve, reject }: Write): Promise<() => void> {
    const run = (statement: string) => trx.executeQuery(CompiledQuery.raw(statement));
    await run('savepoint write');
    const tell = await work(trx).then(
      (result) => () => resolve(result),
      async (error: unknown) => {
        // On a full disk SQLite has undone the whole group.
        if (!isInTransaction()) throw error;
        await run('rollback to write');
        return () => reject(error);
      },
    );
    await run('release write');
    return tell;
  }

  async function commit(group: Write[]): Promise<void> {
    const [only] = group;
    // A savepoint keeps a copy of each page that changes, which an import or an upgrade can do without.
    if (only && group.length === 1) return only.resolve(await db.transaction().execute(only.work));
    const outcomes: (() => void)[] = [];
    await db.transaction().execute(async (trx) => {
      for (const write of group) outcomes.push(await runAmongOthers(trx, write));
    });
    for (const tell of outcomes) tell();
  }

  async function commitAll(): Promise<void> {
    isRunning = true;
    while (waiting.length > 0) {
      // Lets the other calls that have arrived join in.
      await setImmediate();
      const group = waiting.splice(0, MOST_IN_A_GROUP);
      await commit(group).catch((error: unknown) => group.forEach(({ reject }) => reject(error)));
    }
    isRunning = false;
  }

  return (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work: async (trx) => work(trx), resolve, reject });
      if (!isRunning) void commitAll();
    });
}
