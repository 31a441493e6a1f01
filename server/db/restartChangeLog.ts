import type { Dialect } from './dialect';
import type { Db } from './tables';

/** After a restore or a copy, the cursors that open apps hold mean nothing. This makes them load their screens afresh. */
export async function restartChangeLog(trx: Db, dialect: Dialect, now: number): Promise<void> {
  await trx.deleteFrom('changes').execute();
  await trx
    .insertInto('changes')
    .values({ position: dialect.changeLog.restart(now), kind: 'me', id: '' })
    .execute();
}
