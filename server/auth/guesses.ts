// The one way in which a guess at a secret is judged: a sign-in code, a second factor, a consumer number or a delivery code.
import { createHmac } from 'node:crypto';
import { limits } from '../../domain/limits';
import type { Context, ServiceContext } from '../core/context';
import type { Db, Reader } from '../db/tables';
import { Refusal } from '../refusal';

export interface Secret {
  /** A mobile, or a request's id. */
  owner: string;
  name: string;
  /** For how long a wrong guess counts. With none, it counts for good. */
  period?: number;
}

interface Guess {
  value: string;
  isRight(): boolean | Promise<boolean>;
}

/** `unjudged`: no try was left. */
export interface Verdict {
  outcome: 'right' | 'wrong' | 'unjudged';
  triesLeft: number;
}

/** The refusal of a guess that has been counted. Unlike any other, it leaves its transaction to commit. */
export class WrongGuess extends Refusal {}

/** A transaction that may judge a guess. Its count, and what a right guess leads to, are saved together. */
export async function transactWithGuess<T>({ transact }: Context, work: (trx: Db) => Promise<T>): Promise<T> {
  const outcome = await transact((trx) =>
    work(trx).catch((error: unknown) => {
      if (error instanceof WrongGuess) return error;
      throw error;
    }),
  );
  if (outcome instanceof WrongGuess) throw outcome;
  return outcome;
}

/** Those that still count, oldest first. */
export function wrongGuesses(db: Reader, { owner, name }: Secret, now: number) {
  return db
    .selectFrom('guesses')
    .select(['valueHash', 'expiresAt'])
    .where((eb) => eb.and({ owner, secret: name }))
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
    .orderBy('expiresAt')
    .execute();
}

const triesAfter = (wrong: unknown[]): number => Math.max(0, limits.wrongGuesses - wrong.length);

export const triesLeftAt = async (db: Reader, secret: Secret, now: number): Promise<number> =>
  triesAfter(await wrongGuesses(db, secret, now));

/** Judges a guess and counts it if it is wrong. The transaction must hold its owner's lock: sign-in's, or the request's. */
export async function judgeGuess(ctx: ServiceContext, trx: Db, secret: Secret, guess: Guess): Promise<Verdict> {
  const { owner, name, period } = secret;
  const now = ctx.now();
  const earlier = await wrongGuesses(trx, secret, now);
  const triesLeft = triesAfter(earlier);
  if (triesLeft === 0) return { outcome: 'unjudged', triesLeft };

  // Keyed, since a wrong value is often one digit from the right one.
  const valueHash = createHmac('sha256', ctx.secret).update(`${owner} ${guess.value}`).digest('base64url');
  // A repeat is free, since its first answer may have been lost. So it is not judged again: the secret may have changed.
  if (earlier.some((wrong) => wrong.valueHash === valueHash)) return { outcome: 'wrong', triesLeft };
  if (await guess.isRight()) return { outcome: 'right', triesLeft };

  const expiresAt = period === undefined ? null : now + period;
  await trx.insertInto('guesses').values({ owner, secret: name, valueHash, expiresAt }).execute();
  return { outcome: 'wrong', triesLeft: triesLeft - 1 };
}

/** Gives a secret all its tries again. */
export async function forgetGuesses(trx: Db, { owner, name }: Secret): Promise<void> {
  await trx
    .deleteFrom('guesses')
    .where((eb) => eb.and({ owner, secret: name }))
    .execute();
}
