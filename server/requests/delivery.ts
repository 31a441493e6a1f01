// The delivery code, which only the consumer is given.
import type { DeliverInput } from '../../domain/schemas/request';
import { judgeGuess, WrongGuess, type Secret, type Verdict } from '../auth/guesses';
import type { Actor } from '../core/access/actors';
import type { ServiceContext } from '../core/context';
import type { Db, Row } from '../db/tables';
import { notFound } from '../refusal';
import { flagLockedCode } from '../trips/flags';
import { type Change } from './change';

/** The code and its tries belong to the request, so a recall brings no new ones. */
export const deliverySecret = ({ id }: { id: string }): Secret => ({ owner: id, name: 'deliveryCode' });

function judgeCode(ctx: ServiceContext, trx: Db, request: Row<'requests'>, value: string): Promise<Verdict> {
  return judgeGuess(ctx, trx, deliverySecret(request), { value, isRight: () => value === request.deliveryCode });
}

/** The version stays, since the request is as its readers saw it. */
async function lockCode(ctx: ServiceContext, trx: Db, actor: Actor, { seq }: Row<'requests'>): Promise<void> {
  await trx.updateTable('requests').set({ codeLocked: 1 }).where('seq', '=', seq).execute();
  await flagLockedCode(ctx, trx, actor, seq);
}

export function delivery(ctx: ServiceContext, actor: Actor, { deliveryCode, version }: DeliverInput): Change {
  return {
    version,
    savedInstead: (_trx, { proven }) => (deliveryCode && !proven ? { words: (say) => say.trip.noCode } : undefined),
    async prepare(trx, request) {
      if (deliveryCode === undefined) return {};
      const { outcome, triesLeft } = await judgeCode(ctx, trx, request, deliveryCode);
      if (outcome === 'right') return { proven: 1 };
      if (triesLeft === 0 && !request.codeLocked) await lockCode(ctx, trx, actor, request);
      throw new WrongGuess(
        'wrong_code',
        (say) => (triesLeft > 0 ? say.signIn.wrong(triesLeft) : say.trip.noTriesLeft),
        {
          field: 'deliveryCode',
        },
      );
    },
  };
}

/** A trip that has ended is gone for its driver, unless he repeats the code that ended it: his answer may have been lost. */
export function driversDelivery(ctx: ServiceContext, driver: Actor, deliveryCode: string): Change {
  return {
    ...delivery(ctx, driver, { deliveryCode }),
    isDone: ({ status }) => status !== 'dispatched',
    async savedInstead(trx, request) {
      if (request.proven && (await judgeCode(ctx, trx, request, deliveryCode)).outcome === 'right') return undefined;
      const { code, phrase } = notFound('trip');
      throw new WrongGuess(code, phrase);
    },
  };
}
