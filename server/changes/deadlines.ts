// Some records change with time alone, which no trigger hears of. This notes them in the change log, so open screens follow.
import { sql, type ExpressionBuilder } from 'kysely';
import { limits } from '../../domain/limits';
import { OVERDUE_AFTER } from '../../domain/requestStatus';
import type { ChangeKind } from '../../domain/schemas/changes';
import { DAY } from '../../domain/time';
import { WHOLE_CITY } from '../core/access/actors';
import type { Context } from '../core/context';
import { hydrantsIn } from '../core/lookup/search';
import type { Reader, Tables } from '../db/tables';

/** After a longer stop, screens catch up when they are next opened. */
const LONGEST_GAP = DAY;
const ROWS_A_STATEMENT = 500;

async function passedBetween(db: Reader, since: number, now: number) {
  /** `span` after the time in this column, it has passed. */
  const passed =
    <Table extends keyof Tables>(column: string, span: number) =>
    (eb: ExpressionBuilder<Tables, Table>) =>
      eb.between(sql.ref<number>(column), since - span + 1, now - span);
  const named = (kind: ChangeKind) => [sql.lit(kind).as('kind'), 'id', 'consumerId', 'hydrantId'] as const;

  const requests = db.selectFrom('requests').select(named('requests'));
  const overdue = requests
    .where('hydrantId', 'in', hydrantsIn(db, undefined))
    .where('status', '=', 'dispatched')
    .where(passed('dispatchedAt', OVERDUE_AFTER));
  const weekOld = requests.where(passed('closedAt', limits.disputeDays * DAY));
  const unanswered = weekOld.where('closeReason', '=', sql.lit('auto'));
  const confirmedByStaff = weekOld.where('confirmedByStaff', '=', sql.lit(1));
  const pastReopening = db
    .selectFrom('complaints')
    .select(named('complaints'))
    .where(passed('resolvedAt', limits.reopenDays * DAY));

  // A lock begins and ends with no change to its consumer, and only an admin's screen shows it.
  const locks = db.selectFrom('locks').select('mobile');
  const guesses = db.selectFrom('guesses').select('owner as mobile').where('secret', '=', 'consumerNo');
  const mobiles = locks
    .where(passed('at', 0))
    .unionAll(locks.where(passed('lockedUntil', 0)))
    .unionAll(guesses.where(passed('expiresAt', -DAY)))
    .unionAll(guesses.where(passed('expiresAt', 0)));
  const lockedOrFreed = await db.selectFrom('consumers').select('id').where('mobile', 'in', mobiles).execute();

  return [
    ...(await overdue.unionAll(unanswered).unionAll(confirmedByStaff).unionAll(pastReopening).execute()),
    ...lockedOrFreed.map(({ id }) => ({ kind: 'consumers', id, consumerId: null, hydrantId: WHOLE_CITY }) as const),
  ];
}

/** With nothing to announce, it writes nothing. Two processes may both announce a record, which does no harm. */
export async function announceDeadlines({ db, transact, now }: Context): Promise<void> {
  const takenAt = now();
  const last = await db.selectFrom('jobTurns').select('takenAt').where('job', '=', 'deadlines').executeTakeFirst();
  const rows = await passedBetween(db, Math.max(last?.takenAt ?? 0, takenAt - LONGEST_GAP), takenAt);
  if (rows.length === 0) return;
  await transact(async (trx) => {
    while (rows.length > 0) await trx.insertInto('changes').values(rows.splice(0, ROWS_A_STATEMENT)).execute();
    await trx
      .insertInto('jobTurns')
      .values({ job: 'deadlines', takenAt })
      .onConflict((same) => same.column('job').doUpdateSet({ takenAt }))
      .execute();
  });
}
