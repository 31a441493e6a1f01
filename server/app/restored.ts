import { SECOND } from '../../domain/time';
import { putOnRecord } from '../core/audit';
import type { Context } from '../core/context';
import { requestNo } from '../db/values';

const SPARE = 10_000;

/**
 * Skips the numbers that may have been issued since a backup was taken: one for each second since its newest request,
 * which is far more than any city books. Answers with the next request's number, at the least. The change log starts
 * again too, so that apps drop what they saw after the backup.
 */
export function skipIssuedNumbers({ transact, dialect, now, city }: Context): Promise<string> {
  return transact(async (trx) => {
    const newest = trx.selectFrom('requests').select(['seq', 'createdAt']).orderBy('seq', 'desc').limit(1);
    const { seq, createdAt } = (await newest.executeTakeFirst()) ?? { seq: 0, createdAt: now() };
    const count = SPARE + Math.max(0, Math.ceil((now() - createdAt) / SECOND));
    for (const table of ['requests', 'complaints']) await dialect.skipKeys(table, count).execute(trx);
    await trx.deleteFrom('changes').execute();
    await trx
      .insertInto('changes')
      .values({ position: dialect.changeLog.restart(now()), kind: 'me', id: '' })
      .execute();
    const deed = {
      kind: 'city',
      recordId: 'numbers',
      label: city.name,
      action: 'restored',
      after: { skipped: count },
    } as const;
    await putOnRecord({ trx, actor: { role: 'command' }, now: now() }, deed);
    return requestNo(seq + count + 1);
  });
}
