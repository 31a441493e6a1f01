// What wrong guesses lead to at sign-in, where a texted code and a second factor share their tries.
import { DAY, MINUTE } from '../../domain/time';
import type { Db, Reader } from '../db/tables';
import { waitRefusal } from '../refusal';
import type { Asker } from './devices';
import { forgetGuesses, WrongGuess, type Secret } from './guesses';

const FIRST_LOCK = 15 * MINUTE;

export const signInSecret = ({ mobile, device }: Asker): Secret => ({
  owner: mobile,
  name: `signIn ${device}`,
  period: DAY,
});

const lockRefusal = (wait: number) => waitRefusal('locked', (say) => say.signIn.locked, wait);

const locksOf = (db: Reader, who: Partial<Asker>) =>
  db
    .selectFrom('locks')
    .select('lockedUntil')
    .where((eb) => eb.and(who));

/** The lock that holds now: on the device given, or with none, on any of the mobile's. */
export const findLock = (db: Reader, who: Partial<Asker>, now: number) =>
  locksOf(db, who).where('lockedUntil', '>', now).executeTakeFirst();

export async function checkLock(trx: Db, asker: Asker, now: number): Promise<void> {
  const lock = await findLock(trx, asker, now);
  if (lock) throw lockRefusal(lock.lockedUntil - now);
}

/** Follows the last wrong guess allowed. A second lock in one day lasts longer. */
export async function lockOut(trx: Db, asker: Asker, now: number): Promise<WrongGuess> {
  const earlier = await locksOf(trx, asker)
    .where('at', '>', now - DAY)
    .executeTakeFirst();
  const wait = earlier ? DAY : FIRST_LOCK;
  await trx
    .insertInto('locks')
    .values({ ...asker, at: now, lockedUntil: now + wait })
    .execute();
  await forgetGuesses(trx, signInSecret(asker));
  await trx
    .updateTable('codes')
    .set({ state: 'void' })
    .where((eb) => eb.and({ ...asker, state: 'live' }))
    .execute();
  const { code, phrase, details } = lockRefusal(wait);
  return new WrongGuess(code, phrase, details);
}

/**
 * Lifts a mobile's locks on every device, and gives back its tries at codes and at consumer numbers. Answers whether
 * that changed anything.
 */
export async function clearLocks(trx: Db, mobile: string): Promise<boolean> {
  const locks = await trx.deleteFrom('locks').where('mobile', '=', mobile).returning('mobile').execute();
  const guesses = await trx.deleteFrom('guesses').where('owner', '=', mobile).returning('owner').execute();
  return locks.length + guesses.length > 0;
}
