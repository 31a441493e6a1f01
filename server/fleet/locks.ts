// Changes to a fleet take turns, so that two clerks cannot add the same member, and none is lent as it leaves.
import { scopeOf, type Actor, type Scope } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { invalid, notFound, Refusal } from '../refusal';
import { dutiesAt } from './duties';

/** Gives the hydrant's id. */
export async function lockFleet({ dialect }: Context, trx: Db, { hydrantId }: Scope): Promise<string> {
  if (hydrantId === undefined) throw invalid((say) => say.staff.chooseHydrant, 'hydrantId');
  const hydrant = trx.selectFrom('hydrants').select('id').where('id', '=', hydrantId).modifyEnd(dialect.lockRows);
  if (!(await hydrant.executeTakeFirst())) throw notFound('hydrant');
  return hydrantId;
}

/** The member, with its fleet locked, and also the fleet of `hydrantId` where it is to move there. */
export async function lockMember<Table extends 'tankers' | 'drivers'>(
  ctx: Context,
  trx: Db,
  actor: Actor,
  table: Table,
  { id, hydrantId }: { id: string; hydrantId?: string },
): Promise<Row<Table>> {
  const missing = () => notFound(table === 'tankers' ? 'tanker' : 'driver');
  const scope = scopeOf(actor, may(actor, 'fleet.lend') ? undefined : hydrantId);
  const own = trx
    .selectFrom<'tankers' | 'drivers'>(table)
    .selectAll()
    .where((eb) => eb.and({ ...scope, id }));
  const { hydrantId: home } = await own.executeTakeFirstOrThrow(missing);
  const target = hydrantId ?? home;
  // In one order, so that two moves in opposite directions do not wait for each other.
  for (const one of new Set([home, target].sort())) await lockFleet(ctx, trx, { hydrantId: one });
  // A dispatch holds this lock too.
  const member = await own
    .where('hydrantId', 'in', [home, target])
    .modifyEnd(ctx.dialect.lockRows)
    .executeTakeFirstOrThrow(missing);

  if (member.hydrantId !== target) {
    if (!ctx.city.hydrants.get(target)?.listed) throw notFound('hydrant');
    const { outOn } = (await dutiesAt(trx, home))(id);
    if (outOn) throw new Refusal('crew_busy', (say) => say.staff.fleet.isOut(outOn));
  }
  return member as unknown as Row<Table>;
}
