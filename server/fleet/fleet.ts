import type { Fleet } from '../../domain/schemas/fleet';
import { scopeOf, type Actor } from '../core/access/actors';
import type { Context } from '../core/context';
import { dutiesAt } from './duties';
import { driversIn, presentMember, presentTanker, tankersIn } from './members';

export async function readFleet({ db, now }: Context, actor: Actor, hydrantId?: string): Promise<Fleet> {
  const [dutiesOf, tankers, drivers] = await Promise.all([
    dutiesAt(db, scopeOf(actor, hydrantId).hydrantId),
    tankersIn(db, scopeOf(actor, hydrantId)).orderBy('plateKey').execute(),
    driversIn(db, scopeOf(actor, hydrantId)).orderBy('name').execute(),
  ]);
  return {
    tankers: tankers.map((row) => presentTanker(dutiesOf, row, now())),
    drivers: drivers.map((row) => presentMember(dutiesOf, row)),
  };
}
