import { DAY, MINUTE } from '../../domain/time';
import type { Db, Row } from '../db/tables';
import { Refusal, waitRefusal } from '../refusal';
import type { Asker } from './devices';

const WRONG_GUESSES_ALLOWED = 5;
const FIRST_LOCK = 15 * MINUTE;

const lockRefusal = (wait: number): Refusal => waitRefusal('locked', (say) => say.signIn.locked, wait);

/** Refuses an asker who is locked out; otherwise gives their wrong guesses and locks of the last day. */
export async function checkLock(trx: Db, asker: Asker, now: number): Promise<Row<'guesses'>[]> {
  const guesses = await trx
    .selectFrom('guesses')
    .selectAll()
    .where((eb) => eb.and(asker))
    .where('at', '>', now - DAY)
    .execute();
  const lock = guesses.find(({ lockedUntil }) => lockedUntil > now);
  if (lock) throw lockRefusal(lock.lockedUntil - now);
  return guesses;
}

/** Starts the count again. Locks stay on record, since a second in one day lasts longer. */
export async function forgetGuesses(trx: Db, asker: Asker): Promise<void> {
  await trx
    .deleteFrom('guesses')
    .where((eb) => eb.and({ ...asker, lockedUntil: 0 }))
    .execute();
}

/** Counts a wrong guess, locking on the last one allowed. The refusal is returned, since throwing would undo the count. */
export async function countWrongGuess(
  trx: Db,
  asker: Asker,
  before: Row<'guesses'>[],
  now: number,
  field = 'code',
): Promise<Refusal> {
  const counted = before.filter(({ lockedUntil }) => lockedUntil === 0);
  const left = WRONG_GUESSES_ALLOWED - counted.length - 1;
  const lock = before.length > counted.length ? DAY : FIRST_LOCK;
  await trx
    .insertInto('guesses')
    .values({ ...asker, at: now, lockedUntil: left > 0 ? 0 : now + lock })
    .execute();
  if (left > 0) {
    return new Refusal('wrong_code', (say) => say.signIn.wrong(left), { field });
  }
  await forgetGuesses(trx, asker);
  await trx
    .updateTable('codes')
    .set({ state: 'void' })
    .where((eb) => eb.and({ ...asker, state: 'live' }))
    .execute();
  return lockRefusal(lock);
}
