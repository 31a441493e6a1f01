import { DAY } from '../../domain/time';
import type { Context } from '../context';

/** Deletes what has expired. Codes and locks are kept for the day over which they count toward a limit. */
export async function purgeExpired({ db, now }: Context): Promise<void> {
  const dayAgo = now() - DAY;
  await db.deleteFrom('codes').where('createdAt', '<=', dayAgo).execute();
  await db.deleteFrom('wrongGuesses').where('count', '=', 0).where('lockedAt', '<=', dayAgo).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('quotes').where('expiresAt', '<=', now()).execute();
}
