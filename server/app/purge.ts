import { sql } from 'kysely';
import { DAY, HOUR } from '../../domain/time';
import type { Context } from '../core/context';

const BATCH = 5000;
const KEY_LIFE = 7 * DAY;
/** An app that has been away for more changes than this loads its screens afresh. */
const CHANGES_KEPT = 20_000;

/** Deletes a batch of what has expired, and answers whether there was any. It looks first, so idle it writes nothing. */
export async function purgeExpired({ db, dialect, transact, now }: Context): Promise<boolean> {
  // It stays with its whole transaction, since the oldest row left is what tells a cursor that it is too old.
  const oldestKept = await db
    .selectFrom('changes')
    .select('position')
    .where('position', '<', dialect.changeLog.horizon)
    .orderBy('position', 'desc')
    .limit(1)
    .offset(CHANGES_KEPT)
    .executeTakeFirst();
  // Codes, locks and look-ups are kept for as long as they count toward a limit.
  const expired = [
    ['codes', 'createdAt', now() - DAY],
    ['locks', 'at', now() - DAY],
    ['lookUps', 'at', now() - HOUR],
    ['guesses', 'expiresAt', now()],
    ['holds', 'expiresAt', now()],
    ['endedLinks', 'expiresAt', now()],
    ['devices', 'expiresAt', now()],
    ['sessions', 'expiresAt', now()],
    ['quotes', 'expiresAt', now()],
    ['writeKeys', 'createdAt', now() - KEY_LIFE],
    ['changes', 'position', (oldestKept?.position ?? 0) - 1],
  ] as const;

  let isMore = false;
  for (const [table, name, until] of expired) {
    const column = sql.ref<number>(name);
    const oldest = db.selectFrom(table).select(column.as('value')).where(column, '<=', until).orderBy(column);
    const last = (await oldest.limit(BATCH).execute()).at(-1);
    if (!last) continue;
    await transact((trx) => trx.deleteFrom(table).where(column, '<=', last.value).execute());
    isMore = true;
  }
  return isMore;
}
