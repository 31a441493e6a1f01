// A mobile can have several consumers, and whoever holds it opens one by knowing its number.
import type { Opened, Role } from '../../domain/schemas/account';
import { DAY } from '../../domain/time';
import type { Session } from '../core/access/actors';
import type { ServiceContext } from '../core/context';
import type { Db, Reader } from '../db/tables';
import { Refusal, waitRefusal } from '../refusal';
import { judgeGuess, transactWithGuess, WrongGuess, wrongGuesses, type Secret } from './guesses';
import { choicesOf, matchesOf, type Choice } from './matches';
import { markUsesApp } from './sessions';

export const numberSecret = (mobile: string): Secret => ({ owner: mobile, name: 'consumerNo', period: DAY });

const keyOf = ({ consumerId, registerNo }: Pick<Choice, 'consumerId' | 'registerNo'>) => consumerId ?? registerNo;

/** What the session has open now, and all that it has had open, by `keyOf`. */
async function historyOf(db: Reader, { tokenHash }: Session) {
  const session = await db
    .selectFrom('sessions')
    .select(['consumerId', 'registerNo', 'opened'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized', (say) => say.signInAgain));
  const current = keyOf(session);
  const opened = new Set<string | null>(JSON.parse(session.opened) as string[]);
  return { current, opened: current ? opened.add(current) : opened };
}

/** Those of the mobile's matches that this session may see whole. */
export async function openedAmong(db: Reader, session: Session, choices: Choice[]): Promise<Opened[]> {
  const { current, opened } = await historyOf(db, session);
  return choices.flatMap((choice, match) =>
    opened.has(keyOf(choice)) ? { match, consumerNo: choice.numbers[0], isCurrent: keyOf(choice) === current } : [],
  );
}

/** The match that a typed number names, if any. Unless the session has had it open, that is a guess. */
export async function judgeNumber(ctx: ServiceContext, trx: Db, session: Session, number: string) {
  await ctx.dialect.lockSignIn(trx);
  const { opened } = await historyOf(trx, session);
  const choices = choicesOf(await matchesOf(trx, session.mobile));
  const choice = choices.find(({ numbers }) => numbers.includes(number));
  if (choice && opened.has(keyOf(choice))) return { choice, opened };

  const secret = numberSecret(session.mobile);
  // A number that was wrong is a new guess once the mobile's numbers have changed, as after an import.
  const value = JSON.stringify([number, choices.map(({ numbers }) => numbers[0]).sort()]);
  const { outcome, triesLeft } = await judgeGuess(ctx, trx, secret, { value, isRight: () => choice !== undefined });
  if (outcome !== 'unjudged') return { choice, opened, triesLeft };
  const [oldest] = await wrongGuesses(trx, secret, ctx.now());
  throw waitRefusal('locked', (say) => say.signIn.numbersLocked, (oldest?.expiresAt ?? ctx.now()) - ctx.now());
}

/** The last try ends a session that has no consumer open. One that has keeps it: no other could be opened that day. */
async function refuseNumber(trx: Db, { role, tokenHash }: Session, triesLeft: number): Promise<WrongGuess> {
  const field = 'consumerNo';
  if (triesLeft > 0) return new WrongGuess('wrong_number', (say) => say.signIn.wrongNumber(triesLeft), { field });
  if (role === 'consumer') return new WrongGuess('wrong_number', (say) => say.signIn.lastNumber, { field });
  await trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  return new WrongGuess('wrong_number', (say) => say.signIn.lastNumber);
}

/** Makes the session that of one of its mobile's matches. No other number is looked up, so none can be probed. */
export function choose(ctx: ServiceContext, session: Session, number: string): Promise<Role> {
  return transactWithGuess(ctx, async (trx) => {
    const { choice, opened, triesLeft = 0 } = await judgeNumber(ctx, trx, session, number);
    if (!choice) throw await refuseNumber(trx, session, triesLeft);

    const { consumerId, registerNo } = choice;
    const role = consumerId ? 'consumer' : 'unregistered';
    await trx
      .updateTable('sessions')
      .set({ role, consumerId, registerNo, opened: JSON.stringify([...opened]) })
      .where('tokenHash', '=', session.tokenHash)
      .execute();
    // Pushes that still wait are about the consumer that it leaves.
    await trx
      .deleteFrom('messages')
      .where('channel', '=', 'push')
      .where('dueAt', 'is not', null)
      .where('to', '=', session.tokenHash)
      .execute();
    if (consumerId) await markUsesApp(trx, consumerId);
    return role;
  });
}
